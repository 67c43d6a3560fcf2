import { join } from 'node:path';
import type { Settings } from '../core/settings';
import type { Database } from './engine';

export const sqliteFile = (dataDir: string): string => join(dataDir, 'laeretid.db');

export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl);
  return (await import('./sqlite')).openSqlite(sqliteFile(dataDir));
}
