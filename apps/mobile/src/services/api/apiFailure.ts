import { errorReply, type ErrorReply } from '@laeretid/domain';
import { isAxiosError } from 'axios';

export type FailureKind =
  'offline' | 'timeout' | 'server' | 'signedOut' | 'forbidden' | 'missing' | 'conflict' | 'refused';

const kindsByStatus: Record<number, FailureKind> = {
  401: 'signedOut',
  403: 'forbidden',
  404: 'missing',
  409: 'conflict',
};

/** Why a call failed. `reply` is there when the server gave its reason. */
export class ApiFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly reply?: ErrorReply,
  ) {
    super(reply?.message ?? kind);
  }

  /** Whether the same call may succeed later. */
  get isPassing() {
    return this.kind === 'offline' || this.kind === 'timeout' || this.kind === 'server';
  }
}

function readReply(data: unknown) {
  try {
    // A call for a file gets its error as bytes too.
    return errorReply.parse(data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data);
  } catch {
    return undefined;
  }
}

export function toFailure(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
  if (!error.response) return new ApiFailure(error.code === 'ERR_NETWORK' ? 'offline' : 'timeout');
  const { status, data } = error.response;
  const reply = readReply(data) ?? (status === 413 ? { code: 'request_too_large', message: error.message } : undefined);
  // An answer that is not the API's own comes from a proxy, and says nothing about the record.
  return new ApiFailure(status >= 500 || !reply ? 'server' : (kindsByStatus[status] ?? 'refused'), reply);
}
