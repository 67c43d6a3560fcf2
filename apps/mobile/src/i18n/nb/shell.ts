import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  'shell.navigation': 'Hovedmeny',
  'shell.home': 'Hjem',
  'shell.apprentices': 'Lærlinger',
  'shell.contracts': 'Lærekontrakter',
  'shell.contractsTab': 'Kontrakter',
  'shell.evaluations': 'Halvårsvurderinger',
  'shell.evaluationsTab': 'Vurderinger',
  'shell.followUp': 'Oppfølging',
  'shell.grants': 'Tilskudd',
  'shell.companies': 'Lærebedrifter',
  'shell.messages': 'Meldinger',
  'shell.notices': 'Varsler',
  'shell.people': 'Personer',
  'shell.deletionRequests': 'Anmodninger om sletting',
  'shell.settings': 'Innstillinger',
  'shell.profile': 'Profil',
  'shell.more': 'Mer',
  'shell.offline': 'Frakoblet',
  'shell.goHome': 'Gå til Hjem',
  'shell.crashed.title': 'Denne siden sluttet å virke',
};
