import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import { limits } from '@laeretid/domain';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import type { Services } from '../core';
import type { Workers } from '../core/workers';
import { mountApi } from './api';
import { replyWithError } from './errors';
import { publishOpenApi } from './openapi';
import { serveWebApp } from './web-app';

export interface AppOptions {
  /** The folder of the built web app. */
  webRoot?: string;
  /** Where log lines go. Without it nothing is logged. */
  log?: { write(line: string): void };
  workers?: Workers;
}

export async function buildApp(services: Services, { webRoot, log, workers }: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: log && { stream: log },
    // A URL can hold an invite code or a search for a name.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: 256 * 1024,
    frameworkErrors: replyWithError,
  });
  app.setErrorHandler(replyWithError);
  await app.register(compress, { threshold: 4096 });
  await app.register(multipart, { limits: { fileSize: limits.fileBytes, files: 1, fields: 10, fieldSize: 4096 } });
  await app.register(rateLimit, { global: false });
  await publishOpenApi(app);
  mountApi(app, services, workers);
  await serveWebApp(app, webRoot);
  return app;
}
