import {
  followsContract,
  oreToNok,
  planGrantPeriods,
  type ContractBreak,
  type DatedPercentage,
  type GrantRate,
  type GrantTerms,
  type PlannedGrant,
} from '@laeretid/domain';
import { newId, type Change } from '../core';
import { inBatches, insertAll } from '../database';
import type { DueColumns, GrantPeriodRow, GrantRateRow } from './tables';
import { recountAwaitingClaim } from './tallies';

export const toRate = ({ monthlyOre, ...rate }: GrantRateRow): GrantRate => ({
  ...rate,
  monthlyAmountNok: oreToNok(monthlyOre),
});

export async function loadGrantRates({ db, officeId }: Change): Promise<GrantRate[]> {
  return (await db.selectFrom('grantRates').selectAll().where('officeId', '=', officeId).execute()).map(toRate);
}

async function loadTerms({ db }: Change, apprenticeIds: string[]): Promise<GrantTerms[]> {
  const rows = await db
    .selectFrom('contracts')
    .select(['id', 'apprenticeId', 'startDate', 'endDate', 'lastDay', 'status'])
    .select(['breaks', 'percentages', 'scheme', 'grantsClaimedUntil'])
    .where('apprenticeId', 'in', apprenticeIds)
    .where('activatedAt', 'is not', null)
    .execute();
  return rows.map((row) => ({
    ...row,
    breaks: JSON.parse(row.breaks) as ContractBreak[],
    percentages: JSON.parse(row.percentages) as DatedPercentage[],
  }));
}

export const loadPeriodsOf = ({ db }: Change, apprenticeIds: string[]): Promise<GrantPeriodRow[]> =>
  db
    .selectFrom('grantPeriods')
    .selectAll()
    .where('contractId', 'in', db.selectFrom('contracts').select('id').where('apprenticeId', 'in', apprenticeIds))
    .execute();

const dueColumns = (planned: PlannedGrant): DueColumns => ({
  dueRateOre: planned.rateOre,
  duePct: planned.positionPct,
  dueDays: planned.daysCovered,
  dueOre: planned.amountOre,
});

const openColumns = (planned: PlannedGrant) => ({
  ...planned,
  ...dueColumns(planned),
  status: planned.uncovered ? ('rejected' as const) : ('expected' as const),
});

function wantedColumns(stored: GrantPeriodRow, planned: PlannedGrant | undefined): Partial<GrantPeriodRow> {
  if (!planned) return { dueDays: 0, dueOre: 0 };
  return followsContract(stored) ? openColumns(planned) : dueColumns(planned);
}

const keyOf = ({ contractId, month }: PlannedGrant) => contractId + month;

async function syncBatch(change: Change, apprenticeIds: string[], rates: GrantRate[]): Promise<void> {
  const { db, officeId } = change;
  const plan = planGrantPeriods(await loadTerms(change, apprenticeIds), rates);
  const unstored = new Map(plan.map((planned) => [keyOf(planned), planned]));
  const outside: string[] = [];

  for (const stored of await loadPeriodsOf(change, apprenticeIds)) {
    const planned = unstored.get(keyOf(stored));
    unstored.delete(keyOf(stored));
    if (!planned && followsContract(stored)) {
      outside.push(stored.id);
      continue;
    }
    const wanted = wantedColumns(stored, planned);
    if (Object.entries(wanted).some(([column, value]) => stored[column as keyof GrantPeriodRow] !== value)) {
      await db.updateTable('grantPeriods').set(wanted).where('id', '=', stored.id).execute();
    }
  }
  await inBatches(outside, (ids) => db.deleteFrom('grantPeriods').where('id', 'in', ids).execute());
  await insertAll(
    db,
    'grantPeriods',
    [...unstored.values()].map((planned) => ({ id: newId(), officeId, ...openColumns(planned) })),
  );
}

/** Brings the stored periods of these apprentices in line with their contracts, writing only what differs. */
export async function syncGrantPeriods(change: Change, apprenticeIds: readonly string[]): Promise<void> {
  if (apprenticeIds.length === 0) return;
  const rates = await loadGrantRates(change);
  await inBatches(apprenticeIds, (batch) => syncBatch(change, batch, rates).then(() => []));
  await recountAwaitingClaim(change);
}

/** Whether any of the contract's periods is, or has been, before the county. */
export async function hasClaimedGrants({ db }: Change, contractId: string): Promise<boolean> {
  const claimedIn = (table: 'grantPeriods' | 'grantRejections') =>
    db.selectFrom(table).select('id').where('contractId', '=', contractId).where('claimedAt', 'is not', null);
  return (await claimedIn('grantPeriods').unionAll(claimedIn('grantRejections')).executeTakeFirst()) !== undefined;
}
