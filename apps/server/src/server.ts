import type { AddressInfo } from 'node:net';
import { Cron } from 'croner';
import type { Services } from './core';
import { localUrl } from './core/settings';
import { startWorkers } from './core/workers';
import { runDailyJob } from './daily-job';
import { migrate } from './database/migrate';
import { erasableText, eraseAgain } from './deletion/finish';
import { buildApp, type AppOptions } from './http/app';
import { describeFault } from './http/errors';
import { startMailer } from './mail/mailer';

export interface ServerOptions extends Omit<AppOptions, 'workers'> {
  /** The built worker. Without it, long routes run on the serving thread. */
  workerFile?: URL;
}

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** Migrates, finishes any erasure that was cut short, runs the daily job and listens. Closing it closes the services too. */
export async function startServer(
  services: Services,
  { workerFile, ...options }: ServerOptions,
): Promise<RunningServer> {
  const { settings, database } = services;
  await migrate(database);
  await database.withholdStatistics(erasableText);
  await eraseAgain(services);
  await runDailyJob(services);

  const workers = workerFile && startWorkers(services, workerFile);
  const app = await buildApp(services, { ...options, workers });
  await app.listen({ host: settings.host, port: settings.port });
  const url = localUrl(settings.host, (app.server.address() as AddressInfo).port);
  // With PORT=0 the port is known only now.
  if (settings.publicUrl === localUrl(settings.host, 0)) settings.publicUrl = url;

  const logFault = (what: string) => (error: unknown) => app.log.error({ fault: describeFault(error) }, what);
  const nightly = new Cron('1 0 * * *', { timezone: 'Europe/Oslo', catch: logFault('The daily job failed') }, () =>
    runDailyJob(services),
  );
  const mailer = await startMailer(services, logFault('An e-mail could not be sent'));

  return {
    url,
    async close() {
      nightly.stop();
      await app.close();
      await mailer?.stop();
      await workers?.close();
      await database.close();
    },
  };
}
