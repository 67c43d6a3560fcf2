import { Refusal } from '@laeretid/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** What may be logged of a fault. Its message is left out, because a database or a mail server quotes values in it. */
export function describeFault(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.name, code: (error as NodeJS.ErrnoException).code, frames: frames?.map((line) => line.trim()) };
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return new Refusal('file_too_large');
  if (error.statusCode === 413) return new Refusal('request_too_large');
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode && error.statusCode < 500) return new Refusal('malformed_request', { cause: error.message });
  return new Refusal('server_fault');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (refusal.status >= 500) {
    request.log.error(
      { route: `${request.method} ${request.routeOptions.url}`, fault: describeFault(error) },
      'A request failed',
    );
  }
  void reply.code(refusal.status).type('application/json').send(JSON.stringify(refusal.toReply()));
}
