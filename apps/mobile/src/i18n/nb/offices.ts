import type { offices as english } from '../en/offices';

export const offices: typeof english = {
  'offices.trade': 'Lærefag',
  'offices.mail.on': 'E-post er satt opp. Invitasjoner, varsler og lenker for nytt passord sendes på e-post.',
  'offices.mail.off':
    'E-post er ikke satt opp, så du gir invitasjonslenkene videre selv. Den som drifter serveren, kan slå det på.',
  'offices.trades': 'Lærefag',
  'offices.trades.starter': 'Alltid med i listen: {trades}',
  'offices.trades.own': 'Kontorets egne lærefag',
  'offices.trades.help': 'Ett på hver linje. Ingen lærekontrakt endres om du fjerner et.',
  'offices.routines': 'Rutiner',
  'offices.followUp': 'Oppfølgingsintervall i dager',
  'offices.followUp.help': 'Oppfølging flagger en lærling etter så lang tid uten kontakt.',
  'offices.retention': 'År opplysningene oppbevares',
  'offices.retention.help': 'Regnes fra utgangen av året for kontraktens siste dag eller siste utbetaling.',
};
