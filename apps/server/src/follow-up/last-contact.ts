import type { IsoDate } from '@laeretid/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Change } from '../core';
import { isAnyOf, type Tables } from '../database';

/** For a query on `contracts`: the date of the office's or the company's latest note among these, up to the day. */
export const lastContactAmong = (notes: SelectQueryBuilder<Tables, 'notes', object>, today: IsoDate) =>
  notes
    .where(sql<SqlBool>`notes."contractId" = contracts.id`)
    .where('notes.withdrawnAt', 'is', null)
    .where(isAnyOf('notes.authorRole', ['admin', 'company_contact']))
    .where('notes.date', '<=', today)
    .select((eb) => eb.fn.max<string | null>('notes.date').as('lastContact'));

/**
 * Stores the last contact as the office sees it, so that an index gives the Follow-up page its order. It follows every
 * change to notes, and the daily job runs it for the notes that were dated ahead.
 */
export async function refreshLastContacts(
  { db, officeId, today }: Change,
  only: { id?: string; apprenticeId?: string } = {},
): Promise<void> {
  const lastContact = lastContactAmong(db.selectFrom('notes').where('notes.officeId', '=', officeId), today);
  await db
    .updateTable('contracts')
    .set({ lastContact })
    .where((eb) => eb.and({ officeId, ...only }))
    .where(sql<SqlBool>`"lastContact" is distinct from ${lastContact}`)
    .execute();
}
