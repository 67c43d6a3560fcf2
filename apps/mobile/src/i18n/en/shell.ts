import type { Catalogue } from '../catalogue';

export const shell = {
  'shell.navigation': 'Main menu',
  'shell.home': 'Home',
  'shell.profile': 'Profile',
  'shell.more': 'More',
  'shell.offline': 'Offline',
  'shell.goHome': 'Go to Home',
  'shell.crashed.title': 'This page stopped working',
} satisfies Catalogue<'shell'>;
