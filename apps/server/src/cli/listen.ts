import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Services } from '../core';
import { startServer, type RunningServer } from '../server';

/** Serves with the worker and the web app that the build put beside this code, until SIGTERM or Ctrl+C. */
export async function listen(services: Services, afterClose?: () => Promise<void>): Promise<RunningServer> {
  const webRoot = fileURLToPath(new URL('web', import.meta.url));
  const server = await startServer(services, {
    workerFile: new URL('worker.js', import.meta.url),
    webRoot: existsSync(webRoot) ? webRoot : undefined,
    log: process.stderr,
  });
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      closing ??= server.close().then(afterClose);
    });
  }
  return server;
}
