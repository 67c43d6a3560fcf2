import { sql, type SqlBool } from 'kysely';
import type { Reading } from '../core';
import { countRows } from '../database';
import { UNSETTLED } from './tables';

export const isUnsettled = sql.raw<SqlBool>(`(${UNSETTLED})`);

// The status is a literal, or the partial index would not be used.
export const awaitingClaim = ({ see, today }: Reading) =>
  see('grantPeriods').where('status', '=', sql.lit('expected')).where('periodEnd', '<', today);

export const countAwaitingClaim = (context: Reading): Promise<number> => countRows(awaitingClaim(context));
