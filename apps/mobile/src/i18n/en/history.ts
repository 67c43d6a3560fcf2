import type { Catalogue } from '../catalogue';

export const history = {
  'history.title': 'History',
  'history.empty': 'Nothing has happened yet',
  'history.system': 'The system',
  'history.noValue': 'none',
  'history.fileAdded': 'added',
  'history.fileReplaced': 'replaced',
  'history.fileRemoved': 'removed',
} satisfies Catalogue<'history'>;
