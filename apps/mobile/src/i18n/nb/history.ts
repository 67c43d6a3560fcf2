import type { history as english } from '../en/history';

export const history: typeof english = {
  'history.title': 'Historikk',
  'history.empty': 'Ingenting har skjedd ennå',
  'history.system': 'Systemet',
  'history.noValue': 'ingen',
  'history.fileAdded': 'lagt til',
  'history.fileReplaced': 'byttet ut',
  'history.fileRemoved': 'fjernet',
};
