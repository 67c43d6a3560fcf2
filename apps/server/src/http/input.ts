import { once } from 'node:events';
import { fields, parseOrRefuse, Refusal, refuse, type Endpoint } from '@laeretid/domain';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { NamedBytes } from '../core';

async function readUpload(request: FastifyRequest): Promise<NamedBytes> {
  try {
    const part = request.isMultipart() ? await request.file() : undefined;
    if (part?.fieldname !== 'file') refuse('file_missing');
    // `toBuffer` alone would refuse a large file only when all of it had arrived.
    const tooLarge = once(part.file, 'limit').then(() => refuse('file_too_large'));
    return { name: part.filename, bytes: await Promise.race([part.toBuffer(), tooLarge]) };
  } catch (error) {
    if (error instanceof Refusal || (error as FastifyError).statusCode === 413) throw error;
    return refuse('malformed_request', { cause: 'the multipart data is broken or cut off' });
  }
}

/** `?companyId=` is a filter that was left blank. Only in a read, since a bare `?dryRun` must not make a real import. */
const withoutBlanks = ({ method }: Endpoint, query: unknown) =>
  method === 'GET' ? Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== '')) : query;

/** Many clients write null for a field that they leave out. In a PUT null clears a field, so there it must be allowed. */
function withoutUnset({ method, body: schema }: Endpoint, body: unknown): unknown {
  if (method !== 'POST' || !(schema instanceof z.ZodObject) || body?.constructor !== Object) return body;
  const isUnset = (name: string) => Object.hasOwn(schema.shape, name) && !z.safeParse(schema.shape[name], null).success;
  return Object.fromEntries(Object.entries(body).filter(([name, value]) => value !== null || !isUnset(name)));
}

export async function readInput(endpoint: Endpoint, request: FastifyRequest) {
  const { id } = request.params as { id?: string };
  return {
    id: id === undefined ? undefined : (fields.id.safeParse(id).data ?? refuse('not_found')),
    query: endpoint.query && parseOrRefuse(endpoint.query, withoutBlanks(endpoint, request.query)),
    body: endpoint.body && parseOrRefuse(endpoint.body, withoutUnset(endpoint, request.body ?? {})),
    file: endpoint.upload && (await readUpload(request)),
  };
}
