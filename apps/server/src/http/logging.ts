import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

/** What may be logged of a request: its route's pattern and who made it, by id. A URL can hold a code or a name. */
export const describeRequest = (request: FastifyRequest) => ({
  route: `${request.method} ${request.routeOptions.url ?? '(no route)'}`,
  personId: request.actor?.id,
});

function logSuccess(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
  if (reply.statusCode < 400) {
    const { id } = request.params as { id?: string };
    request.log.info({ ...describeRequest(request), recordId: id }, 'A request was carried out');
  }
  done();
}

/** Logs each change, sign-in and export of a person's data. Other reads leave no line. */
export function logChanges(app: FastifyInstance): void {
  app.addHook('onRoute', (route) => {
    const { endpoint } = route.config ?? {};
    if (endpoint && (endpoint.method !== 'GET' || endpoint.path.endsWith('/export')))
      route.onResponse = [route.onResponse ?? [], logSuccess].flat();
  });
}
