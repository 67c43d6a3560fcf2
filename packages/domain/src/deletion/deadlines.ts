import { addMonths, daysBetween, laterOf, dayInOslo, yearOf, type IsoDate } from '../dates';

/** One month after the request (GDPR art. 12(3)). */
export const answerDueDate = (requestedAt: string): IsoDate => addMonths(dayInOslo(requestedAt), 1);

export const answeredInTime = (request: { dueDate: IsoDate; decidedAt: string }): boolean =>
  dayInOslo(request.decidedAt) <= request.dueDate;

/** Administrators are reminded this many days before an answer is due. */
const answerReminderDays = [1, 7] as const;

/** The latest reminder that has fallen due, if any. */
export const answerReminder = (dueDate: IsoDate, today: IsoDate): number | undefined =>
  answerReminderDays.find((days) => daysBetween(today, dueDate) <= days);

/** The end of the year of the last day or the last payment, plus the office's years. */
export const keepUntil = (lastDay: IsoDate, lastPayment: IsoDate | null, years: number): IsoDate =>
  `${yearOf(laterOf(lastDay, lastPayment ?? lastDay)) + years}-12-31`;

/** What last happened before this day is past its keep-until date today. */
export const retentionCutoff = (today: IsoDate, years: number): IsoDate => `${yearOf(today) - years}-01-01`;
