import { Refusal } from '@laeretid/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { describeRequest } from './logging';

const SECURITY_STATUSES = [401, 403, 429];

// The multipart parser's errors have neither code nor status.
const BROKEN_UPLOAD = /^(Multipart: |Premature close)|unexpected end of multipart data$/i;
// From the file system, SQLite and PostgreSQL. SQLite reports a quota or a size limit as a failed write.
const OUT_OF_SPACE = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100)$/;
// The database is all that a request reaches over the network. The pg client gives its own errors no code.
const NO_CONNECTION = /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|57P0[123]|53300|0800\d)$/;
const CONNECTION_LOST = /^(Connection terminated|Client has encountered a connection error|timeout exceeded when)/;

/** What may be logged of a fault. Its message is left out, because a database or a mail server quotes values in it. */
export function describeFault(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return { type: error.name, code: (error as NodeJS.ErrnoException).code, frames: frames?.map((line) => line.trim()) };
}

function asRefusal(error: FastifyError, { raw }: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return new Refusal('file_too_large');
  if (error.statusCode === 413) return new Refusal('request_too_large');
  if (error.statusCode === 404) return new Refusal('not_found');
  if (error.statusCode && error.statusCode < 500) return new Refusal('malformed_request', { cause: error.message });
  if ((raw.destroyed && !raw.complete) || BROKEN_UPLOAD.test(error.message))
    return new Refusal('malformed_request', { cause: 'The request was incomplete' });
  if (OUT_OF_SPACE.test(error.code)) return new Refusal('storage_full');
  if (NO_CONNECTION.test(error.code) || CONNECTION_LOST.test(error.message)) return new Refusal('database_unavailable');
  return new Refusal('server_fault');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error, request);
  const { code } = refusal.problem;
  if (refusal.status >= 500) {
    request.log.error({ ...describeRequest(request), code, fault: describeFault(error) }, 'A request failed');
  } else if (SECURITY_STATUSES.includes(refusal.status)) {
    request.log.warn({ ...describeRequest(request), code }, 'A request was refused');
  }
  void reply.code(refusal.status).type('application/json').send(JSON.stringify(refusal.toReply()));
}
