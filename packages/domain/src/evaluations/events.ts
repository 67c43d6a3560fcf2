import type { HistoryField } from '../history/field';
import type { Phrase } from '../language';
import type { NoticeWording } from '../notices/wording';

export const evaluationHistoryActions = {
  evaluation_submitted: { en: 'Evaluation submitted', nb: 'Halvårsvurdering levert' },
  evaluation_acknowledged: { en: 'Evaluation acknowledged', nb: 'Halvårsvurdering bekreftet' },
  evaluation_reopened: { en: 'Evaluation reopened', nb: 'Halvårsvurdering gjenåpnet' },
  evaluation_moved: { en: 'Evaluation’s due date moved', nb: 'Frist for halvårsvurdering flyttet' },
  evaluation_added: { en: 'Extra evaluation added', nb: 'Ekstra vurdering lagt til' },
  evaluation_removed: { en: 'Extra evaluation removed', nb: 'Ekstra vurdering fjernet' },
} as const satisfies Record<string, Phrase>;

export const evaluationHistoryFields = {
  periodNo: { kind: 'text', en: 'Period', nb: 'Periode' },
  dueDate: { kind: 'date', en: 'Due date', nb: 'Frist' },
} as const satisfies Record<string, HistoryField>;

const opensEvaluation = '/evaluations/{id}';

export const evaluationNoticeKinds = {
  evaluation_due: {
    roles: ['company_contact'],
    opens: opensEvaluation,
    en: 'An evaluation is due soon',
    nb: 'En halvårsvurdering har snart frist',
  },
  evaluation_overdue: {
    roles: ['company_contact', 'admin'],
    opens: opensEvaluation,
    en: 'An evaluation is overdue',
    nb: 'En halvårsvurdering er over frist',
  },
  evaluation_submitted: {
    roles: ['apprentice', 'admin'],
    opens: opensEvaluation,
    en: 'An evaluation is ready to read',
    nb: 'En halvårsvurdering er klar til å leses',
  },
  evaluation_acknowledged: {
    roles: ['company_contact', 'admin'],
    opens: opensEvaluation,
    en: 'An evaluation was acknowledged',
    nb: 'En halvårsvurdering er bekreftet',
  },
  evaluation_reopened: {
    roles: ['company_contact'],
    opens: opensEvaluation,
    en: 'An evaluation was reopened',
    nb: 'En halvårsvurdering er gjenåpnet',
  },
} as const satisfies Record<string, NoticeWording>;
