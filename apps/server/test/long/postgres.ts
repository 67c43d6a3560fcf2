import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { freePort, scratchFolder } from '../operations/support';

const run = promisify(execFile);

// Debian keeps the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';
const version = existsSync(DEBIAN) ? Math.max(...readdirSync(DEBIAN).map(Number)) : undefined;
const program = (name: string) => (version ? join(DEBIAN, String(version), 'bin', name) : name);

/** A throwaway PostgreSQL on loopback that the test may stop and start, and the settings of an installation on it. */
export async function ownPostgres() {
  const [folder, port] = [await scratchFolder(), await freePort()];
  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asOwner.length > 0) await run('chown', ['postgres', folder]);
  const pg = (name: string, ...args: string[]) => {
    const [command, ...rest] = [...asOwner, program(name), '-D', join(folder, 'data'), ...args];
    return run(command, rest, { cwd: folder });
  };
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1`;
  const start = () => pg('pg_ctl', '-l', join(folder, 'log'), '-o', options, '-w', 'start');
  const stop = (mode: 'fast' | 'immediate') => pg('pg_ctl', '-m', mode, '-w', 'stop');

  await pg('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  onTestFinished(async () => void (await stop('immediate').catch(() => {})));
  const DATABASE_URL = `postgres://postgres@127.0.0.1:${port}/postgres`;
  return { start, stop, env: { DATABASE_URL, DATA_DIR: await scratchFolder(), RATE_LIMIT: '1000000' } };
}
