import type { ProblemWording } from '../problems/wording';

export const followUpProblems = {
  not_note_author: {
    status: 403,
    en: 'Only its author can change a note.',
    nb: 'Bare den som skrev notatet, kan endre det.',
  },
  note_withdrawn: { en: 'The note has been withdrawn.', nb: 'Notatet er trukket tilbake.' },
  responsible_cannot_see_note: {
    en: 'Choose someone who can see the note, or share it with this person.',
    nb: 'Velg en som kan se notatet, eller del det med denne personen.',
  },
  step_before_note: {
    en: 'The next step cannot be before the date of the note.',
    nb: 'Neste steg kan ikke være før datoen på notatet.',
  },
  no_next_step: { en: 'The note has no next step.', nb: 'Notatet har ikke noe neste steg.' },
  not_your_step: {
    status: 403,
    en: 'Only the responsible person, the author or the office can tick off a next step.',
    nb: 'Bare den ansvarlige, forfatteren eller opplæringskontoret kan krysse av et neste steg.',
  },
} as const satisfies Record<string, ProblemWording>;
