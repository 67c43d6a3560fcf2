import { nameColumns, type Db } from '../database';

/** Sets a name, and the keys that are made from it. */
export async function renamePerson(db: Db, personId: string, name: string): Promise<void> {
  const columns = nameColumns(name);
  await db.updateTable('persons').set(columns).where('id', '=', personId).execute();
  await db.updateTable('contracts').set({ sortKey: columns.sortKey }).where('apprenticeId', '=', personId).execute();
}
