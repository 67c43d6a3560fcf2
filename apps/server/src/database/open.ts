import { join } from 'node:path';
import type { Settings } from '../core/settings';
import type { Database } from './engine';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'laeretid.db');

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl);
  // A rebuild's working copy and a large sort hold personal data, so they belong in the data folder.
  process.env.SQLITE_TMPDIR ??= dataDir;
  return (await import('./sqlite')).openSqlite(sqliteFile(dataDir));
}
