import { oreToNok, sumOf, type ClaimGroup, type Page, type PageQuery } from '@laeretid/domain';
import { sql, type SqlBool } from 'kysely';
import { contractOrder, filteredContracts } from '../contracts/queries';
import type { Reading } from '../core';
import { fetchPage, groupBy } from '../database';
import type { StatusSum } from './conditions';
import { toPeriod, withNames, type NamedPeriodRow, type periodsOf } from './present';
import { amountIn } from './summary';

export type Periods = ReturnType<typeof periodsOf>;

/** A claim's figures, from its rows or from their sums by status. */
export function reconcile(rows: readonly Pick<StatusSum, 'status' | 'amountOre' | 'receivedOre'>[]) {
  const receivedOre = sumOf(rows, (row) => row.receivedOre);
  return {
    amountNok: oreToNok(sumOf(rows, (row) => row.amountOre)),
    receivedNok: oreToNok(receivedOre),
    outstandingNok: oreToNok(amountIn(rows, 'claimed')),
    differenceNok: oreToNok(receivedOre - amountIn(rows, 'paid') - amountIn(rows, 'rejected')),
  };
}

/** A claim's periods, and the rejected rows that have since been set to expected again. */
export const rowsOfClaim = ({ see }: Reading, claimId: string): [Periods, Periods] => [
  see('grantPeriods').where('claimId', '=', claimId),
  see('grantRejections').where('claimId', '=', claimId),
];

/** By contract, in the order of the apprentices' names. The second source holds a claim's reopened rows. */
export async function loadGroups(sources: Periods[]): Promise<ClaimGroup[]> {
  const loaded = await Promise.all(sources.map((periods) => withNames(periods).execute()));
  const reopened = new Set(loaded[1]);
  const orderOf = ({ sortKey, contractId, month }: NamedPeriodRow) => `${sortKey}\0${contractId}${month}`;
  const sorted = loaded
    .flat()
    .map((row) => ({ row, order: orderOf(row) }))
    .sort((a, b) => (a.order < b.order ? -1 : 1));
  return [
    ...groupBy(
      sorted.map(({ row }) => row),
      ({ contractId }) => contractId,
    ),
  ].flatMap(([id, rows]) => {
    const periods = rows.map((row) => toPeriod(row, reopened.has(row)));
    return periods.slice(0, 1).map(({ apprenticeId, apprenticeName, apprenticeDeleted, companyName }) => ({
      id,
      apprenticeId,
      apprenticeName,
      apprenticeDeleted,
      companyName,
      periods,
      ...reconcile(rows),
    }));
  });
}

interface Narrowing {
  q?: string;
  /** Keeps the contracts that have such a row. */
  having?: ReturnType<typeof sql<SqlBool>>;
  deletedApprentices?: boolean;
}

export async function pageOfGroups(
  context: Reading,
  sources: Periods[],
  { q, having = sql<SqlBool>`1 = 1`, deletedApprentices }: Narrowing,
  query: PageQuery,
): Promise<Page<ClaimGroup>> {
  const own = sql<SqlBool>`"contractId" = contracts.id`;
  // Given `exists`, PostgreSQL would first read every row of the claim.
  const firstRows = sources.map((rows) => rows.select('month').where(own).where(having).limit(sql.lit(1)));
  let contracts = filteredContracts(context, { q })
    .select(['contracts.id', 'contracts.sortKey', 'contracts.startDate'])
    .where((eb) => eb.or(firstRows.map((row) => eb(row, 'is not', null))));
  if (deletedApprentices) contracts = contracts.where('apprentice.status', '=', 'deleted');

  const { items: ids, nextCursor } = await fetchPage(contracts, { by: contractOrder }, query, ({ id }) => id);
  const items = ids.length > 0 ? await loadGroups(sources.map((rows) => rows.where('contractId', 'in', ids))) : [];
  return { items, nextCursor };
}
