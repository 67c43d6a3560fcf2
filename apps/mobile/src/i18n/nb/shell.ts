import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  'shell.navigation': 'Hovedmeny',
  'shell.home': 'Hjem',
  'shell.profile': 'Profil',
  'shell.more': 'Mer',
  'shell.offline': 'Frakoblet',
  'shell.goHome': 'Gå til Hjem',
  'shell.crashed.title': 'Denne siden sluttet å virke',
};
