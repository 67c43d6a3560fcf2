import { mkdir } from 'node:fs/promises';
import { realCredentials, type Credentials } from '../accounts/credentials';
import { openDatabase, type Database } from '../database';
import { diskFileStore, type FileStore } from '../files/store';
import type { Settings } from './settings';

/** All that the server has of the world outside it. No setting replaces any of these; only code can. */
export interface Services {
  settings: Settings;
  database: Database;
  files: FileStore;
  credentials: Credentials;
  clock: () => Date;
}

export async function openServices(settings: Settings): Promise<Services> {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  return {
    settings,
    database: await openDatabase(settings),
    files: await diskFileStore(settings.dataDir),
    credentials: realCredentials,
    clock: () => new Date(),
  };
}
