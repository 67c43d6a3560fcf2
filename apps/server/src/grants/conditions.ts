import type { GrantStatus, IsoDate } from '@laeretid/domain';
import { sql, type SqlBool } from 'kysely';
import { UNSETTLED } from './tables';

export const isUnsettled = sql.raw<SqlBool>(`(${UNSETTLED})`);

// The status is a literal, or the partial index would not be used.
export const isAwaitingClaim = (today: IsoDate) => sql<SqlBool>`status = 'expected' and "periodEnd" < ${today}`;

/** For a query that is grouped by status. */
export const statusSums = [
  'grantPeriods.status',
  sql<number>`count(*)`.as('periods'),
  sql<number>`count("amountOre")`.as('priced'),
  sql<number | null>`sum("amountOre")`.as('amountOre'),
  sql<number | null>`sum("receivedOre")`.as('receivedOre'),
] as const;

export interface StatusSum {
  status: GrantStatus;
  periods: number;
  priced: number;
  amountOre: number | null;
  receivedOre: number | null;
}
