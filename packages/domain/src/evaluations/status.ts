import type { IsoDate } from '../dates';
import type { Phrase } from '../language';
import { refuse, Refusal } from '../problems';
import { unratedAreas, type Ratings } from './areas';

export const evaluationStatuses = ['scheduled', 'draft', 'submitted', 'acknowledged', 'overdue'] as const;
export type EvaluationStatus = (typeof evaluationStatuses)[number];

export const evaluationStatusWords: Record<EvaluationStatus, Phrase> = {
  scheduled: { en: 'Scheduled', nb: 'Planlagt' },
  draft: { en: 'Draft', nb: 'Utkast' },
  submitted: { en: 'Submitted', nb: 'Levert' },
  acknowledged: { en: 'Acknowledged', nb: 'Bekreftet' },
  overdue: { en: 'Overdue', nb: 'Over frist' },
};

/** Those that the daily job turns overdue once their date has passed. */
export const onTimeStatuses: readonly EvaluationStatus[] = ['scheduled', 'draft'];
export const unsubmittedStatuses: readonly EvaluationStatus[] = [...onTimeStatuses, 'overdue'];
export const submittedStatuses: readonly EvaluationStatus[] = ['submitted', 'acknowledged'];

export const isSubmitted = (status: EvaluationStatus): boolean => submittedStatuses.includes(status);

/** An evaluation is due soon from today to this many days on. */
export const dueSoonDays = 30;

/** The company is reminded this many days before the due date. */
export const reminderDays = 14;

export function statusAfterSave(status: EvaluationStatus): EvaluationStatus {
  if (isSubmitted(status)) refuse('evaluation_submitted');
  return status === 'overdue' ? 'overdue' : 'draft';
}

export function statusAfterSubmit({
  status,
  ratings,
}: {
  status: EvaluationStatus;
  ratings: Ratings;
}): EvaluationStatus {
  if (isSubmitted(status)) refuse('evaluation_submitted');
  const missing = unratedAreas(ratings).map((area) => [`ratings.${area}`, { code: 'level_missing' }] as const);
  if (missing.length > 0) throw new Refusal('levels_missing', undefined, Object.fromEntries(missing));
  return 'submitted';
}

export const statusAfterAcknowledge = (status: EvaluationStatus): EvaluationStatus =>
  status === 'submitted' ? 'acknowledged' : refuse('cannot_acknowledge');

export const statusAfterReopen = (status: EvaluationStatus): EvaluationStatus =>
  isSubmitted(status) ? 'draft' : refuse('cannot_reopen');

/** A new due date of today or later clears `overdue`. Only the daily job sets it. */
export function statusAfterMove(
  { status, savedAt }: { status: EvaluationStatus; savedAt: string | null },
  dueDate: IsoDate,
  today: IsoDate,
): EvaluationStatus {
  if (status !== 'overdue' || dueDate < today) return status;
  return savedAt ? 'draft' : 'scheduled';
}
