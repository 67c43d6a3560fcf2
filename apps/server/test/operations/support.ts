import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { accountsApi } from '@laeretid/domain';
import { onTestFinished } from 'vitest';
import { openServices, type Services } from '../../src/core/services';
import { readSettings } from '../../src/core/settings';
import {
  builtFolder,
  Client,
  emptyInstallation,
  newEmail,
  newOrgNumber,
  password,
  TestOffice,
  type TestServer,
} from '../support';

export type Env = Record<string, string | undefined>;

const cli = fileURLToPath(new URL('cli.js', builtFolder));

// Everything that these helpers make or start is removed or stopped when the test ends.

export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'laeretid-scratch-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** An empty `postgresUrl` gives the embedded database, and none gives the one that the test run has. */
export async function newInstallation(postgresUrl?: string): Promise<Env> {
  const { env, remove } = await emptyInstallation(postgresUrl);
  onTestFinished(remove);
  return { ...env, RATE_LIMIT: '1000000' };
}

export async function servicesOf(env: Env): Promise<Services> {
  const services = await openServices(readSettings(env));
  onTestFinished(() => services.database.close());
  return services;
}

export async function freePort(): Promise<string> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return String(port);
}

export function laeretid(env: Env, ...args: string[]): Promise<{ failed: boolean; stdout: string; stderr: string }> {
  return new Promise((resolve) => {
    execFile(process.execPath, [cli, ...args], { env, timeout: 50_000 }, (error, stdout, stderr) =>
      resolve({ failed: Boolean(error), stdout, stderr }),
    );
  });
}

export interface ServerProcess {
  url: string;
  pid: number;
  nobody: Client;
  log(): string;
  /** Returns the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** `laeretid serve` as a process of its own. Give a PORT to keep the address over a restart. */
export async function serve(env: Env): Promise<ServerProcess> {
  const PORT = Number(env.PORT) ? env.PORT : await freePort();
  const child = spawn(process.execPath, [cli, 'serve'], { env: { ...env, PORT } });
  const exited = once(child, 'close');
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), (await exited)[0] as number | null);
  onTestFinished(async () => void (await stop('SIGKILL')));
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));
  const started = await Promise.race([once(child.stdout, 'data').then(() => true), exited.then(() => false)]);
  if (!started) throw new Error(`The server did not start: ${log}`);
  const url = `${env.TLS_CERT ? 'https' : 'http'}://127.0.0.1:${PORT}`;
  return { url, pid: child.pid!, nobody: new Client(url), log: () => log, stop };
}

/** An office made as an operator makes one, with its administrator signed in. */
export async function createOffice(env: Env, server: ServerProcess): Promise<TestOffice> {
  const email = newEmail();
  const options = ['--name', 'Kontoret i Nord', '--org-number', newOrgNumber(), '--admin-email', email];
  const { stdout } = await laeretid(env, 'create-office', ...options);
  const body = { code: stdout.trim().split('\n').at(-1)!, name: 'Kari Nordvik', password };
  const { token, person } = await server.nobody.call(accountsApi.acceptInvite, { body });
  const admin = Object.assign(new Client(server.url, token), { person, id: person.id, email });
  return new TestOffice(server as unknown as TestServer, admin);
}

export const noteOn = (contract: { id: string }, text: string, attachmentUrl?: string) => ({
  body: { contractId: contract.id, date: '2025-09-01', type: 'visit' as const, text, attachmentUrl },
});
