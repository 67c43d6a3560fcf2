import { hasEnded, isRunning } from '../contracts/status';
import type { Contract } from '../contracts/schemas';
import { daysAway } from '../contracts/terms';
import { addDays, addMonths, type IsoDate } from '../dates';
import { refuseField } from '../problems';

const MONTHS_PER_PERIOD = 6;

export type ScheduleTerms = Pick<Contract, 'status' | 'startDate' | 'endDate' | 'breaks' | 'evaluationsHandledUntil'>;

export interface DuePeriod {
  periodNo: number;
  dueDate: IsoDate;
}

export interface ScheduledEvaluation extends DuePeriod {
  /** Someone has saved something in it. */
  started: boolean;
  /** An administrator chose its date. */
  moved: boolean;
  /** Added by an administrator, beside the period's own. */
  extra: boolean;
}

/** Every half-year that falls due within the contract. */
export function duePeriods({
  startDate,
  endDate,
  breaks,
}: Pick<ScheduleTerms, 'startDate' | 'endDate' | 'breaks'>): DuePeriod[] {
  const periods: DuePeriod[] = [];
  for (let periodNo = 1; ; periodNo++) {
    const dueDate = breaks.reduce(
      (date, away) => (away.movesDueDates && date >= away.firstDayAway ? addDays(date, daysAway(away)) : date),
      addMonths(startDate, MONTHS_PER_PERIOD * periodNo),
    );
    if (dueDate > endDate) return periods;
    periods.push({ periodNo, dueDate });
  }
}

/** The half-year in which a day lies. The days after the last due date make up one more. */
export const periodOn = (terms: Parameters<typeof duePeriods>[0], day: IsoDate): number =>
  duePeriods(terms).filter(({ dueDate }) => dueDate < day).length + 1;

/** A date that an administrator chooses lies within the contract, and is no other evaluation's. */
export function assertChoosableDueDate(
  { startDate, endDate }: Pick<ScheduleTerms, 'startDate' | 'endDate'>,
  others: readonly { dueDate: IsoDate }[],
  dueDate: IsoDate,
): void {
  if (dueDate < startDate) refuseField('dueDate', 'before_contract_start', { date: startDate });
  if (dueDate > endDate) refuseField('dueDate', 'after_contract_end', { date: endDate });
  if (others.some((other) => other.dueDate === dueDate)) refuseField('dueDate', 'evaluation_date_taken');
}

export interface SchedulePlan<T> {
  create: DuePeriod[];
  move: { evaluation: T; dueDate: IsoDate }[];
  remove: T[];
}

/** What must change for a contract's evaluations to match its terms. A started evaluation is never touched. */
export function planSchedule<T extends ScheduledEvaluation>(
  terms: ScheduleTerms,
  existing: readonly T[],
): SchedulePlan<T> {
  const unstarted = existing.filter((evaluation) => !evaluation.started);
  if (!isRunning(terms.status)) return { create: [], move: [], remove: hasEnded(terms.status) ? unstarted : [] };

  const periods = duePeriods(terms);
  const plan: SchedulePlan<T> = {
    create: periods.filter(
      ({ periodNo, dueDate }) =>
        dueDate > (terms.evaluationsHandledUntil ?? '') &&
        !existing.some((had) => !had.extra && had.periodNo === periodNo),
    ),
    move: [],
    remove: [],
  };
  for (const evaluation of unstarted) {
    const period = evaluation.extra ? undefined : periods.find(({ periodNo }) => periodNo === evaluation.periodNo);
    if (evaluation.moved || evaluation.extra) {
      if (!period && evaluation.dueDate > terms.endDate) plan.remove.push(evaluation);
    } else if (!period) {
      plan.remove.push(evaluation);
    } else if (period.dueDate !== evaluation.dueDate) {
      plan.move.push({ evaluation, dueDate: period.dueDate });
    }
  }
  return plan;
}
