import type { Phrase } from '../language';
import type { NextStep, NoteType } from './schemas';

export const noteTypeWords: Record<NoteType, Phrase> = {
  visit: { en: 'Visit', nb: 'Bedriftsbesøk' },
  call: { en: 'Call', nb: 'Telefonsamtale' },
  meeting: { en: 'Meeting', nb: 'Møte' },
  other: { en: 'Other', nb: 'Annet' },
};

export const nextStepStatusWords: Record<NextStep['status'], Phrase> = {
  open: { en: 'Open', nb: 'Gjenstår' },
  done: { en: 'Done', nb: 'Utført' },
  followed_up: { en: 'Closed by a later note', nb: 'Lukket av et senere notat' },
};
