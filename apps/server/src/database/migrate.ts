import { rm } from 'node:fs/promises';
import { sql } from 'kysely';
import { OperatorError } from '../core/operator-error';
import type { Database, Db, Migrations } from './engine';
import { migrations } from './tables';

/** Runs those of `scripts` that the database has not had, in the order of their names. */
export async function applyMigrations(database: Database, db: Db, scripts: Migrations): Promise<void> {
  const applied = await appliedMigrations(db);
  for (const [name, script] of Object.entries(scripts).sort(([a], [b]) => (a < b ? -1 : 1))) {
    if (applied.includes(name)) continue;
    await database.runScript(db, script);
    await db.insertInto('migrations').values({ name }).execute();
  }
}

export const appliedMigrations = async (db: Db): Promise<string[]> =>
  (await db.selectFrom('migrations').select('name').orderBy('name').execute()).map(({ name }) => name);

/** Where the embedded database is copied to. PostgreSQL has no such copy. */
async function safetyCopyOf({ engine, durable, reader }: Database): Promise<string | undefined> {
  if (engine !== 'sqlite' || !durable) return undefined;
  const { rows } = await sql<{ file: string }>`select file from pragma_database_list`.execute(reader);
  return `${rows[0]?.file}.before-upgrade`;
}

/** Brings the database up to this release in one transaction. */
export async function migrate(database: Database, scripts = migrations): Promise<void> {
  const copy = await safetyCopyOf(database);
  await database.transaction('migrations', async (db) => {
    await database.runScript(db, 'create table if not exists migrations (name plaintext primary key);');
    const applied = await appliedMigrations(db);
    if (applied.some((name) => !(name in scripts))) {
      throw new OperatorError('The database was written by a newer release of Læretid. Install that release.');
    }
    if (copy && applied.length > 0 && applied.length < Object.keys(scripts).length) {
      await rm(copy, { force: true });
      await sql`vacuum into ${copy}`.execute(database.reader);
    }
    await applyMigrations(database, db, scripts);
  });
  // Kept any longer, it would hold what is later erased.
  if (copy) await rm(copy, { force: true });
}
