import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openServices, type Services } from '../../src/core/services';
import { readSettings } from '../../src/core/settings';
import { runDailyJob } from '../../src/daily-job';
import { startServer } from '../../src/server';
import { Client } from './client';

export const builtFolder = new URL('../../../../dist/', import.meta.url);

export interface TestServer {
  url: string;
  services: Services;
  nobody: Client;
  /** Every line that the server has logged. */
  log: string[];
  /** Moves the server's clock to a timestamp, or to noon on a date. It runs on from there. */
  setClock(moment: string): void;
  runDailyJob(): Promise<void>;
  close(): Promise<void>;
}

export interface TestServerOptions {
  /** The date on the server's clock. Without it, the real one. */
  today?: string;
  /** Settings, as in the environment. */
  env?: Record<string, string>;
  webRoot?: string;
}

async function onPostgres(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an empty installation: a new folder and, with TEST_DATABASE_URL, a new PostgreSQL database. */
export async function emptyInstallation(
  postgresUrl = process.env.TEST_DATABASE_URL ?? '',
): Promise<{ env: Record<string, string>; remove(): Promise<void> }> {
  const env: Record<string, string> = { PORT: '0', DATA_DIR: await mkdtemp(join(tmpdir(), 'laeretid-test-')) };
  const database = `laeretid_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) {
    await onPostgres(postgresUrl, `create database ${database}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: database }).href;
  }
  return {
    env,
    async remove() {
      await rm(env.DATA_DIR, { recursive: true, force: true });
      if (env.DATABASE_URL) await onPostgres(postgresUrl, `drop database ${database} with (force)`);
    },
  };
}

export async function serveForTest(
  given: Services,
  { today, webRoot, workerFile }: TestServerOptions & { workerFile?: URL },
  afterClose?: () => Promise<void>,
): Promise<TestServer> {
  let offsetMs = 0;
  const setClock = (moment: string) => {
    offsetMs = Date.parse(moment.length === 10 ? `${moment}T11:00:00Z` : moment) - Date.now();
  };
  if (today) setClock(today);
  const services = { ...given, clock: () => new Date(Date.now() + offsetMs) };
  const log: string[] = [];
  const server = await startServer(services, { webRoot, workerFile, log: { write: (line) => log.push(line) } });
  return {
    url: server.url,
    services,
    nobody: new Client(server.url),
    log,
    setClock,
    runDailyJob: () => runDailyJob(services),
    close: () => server.close().then(afterClose),
  };
}

/** The real server on an empty installation, on a free loopback port. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const installation = await emptyInstallation();
  const services = await openServices(readSettings({ RATE_LIMIT: '1000000', ...installation.env, ...options.env }));
  return serveForTest(services, { ...options, workerFile: new URL('worker.js', builtFolder) }, installation.remove);
}
