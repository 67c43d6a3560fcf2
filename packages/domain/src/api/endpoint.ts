import type { z } from 'zod';
import type { Role } from './roles';

/** One route of the API. The same object routes and validates on the server, types the app's call and feeds OpenAPI. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Relative to `/api`, with at most one parameter, `:id`. */
  path: string;
  summary: string;
  /** Who may call it. `anyone` needs no token. */
  roles: readonly Role[] | 'anyone';
  query?: z.ZodType;
  body?: z.ZodType;
  /** Takes multipart data with a field named `file`. */
  upload?: true;
  response: z.ZodType | 'file';
}

type IdOf<E extends Endpoint> = E['path'] extends `${string}:id${string}` ? { id: string } : unknown;

/** What a caller sends. */
export type EndpointInput<E extends Endpoint> = IdOf<E> &
  (E extends { query: z.ZodType }
    ? object extends z.input<E['query']>
      ? { query?: z.input<E['query']> }
      : { query: z.input<E['query']> }
    : unknown) &
  (E extends { body: z.ZodType }
    ? object extends z.input<E['body']>
      ? { body?: z.input<E['body']> }
      : { body: z.input<E['body']> }
    : unknown);

export type EndpointBody<E extends Endpoint> = E extends { body: z.ZodType } ? z.input<E['body']> : never;

/** What a handler receives, once validated. */
export type ParsedInput<E extends Endpoint> = IdOf<E> &
  (E extends { query: z.ZodType } ? { query: z.output<E['query']> } : unknown) &
  (E extends { body: z.ZodType } ? { body: z.output<E['body']> } : unknown);

export type EndpointReply<E extends Endpoint> = E['response'] extends z.ZodType ? z.output<E['response']> : never;

/** Keeps the literal types of a feature's endpoints. */
export const defineEndpoints = <const T extends Record<string, Endpoint>>(endpoints: T): T => endpoints;

/** On every signed-in reply: how many erasures the office has made. A device drops its cache when the number changes. */
export const erasuresHeader = 'laeretid-erasures';
