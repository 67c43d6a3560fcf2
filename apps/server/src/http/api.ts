import { erasuresHeader, refuse, type Endpoint } from '@laeretid/domain';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Actor } from '../access';
import { actorOfToken } from '../accounts/sign-ins';
import type { FileReply, Services } from '../core';
import type { Workers } from '../core/workers';
import { Encoded } from '../database';
import { routes } from '../routes';
import { readInput } from './input';

declare module 'fastify' {
  interface FastifyRequest {
    actor: Actor | null;
  }
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

function sendFile(reply: FastifyReply, { name, contentType, bytes }: FileReply): FastifyReply {
  return reply
    .type(contentType)
    .header('content-disposition', contentDisposition(name))
    .send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
}

// As bytes, or Node would encode the text once to measure it and once more to send it.
function sendJson(reply: FastifyReply, result: unknown): FastifyReply {
  const json = result instanceof Encoded ? result.json : JSON.stringify(result);
  return reply.type('application/json; charset=utf-8').send(Buffer.from(json));
}

/** Gives each route the same steps: sign-in, role, rate limit, validation, handler. */
export function mountApi(app: FastifyInstance, services: Services, workers?: Workers): void {
  app.decorateRequest('actor', null);

  // An action with no input may come with a JSON content type and no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  const countRequest = app.createRateLimit({
    max: services.settings.rateLimit,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.actor?.id ?? '',
  });

  async function admit({ roles }: Endpoint, request: FastifyRequest, reply: FastifyReply): Promise<void> {
    reply.header('cache-control', 'no-store');
    if (roles === 'anyone') return;
    const actor = await actorOfToken(services, /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1]);
    request.actor = actor;
    reply.header(erasuresHeader, actor.erasureCount);
    const usage = await countRequest(request);
    if (!usage.isAllowed && usage.isExceeded) {
      reply.header('retry-after', usage.ttlInSeconds);
      refuse('too_many_requests');
    }
    if (!roles.includes(actor.role)) refuse('forbidden');
  }

  for (const route of routes) {
    const { endpoint } = route;
    app.route({
      method: endpoint.method,
      url: `/api${endpoint.path}`,
      config: { endpoint },
      onRequest: (request, reply) => admit(endpoint, request, reply),
      async handler(request, reply) {
        const input = await readInput(endpoint, request);
        const caller = { actor: request.actor, address: request.ip };
        const result = await (route.offThread && workers
          ? workers.run(route, caller, input)
          : route.run(services, caller, input));
        return endpoint.response === 'file' ? sendFile(reply, result as FileReply) : sendJson(reply, result);
      },
    });
  }
}
