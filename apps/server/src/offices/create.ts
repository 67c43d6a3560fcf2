import { officeDefaults, refuseField, type Person } from '@laeretid/domain';
import type { Change } from '../core';
import { nameColumns, type Db } from '../database';
import { addPeople } from '../people/changes';

/** False for an empty installation. */
export const hasAnyOffice = async (db: Db): Promise<boolean> =>
  Boolean(await db.selectFrom('offices').select('id').limit(1).executeTakeFirst());

/** Makes the office of this change, and its first administrator, who is returned. */
export async function createOffice(
  change: Change,
  { name, orgNumber }: { name: string; orgNumber: string },
  admin: { name: string; email: string },
): Promise<Person> {
  const { db, officeId: id, now } = change;
  const twin = await db
    .selectFrom('organisations')
    .select('name')
    .where('kind', '=', 'office')
    .where('orgNumber', '=', orgNumber)
    .executeTakeFirst();
  if (twin) refuseField('orgNumber', 'org_number_taken', twin);
  await db
    .insertInto('organisations')
    .values({ id, officeId: id, kind: 'office', ...nameColumns(name), orgNumber, createdAt: now, updatedAt: now })
    .execute();
  await db
    .insertInto('offices')
    .values({ id, ownTrades: '[]', ...officeDefaults, erasureCount: 0 })
    .execute();
  await db.deleteFrom('codes').where('purpose', '=', 'setup').execute();
  const [person] = await addPeople(change, [{ role: 'admin', name: admin.name, email: admin.email }]);
  return person;
}
