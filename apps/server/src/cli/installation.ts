import { chmod, mkdir, stat } from 'node:fs/promises';
import { OperatorError } from '../core/operator-error';
import { openServices, type Services } from '../core/services';
import { readSettings } from '../core/settings';
import { sqliteFile } from '../database';
import { migrate } from '../database/migrate';

const STICKY = 0o1000;

/** Turns a failure into one line that begins with `subject`. */
export const blame =
  (subject: string) =>
  (error: NodeJS.ErrnoException): never => {
    throw error instanceof OperatorError ? error : new OperatorError(`${subject}: ${error.message || error.code}`);
  };

async function makePrivateFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const { mode } = await stat(folder);
  // Closing a folder such as /tmp would lock everyone else out of it.
  if (mode & STICKY) throw new OperatorError(`DATA_DIR ${folder} is a shared folder. Name one for Læretid alone.`);
  if (mode & 0o077) await chmod(folder, 0o700);
}

/** Opens and migrates the installation that the environment names. */
export async function openInstallation(): Promise<Services> {
  const settings = readSettings(process.env);
  const { dataDir, databaseUrl } = settings;
  await makePrivateFolder(dataDir).catch(blame('DATA_DIR cannot be made a private folder'));
  const embedded = `DATA_DIR: the database ${sqliteFile(dataDir)} cannot be used`;
  const services = await openServices(settings).catch(blame(databaseUrl ? 'DATA_DIR cannot be used' : embedded));
  await migrate(services.database).catch(blame(databaseUrl ? 'DATABASE_URL: the database cannot be used' : embedded));
  return services;
}
