import { sql } from 'kysely';
import type { Services } from '../core';
import type { Database, Db, Tables } from '../database';
import { appliedMigrations } from '../database/migrate';
import { migrations } from '../database/tables';
import { ledgerEntriesAmong, ledgerFile, ledgerLine, readLedger, type LedgerEntry } from '../deletion/ledger';
import { writeArchive, type Entry } from './archive';
import { filePath, FORMAT, jsonEntry, LEDGER, MANIFEST, rowsPath, tablesOf, type Manifest } from './contents';
import { ledgerBeside, writeLedgerCopy } from './ledger-copy';

const ROWS_IN_A_PART = 1_000;
const MOST_ATTEMPTS = 5;

export interface BackupReport {
  rows: number;
  files: number;
  /** Files that the database names and the data folder has lost. */
  lostFiles: string[];
}

class FileErasedMeanwhile extends Error {}

async function* partsOf({ engine }: Database, snapshot: Db, table: string): AsyncGenerator<unknown[]> {
  const everyRow = snapshot.selectFrom(table as keyof Tables).selectAll();
  if (engine === 'postgres') {
    await sql`declare backup no scroll cursor for select * from ${sql.table(table)}`.execute(snapshot);
    for (;;) {
      const { rows } = await sql`fetch ${sql.lit(ROWS_IN_A_PART)} from backup`.execute(snapshot);
      if (rows.length === 0) break;
      yield rows;
    }
    await sql`close backup`.execute(snapshot);
    return;
  }
  const rows: unknown[] = [];
  for await (const row of everyRow.stream()) if (rows.push(row) === ROWS_IN_A_PART) yield rows.splice(0);
  if (rows.length > 0) yield rows;
}

/** Every table as it was at one moment. Writers go on meanwhile. Returns the ids of that moment's files. */
async function* databaseEntries({ database, clock }: Services, report: BackupReport): AsyncGenerator<Entry, string[]> {
  const createdAt = clock().toISOString();
  const snapshot = await database.reader.startTransaction().setIsolationLevel('repeatable read').execute();
  try {
    const manifest: Manifest = { format: FORMAT, createdAt, migrations: await appliedMigrations(snapshot) };
    yield jsonEntry(MANIFEST, manifest);
    for (const table of tablesOf(migrations)) {
      let part = 0;
      for await (const rows of partsOf(database, snapshot, table)) {
        report.rows += rows.length;
        yield jsonEntry(rowsPath(table, ++part), rows);
      }
    }
    return (await snapshot.selectFrom('files').select('id').execute()).map(({ id }) => id);
  } finally {
    await snapshot.rollback().execute();
  }
}

async function* fileEntries({ database, files }: Services, ids: string[], report: BackupReport) {
  for (const id of ids) {
    const bytes = await files
      .read(id)
      .catch((error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? undefined : Promise.reject(error)));
    if (bytes) {
      report.files++;
      yield { path: filePath(id), bytes };
    } else if (await database.reader.selectFrom('files').select('id').where('id', '=', id).executeTakeFirst()) {
      report.lostFiles.push(id);
    } else {
      throw new FileErasedMeanwhile('files kept being erased while it was written');
    }
  }
}

/** An erasure is a chore until its line is in the ledger, so reading in this order misses none. */
async function knownErasures({ database, settings }: Services): Promise<LedgerEntry[]> {
  const chores = await database.reader.selectFrom('erasure_chores').selectAll().execute();
  return [...(await readLedger(ledgerFile(settings.dataDir))), ...ledgerEntriesAmong(chores)];
}

async function* allEntries(services: Services, report: BackupReport): AsyncGenerator<Entry> {
  const fileIds = yield* databaseEntries(services, report);
  yield* fileEntries(services, fileIds, report);
  const lines = (await knownErasures(services)).map(ledgerLine);
  yield { path: LEDGER, bytes: Buffer.from(lines.join('')) };
}

/** Writes the archive, and brings the ledger beside it up to date. Starts over if a file is erased meanwhile. */
export async function backUp(services: Services, file: string, attempt = 1): Promise<BackupReport> {
  const report: BackupReport = { rows: 0, files: 0, lostFiles: [] };
  try {
    await writeArchive(file, allEntries(services, report));
  } catch (error) {
    if (error instanceof FileErasedMeanwhile && attempt < MOST_ATTEMPTS) return backUp(services, file, attempt + 1);
    throw error;
  }
  const completeAt = services.clock().toISOString();
  await writeLedgerCopy(ledgerBeside(file), await knownErasures(services), completeAt);
  return report;
}
