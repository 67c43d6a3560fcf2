import type { notices as english } from '../en/notices';

export const notices: typeof english = {
  'notices.markAll': 'Merk alle som lest',
  'notices.new': 'Nytt',
  'notices.empty.title': 'Ingen varsler ennå',
  'notices.empty.message': 'Her får du beskjed når noe venter på deg, for eksempel en halvårsvurdering.',
  'notices.settings.title': 'Varslingsinnstillinger',
  'notices.settings.help': 'Velg hva som også kommer på e-post. Du ser alltid alt i appen.',
  'notices.settings.noMail': 'Opplæringskontoret har ikke satt opp e-post, så ingenting sendes ennå.',
};
