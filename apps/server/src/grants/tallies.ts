// Two figures that would otherwise be counted over the whole office at each request are stored. Whatever changes a
// period's status, or adds or removes periods, counts them again in the same transaction.
import type { Change, Reading } from '../core';
import { countRows } from '../database';
import { isAwaitingClaim, statusSums, type StatusSum } from './conditions';

export async function recountClaim({ db, officeId }: Change, claimId: string): Promise<void> {
  const sums: StatusSum[] = [];
  for (const rows of [db.selectFrom('grantPeriods'), db.selectFrom('grantRejections as grantPeriods')]) {
    const own = rows.where('claimId', '=', claimId).where('officeId', '=', officeId);
    sums.push(...(await own.select(statusSums).groupBy('status').execute()));
  }
  await db
    .updateTable('grantClaims')
    .set({ sums: JSON.stringify(sums) })
    .where('id', '=', claimId)
    .execute();
}

export async function recountAwaitingClaim({ db, officeId, today }: Change): Promise<void> {
  const awaiting = db.selectFrom('grantPeriods').where('officeId', '=', officeId).where(isAwaitingClaim(today));
  const tally = { day: today, awaitingClaim: await countRows(awaiting) };
  await db
    .insertInto('grantTallies')
    .values({ officeId, ...tally })
    .onConflict((conflict) => conflict.column('officeId').doUpdateSet(tally))
    .execute();
}

export async function recountGrants(change: Change): Promise<void> {
  const claims = await change.db
    .selectFrom('grantClaims')
    .select('id')
    .where('officeId', '=', change.officeId)
    .execute();
  for (const { id } of claims) await recountClaim(change, id);
  await recountAwaitingClaim(change);
}

/** Counted on the spot between midnight and the daily job. */
export async function countAwaitingClaim({ see, today }: Reading): Promise<number> {
  const stored = await see('grantTallies').select('awaitingClaim').where('day', '=', today).executeTakeFirst();
  return stored?.awaitingClaim ?? countRows(see('grantPeriods').where(isAwaitingClaim(today)));
}
