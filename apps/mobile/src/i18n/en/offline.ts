import type { Catalogue } from '../catalogue';

export const offline = {
  'offline.title': 'Not sent yet',
  'offline.help': 'Kept on this device. What is waiting is sent when you are connected.',
  'offline.savedOnDevice': 'Saved on this device. It is sent when you are connected.',
  'offline.draft': 'Evaluation draft: {name}',
  'offline.note': 'Note: {name}',
  'offline.waiting': 'Waiting',
  'offline.refused': 'Not accepted',
  'offline.open': 'Open',
  'offline.copy': 'Copy text',
  'offline.discard.title': 'Discard this for good?',
  'offline.discard.message': 'It exists only on this device.',
  'offline.signOut.title': 'Sign out and lose unsent work?',
  'offline.signOut.message': 'This device holds text that has not reached the server. Signing out removes it.',
  'offline.signOut.confirm': 'Sign out anyway',
} satisfies Catalogue<'offline'>;
