import type { Catalogue } from '../catalogue';

export const shell = {
  'shell.navigation': 'Main menu',
  'shell.home': 'Home',
  'shell.apprentices': 'Apprentices',
  'shell.contracts': 'Contracts',
  'shell.contractsTab': 'Contracts',
  'shell.evaluations': 'Evaluations',
  'shell.evaluationsTab': 'Evaluations',
  'shell.followUp': 'Follow-up',
  'shell.grants': 'Grants',
  'shell.companies': 'Companies',
  'shell.messages': 'Messages',
  'shell.notices': 'Notices',
  'shell.people': 'People',
  'shell.deletionRequests': 'Deletion requests',
  'shell.settings': 'Office settings',
  'shell.profile': 'Profile',
  'shell.more': 'More',
  'shell.offline': 'Offline',
  'shell.goHome': 'Go to Home',
  'shell.crashed.title': 'This page stopped working',
} satisfies Catalogue<'shell'>;
