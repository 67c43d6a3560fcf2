import { OperatorError } from '../core/operator-error';
import type { Database } from './engine';
import { migrations } from './tables';

/** Brings the database up to this release in one transaction. */
export function migrate(database: Database): Promise<void> {
  return database.transaction('migrations', async (db) => {
    await database.runScript(db, 'create table if not exists migrations (name plaintext primary key);');
    const applied = (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
    if (applied.some((name) => !(name in migrations))) {
      throw new OperatorError('The database was written by a newer release of Læretid. Install that release.');
    }
    for (const [name, script] of Object.entries(migrations).sort(([a], [b]) => (a < b ? -1 : 1))) {
      if (applied.includes(name)) continue;
      await database.runScript(db, script);
      await db.insertInto('migrations').values({ name }).execute();
    }
  });
}
