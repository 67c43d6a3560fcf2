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
  cannot_remove_evaluation: {
    en: 'Only an extra evaluation that nobody has started can be removed.',
    nb: 'Bare en ekstra vurdering som ingen har begynt på, kan fjernes.',
  },
  evaluation_needs_activation: {
    en: 'Activate the contract first. That makes its evaluations.',
    nb: 'Aktiver lærekontrakten først. Da opprettes halvårsvurderingene.',
  },
  evaluation_date_taken: {
    en: 'Another evaluation on this contract is due that day.',
    nb: 'En annen vurdering på denne lærekontrakten har frist den dagen.',
  },
  no_upcoming_evaluation: {
    en: 'No evaluation is coming up on this contract.',
    nb: 'Det kommer ingen flere halvårsvurderinger på denne lærekontrakten.',
  },
  no_submitted_evaluations: {
    en: 'No evaluation has been submitted yet.',
    nb: 'Ingen halvårsvurdering er levert ennå.',
  },
} as const satisfies Record<string, ProblemWording>;
