import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { limits } from '@laeretid/domain';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Services } from '../core';
import type { Workers } from '../core/workers';
import { mountApi } from './api';
import { describeFault, replyWithError } from './errors';
import { logChanges } from './logging';
import { publishOpenApi } from './openapi';
import { protectPages, protectReplies, readCertificate } from './transit';
import { serveWebApp } from './web-app';

export interface AppOptions {
  /** The folder of the built web app. */
  webRoot?: string;
  /** Where log lines go. Without it nothing is logged. */
  log?: { write(line: string): void };
  workers?: Workers;
}

// Fastify's own lines would otherwise hold the URL, the caller's address and an error's message.
const serializers = {
  req: () => ({}),
  err: (error: Error) => ({ ...describeFault(error), message: '', stack: '' }),
};

export async function buildApp(services: Services, { webRoot, log, workers }: AppOptions): Promise<FastifyInstance> {
  const { settings } = services;
  const app = Fastify({
    https: settings.tls ? await readCertificate(settings.tls) : null,
    trustProxy: settings.proxies,
    logger: log && { stream: log, serializers },
    // A URL can hold an invite code or a search for a name.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: 256 * 1024,
    // Long enough for the largest upload on a weak signal.
    requestTimeout: 15 * 60_000,
    frameworkErrors: replyWithError,
  });
  app.setErrorHandler(replyWithError);
  protectReplies(app, settings);
  logChanges(app);
  await app.register(compress, {
    threshold: 4096,
    syncThreshold: 262_144,
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
  });
  await app.register(multipart, { limits: { fileSize: limits.fileBytes, files: 1, fields: 10, fieldSize: 4096 } });
  await app.register(rateLimit, { global: false });
  await publishOpenApi(app);
  mountApi(app, services, workers);
  await app.register(async (pages) => {
    await protectPages(pages);
    await serveWebApp(pages, webRoot);
  });
  return app;
}
