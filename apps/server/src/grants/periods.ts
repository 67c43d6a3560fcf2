import {
  assertGrantAction,
  changesBetween,
  dayOfAction,
  nokToOre,
  refuse,
  type Dated,
  type GrantAction,
  type GrantPeriod,
  type GrantPeriodFilter,
  type HistoryAction,
  type HistoryValues,
  type Nok,
  type Page,
  type PageQuery,
} from '@laeretid/domain';
import { newId, notFound, type Reading, type Writing } from '../core';
import { fetchPage } from '../database';
import { recordHistory } from '../history/record';
import { pageOfGroups } from './claim-rows';
import { isUnsettled } from './conditions';
import { nokOrNull, periodsOf, toPeriod, withNames, type NamedPeriodRow } from './present';
import { syncGrantPeriods } from './sync';
import type { GrantPeriodRow } from './tables';
import { recountAwaitingClaim, recountClaim } from './tallies';

export async function listPeriods(context: Reading, query: GrantPeriodFilter & PageQuery): Promise<Page<GrantPeriod>> {
  const { contractId, status, month, toSettle } = query;
  let periods = periodsOf(context);
  if (contractId) periods = periods.where('grantPeriods.contractId', '=', contractId);
  if (status) periods = periods.where('grantPeriods.status', '=', status);
  if (toSettle) periods = periods.where(isUnsettled);
  if (!month) {
    const by = { 'grantPeriods.month': 'month', 'grantPeriods.id': 'id' } as const;
    return fetchPage(withNames(periods), { by }, query, toPeriod);
  }
  // A contract has one period a month, so a month is listed by the apprentice's name.
  const { items, nextCursor } = await pageOfGroups(context, [periods.where('month', '=', month)], {}, query);
  return { items: items.flatMap((group) => group.periods), nextCursor };
}

const findPeriod = (context: Reading, id: string) =>
  withNames(periodsOf(context)).where('grantPeriods.id', '=', id).executeTakeFirstOrThrow(notFound);

export const getPeriod = async (context: Reading, id: string): Promise<GrantPeriod> =>
  toPeriod(await findPeriod(context, id));

async function findFor(action: GrantAction, context: Reading, id: string): Promise<NamedPeriodRow> {
  const period = await findPeriod(context, id);
  assertGrantAction(period, action);
  return period;
}

async function changePeriod(
  context: Writing,
  period: NamedPeriodRow,
  columns: Partial<GrantPeriodRow>,
  { action, facts, reason }: { action: HistoryAction; facts?: HistoryValues; reason?: string },
): Promise<GrantPeriod> {
  await context.db.updateTable('grantPeriods').set(columns).where('id', '=', period.id).execute();
  if (period.claimId) await recountClaim(context, period.claimId);
  if (period.status === 'expected') await recountAwaitingClaim(context);
  const stated = { grantFrom: period.periodStart, grantTo: period.periodEnd, grantAmount: nokOrNull(period.amountOre) };
  const changes = changesBetween({}, { ...stated, ...facts });
  await recordHistory(context, [{ action, contractId: period.contractId, recordId: period.id, changes, reason }]);
  return toPeriod({ ...period, ...columns });
}

export async function claimPeriod(context: Writing, id: string, { date }: Dated): Promise<GrantPeriod> {
  const period = await findFor('claim', context, id);
  const claimedAt = dayOfAction(date, context.today);
  const event = { action: 'grant_claimed', facts: { grantDate: claimedAt } } as const;
  return changePeriod(context, period, { status: 'claimed', claimedAt }, event);
}

export async function payPeriod(
  context: Writing,
  id: string,
  { date, receivedNok }: Dated & { receivedNok?: Nok | null },
): Promise<GrantPeriod> {
  const period = await findFor('pay', context, id);
  const paidAt = dayOfAction(date, context.today);
  const receivedOre = receivedNok ? nokToOre(receivedNok) : period.amountOre;
  const event = { action: 'grant_paid', facts: { grantReceived: nokOrNull(receivedOre), grantDate: paidAt } } as const;
  return changePeriod(context, period, { status: 'paid', paidAt, receivedOre }, event);
}

export async function rejectPeriod(
  context: Writing,
  id: string,
  { date, reason }: Dated & { reason: string },
): Promise<GrantPeriod> {
  const period = await findFor('reject', context, id);
  const event = {
    action: 'grant_rejected',
    facts: { grantDate: dayOfAction(date, context.today) },
    reason,
  } as const;
  return changePeriod(context, period, { status: 'rejected', rejectReason: reason }, event);
}

export async function reopenPeriod(context: Writing, id: string): Promise<GrantPeriod> {
  const period = await findFor('reopen', context, id);
  if (period.dueDays === 0) refuse('grant_has_no_days');
  const rejected = await periodsOf(context).selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  await context.db
    .insertInto('grantRejections')
    .values({ ...rejected, id: newId() })
    .execute();

  const unclaimed = {
    claimId: null,
    claimedAt: null,
    rejectReason: null,
    settledOre: null,
    settledAt: null,
    settleNote: null,
  };
  await changePeriod(context, period, { status: 'expected', ...unclaimed }, { action: 'grant_reopened' });
  await syncGrantPeriods(context, [period.apprenticeId]);
  return getPeriod(context, id);
}

export async function settlePeriod(
  context: Writing,
  id: string,
  { note, differenceNok: shown }: { note: string; differenceNok?: Nok },
): Promise<GrantPeriod> {
  const period = await findPeriod(context, id);
  const { differenceNok } = toPeriod(period).toSettle ?? refuse('grant_nothing_to_settle');
  if (differenceNok === null) refuse('grant_has_no_rate');
  if (shown !== undefined && shown !== differenceNok) refuse('grant_difference_changed');
  const settled = { settledOre: period.dueOre, settledAt: context.today, settleNote: note };
  const event = { action: 'grant_settled', facts: { grantDifference: differenceNok }, reason: note } as const;
  return changePeriod(context, period, settled, event);
}
