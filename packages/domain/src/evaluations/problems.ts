import type { ProblemWording } from '../problems/wording';

export const evaluationProblems = {
  evaluation_submitted: {
    en: 'The evaluation is already submitted. The office can reopen it.',
    nb: 'Halvårsvurderingen er allerede levert. Opplæringskontoret kan gjenåpne den.',
  },
  levels_missing: {
    en: 'Set a level for all five areas before submitting.',
    nb: 'Velg nivå på alle fem områder før du leverer.',
  },
  level_missing: { en: 'Choose a level.', nb: 'Velg et nivå.' },
  cannot_acknowledge: {
    en: 'The evaluation is already acknowledged.',
    nb: 'Halvårsvurderingen er allerede bekreftet.',
  },
  cannot_reopen: {
    en: 'Only a submitted evaluation can be reopened.',
    nb: 'Bare en levert halvårsvurdering kan gjenåpnes.',
  },
} as const satisfies Record<string, ProblemWording>;
