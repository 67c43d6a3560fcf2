import { hasLostAccess, refuse, type Endpoint, type EndpointReply, type ParsedInput } from '@laeretid/domain';
import { scopeFor, type Actor } from '../access';
import type { Encoded } from '../database';
import { changeOffice, surroundings, type Reading, type Writing } from './context';
import type { Services } from './services';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

export interface FileReply extends NamedBytes {
  contentType: string;
}

export type Input<E extends Endpoint> = ParsedInput<E> & (E extends { upload: true } ? { file: NamedBytes } : unknown);

type Reply<E extends Endpoint> = Promise<
  E['response'] extends 'file' ? FileReply : EndpointReply<E> | Encoded<EndpointReply<E>>
>;

export interface Caller<E extends Endpoint = Endpoint> {
  actor: E['roles'] extends 'anyone' ? null : Actor;
  /** The network address that the request came from. */
  address: string;
}

export interface Route {
  endpoint: Endpoint;
  offThread: boolean;
  run(services: Services, caller: { actor: Actor | null; address: string }, input: unknown): Promise<unknown>;
}

/** For a route with work to do outside its transaction, such as hashing a password. Prefer `reads` and `writes`. */
export function handles<E extends Endpoint>(
  endpoint: E,
  handler: (services: Services, caller: Caller<E>, input: Input<E>) => Reply<E>,
): Route {
  return { endpoint, offThread: false, run: handler as Route['run'] };
}

export const readAs = (services: Services, actor: Actor): Reading => ({
  ...surroundings(services),
  actor,
  see: scopeFor(services.database.reader, actor),
});

export function writeAs<T>(services: Services, actor: Actor, work: (context: Writing) => Promise<T>): Promise<T> {
  return changeOffice(services, { officeId: actor.officeId, actorId: actor.id }, async (change) => {
    // The request may have waited for the very change that ended its sender's access.
    const person = await change.db
      .selectFrom('persons')
      .select(['status', 'deactivatedAt'])
      .where('id', '=', actor.id)
      .executeTakeFirst();
    if (!person || hasLostAccess(person)) refuse('access_ended');
    return work({ ...change, actor, see: scopeFor(change.db, actor) });
  });
}

class Rehearsed extends Error {
  constructor(readonly result: unknown) {
    super();
  }
}

/** Runs `work` for real and rolls it back, so that a preview cannot differ from the change. */
function rehearseAs<T>(services: Services, actor: Actor, work: (context: Writing) => Promise<T>): Promise<T> {
  return writeAs<T>(services, actor, async (context) => {
    throw new Rehearsed(await work(context));
  }).catch((error: unknown) => {
    if (error instanceof Rehearsed) return error.result as T;
    throw error;
  });
}

type Within<C> = (services: Services, actor: Actor, work: (context: C) => Promise<unknown>) => Promise<unknown>;

const routeWithin =
  <C>(within: Within<C>) =>
  <E extends Endpoint>(endpoint: E, handler: (context: C, input: Input<E>) => Reply<E>): Route => ({
    endpoint,
    offThread: false,
    run: (services, { actor }, input) =>
      within(services, actor ?? refuse('not_signed_in'), (context) => handler(context, input as Input<E>)),
  });

export const reads = routeWithin<Reading>((services, actor, work) => work(readAs(services, actor)));

/** The whole handler is one transaction. */
export const writes = routeWithin<Writing>(writeAs);

/** The whole handler is one transaction that is always rolled back. */
export const rehearses = routeWithin<Writing>(rehearseAs);

/** Moves a long route to a worker thread with its own connections, so that reads never wait for it. */
export const offThread = (route: Route): Route => ({ ...route, offThread: true });

/** For `executeTakeFirstOrThrow` on a `see` query: a record that is hidden answers as one that does not exist. */
export const notFound = (): never => refuse('not_found');
