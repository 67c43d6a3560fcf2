import type { InsertObject } from 'kysely';
import type { Services } from '../core';
import { OperatorError } from '../core/operator-error';
import { insertAll, type Db, type Tables } from '../database';
import { applyMigrations } from '../database/migrate';
import { migrations } from '../database/tables';
import { erasableText, eraseAgain } from '../deletion/finish';
import { ledgerFile, mergeIntoLedger } from '../deletion/ledger';
import { hasAnyOffice } from '../offices/create';
import { readArchive } from './archive';
import type { CheckedBackup } from './check';
import { fileOfPath, tableOfPath, tablesOf, textOf } from './contents';

/** Leaves empty tables, in the shape that they had when the archive was written. */
async function remakeTables({ database }: Services, db: Db, { manifest }: CheckedBackup): Promise<void> {
  for (const table of tablesOf(migrations).reverse()) await db.schema.dropTable(table).execute();
  await db.deleteFrom('migrations').execute();
  const scripts = Object.entries(migrations).filter(([name]) => manifest.migrations.includes(name));
  await applyMigrations(database, db, Object.fromEntries(scripts));
}

async function load({ files }: Services, db: Db, archive: string): Promise<void> {
  for await (const entry of readArchive(archive)) {
    const table = tableOfPath(entry.path) as keyof Tables | undefined;
    if (table) await insertAll(db, table, JSON.parse(textOf(entry)) as InsertObject<Tables, keyof Tables>[]);
    const fileId = fileOfPath(entry.path);
    if (fileId) await files.write(fileId, entry.bytes);
  }
}

async function removeUnknownFiles({ database, files }: Services): Promise<void> {
  const known = new Set((await database.reader.selectFrom('files').select('id').execute()).map(({ id }) => id));
  for (const id of await files.ids()) if (!known.has(id)) await files.remove(id);
}

/**
 * Replaces the database in one transaction, so a failure leaves the installation as it was. The ledger is written
 * before the commit, so that the next start erases again if this is cut short. Returns how many it erased again.
 */
export async function restore(services: Services, backup: CheckedBackup, { replace }: { replace: boolean }) {
  const { database, settings } = services;
  const hadData = await database.transaction('migrations', async (db) => {
    const hasOffice = await hasAnyOffice(db);
    if (hasOffice && !replace) throw new OperatorError('This installation has data. Add --replace to overwrite it.');
    await remakeTables(services, db, backup);
    await load(services, db, backup.file);
    await applyMigrations(database, db, migrations);
    await db.deleteFrom('sign_ins').execute();
    await db.deleteFrom('codes').where('purpose', '!=', 'invite').execute();
    await mergeIntoLedger(ledgerFile(settings.dataDir), backup.erasures);
    return hasOffice;
  });
  await database.withholdStatistics(erasableText);
  if (hadData) {
    await removeUnknownFiles(services);
    await database.scrub(Object.keys(erasableText));
  }
  return eraseAgain(services);
}
