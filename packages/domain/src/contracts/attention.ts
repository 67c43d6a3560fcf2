import { z } from 'zod';
import { adminOnly, defineEndpoints, pageOf, pageQuery } from '../api';
import { addDays, addMonths, type IsoDate } from '../dates';
import type { Contract } from './schemas';
import { isRunning } from './status';

/** In the order that Home shows them. */
export const attentionGroups = [
  'overdueEvaluations',
  'endPassed',
  'apprenticeDeleted',
  'noContact',
  'unacknowledged',
  'trialEnding',
  'tradeTest',
] as const;
export type AttentionGroup = (typeof attentionGroups)[number];

export const attentionThresholds = {
  unacknowledgedDays: 14,
  /** An evaluation that is never acknowledged leaves the list this long after its contract's last day. */
  afterLastDayDays: 90,
  trialEndingDays: 30,
  tradeTestMonthsBeforeEnd: 2,
  tradeTestDays: 30,
  /** How many records of each group come with the overview. */
  itemsShown: 3,
} as const;

export const tradeTestRegistrationDue = (endDate: IsoDate): IsoDate =>
  addMonths(endDate, -attentionThresholds.tradeTestMonthsBeforeEnd);

/** The end dates of the contracts whose registration for the trade test is coming up or late. */
export function tradeTestEndDates(today: IsoDate): { from: IsoDate; before: IsoDate } {
  const firstDayBeyond = addDays(today, attentionThresholds.tradeTestDays + 1);
  const endDate = addMonths(firstDayBeyond, attentionThresholds.tradeTestMonthsBeforeEnd);
  // Adding months stops at a short month's end, whose registration is due earlier.
  return { from: today, before: tradeTestRegistrationDue(endDate) < firstDayBeyond ? addDays(endDate, 1) : endDate };
}

export function awaitsTradeTestRegistration(
  { status, endDate, tradeTestRegisteredOn }: Pick<Contract, 'status' | 'endDate' | 'tradeTestRegisteredOn'>,
  today: IsoDate,
): boolean {
  const { from, before } = tradeTestEndDates(today);
  return isRunning(status) && !tradeTestRegisteredOn && endDate >= from && endDate < before;
}

const attentionItemSchema = z.object({
  /** A company for `overdueEvaluations` and `noContact`, an evaluation for `unacknowledged`, otherwise a contract. */
  id: z.string(),
  name: z.string(),
  companyName: z.string().nullable(),
  /** The day that the group is about: the oldest due date, the day of submission, the end of the trial and so on. */
  date: z.string().nullable(),
  /** For a company, its overdue evaluations or its apprentices. */
  count: z.number().nullable(),
});
export type AttentionItem = z.output<typeof attentionItemSchema>;

const attentionSummarySchema = z.object({
  group: z.enum(attentionGroups),
  total: z.number(),
  items: z.array(attentionItemSchema),
});
export type AttentionSummary = z.output<typeof attentionSummarySchema>;

export const attentionApi = defineEndpoints({
  overview: {
    method: 'GET',
    path: '/attention',
    summary: 'What needs attention: each group that is not empty, with its size and its most urgent records',
    roles: adminOnly,
    response: z.object({ groups: z.array(attentionSummarySchema) }),
  },
  list: {
    method: 'GET',
    path: '/attention/items',
    summary: 'All the records of one group, the most urgent first',
    roles: adminOnly,
    query: pageQuery.extend({ group: z.enum(attentionGroups) }),
    response: pageOf(attentionItemSchema),
  },
});
