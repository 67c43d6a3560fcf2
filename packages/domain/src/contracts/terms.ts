import { limits } from '../api';
import { addDays, addMonths, daysBetween, earlierOf, type IsoDate } from '../dates';
import type { FieldProblems } from '../problems';

export const defaultScheme = 'Basis I';

const USUAL_LENGTH_MONTHS = 24;
const USUAL_TRIAL_MONTHS = 6;

/** Time away. While it lasts, `firstDayBack` is null. */
export interface ContractBreak {
  firstDayAway: IsoDate;
  firstDayBack: IsoDate | null;
  /** Evaluations due from the first day away are put off by the time away. */
  movesDueDates: boolean;
}

/** The percentage position from the first of a month. The first entry, with no date, holds from the start. */
export interface DatedPercentage {
  from: IsoDate | null;
  positionPct: number;
}

export interface ContractDates {
  startDate: IsoDate;
  endDate: IsoDate;
  trialEndDate: IsoDate;
}

export function contractDateProblems({ startDate, endDate, trialEndDate }: ContractDates): FieldProblems {
  if (endDate <= startDate) return { endDate: { code: 'end_not_after_start' } };
  if (endDate > addMonths(startDate, limits.contractYears * 12)) {
    return { endDate: { code: 'contract_too_long', params: { years: limits.contractYears } } };
  }
  if (trialEndDate < startDate || trialEndDate > endDate) return { trialEndDate: { code: 'trial_outside_contract' } };
  return {};
}

const lastDayAfter = (startDate: IsoDate, months: number) => addDays(addMonths(startDate, months), -1);

/** Two years less the credit, and at least a month. */
export const suggestEndDate = (startDate: IsoDate, priorCreditMonths = 0): IsoDate =>
  lastDayAfter(startDate, Math.max(1, USUAL_LENGTH_MONTHS - priorCreditMonths));

/** With no trial period, the trial ends on the start date. */
export const trialEndAfter = (startDate: IsoDate, months: number): IsoDate =>
  months === 0 ? startDate : lastDayAfter(startDate, months);

export const suggestTrialEndDate = (startDate: IsoDate, endDate: IsoDate): IsoDate =>
  earlierOf(trialEndAfter(startDate, USUAL_TRIAL_MONTHS), endDate);

export const daysAway = ({ firstDayAway, firstDayBack }: ContractBreak): number =>
  firstDayBack ? daysBetween(firstDayAway, firstDayBack) : 0;

export function percentageOn(percentages: readonly DatedPercentage[], date: IsoDate): number {
  return percentages.reduce((found, { from, positionPct }) => (from === null || from <= date ? positionPct : found), 0);
}
