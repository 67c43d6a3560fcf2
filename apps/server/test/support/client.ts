import { deepStrictEqual } from 'node:assert';
import { errorReply, type Endpoint, type EndpointInput, type EndpointReply, type ErrorReply } from '@laeretid/domain';

export interface Upload {
  name: string;
  bytes: Uint8Array | string;
}

type Input<E extends Endpoint> = EndpointInput<E> & (E extends { upload: true } ? { file: Upload } : unknown);
type Args<E extends Endpoint> = object extends Input<E> ? [input?: Input<E>] : [input: Input<E>];
type Reply<E extends Endpoint> = E['response'] extends 'file' ? Buffer : EndpointReply<E>;

interface AnyInput {
  id?: string;
  query?: object;
  body?: unknown;
  file?: Upload;
}

/** Calls the API over HTTP, as one person or as nobody. */
export class Client {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** The bare response, for any input. */
  send(
    endpoint: Pick<Endpoint, 'method' | 'path'>,
    { id = '', query = {}, body, file }: AnyInput = {},
  ): Promise<Response> {
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
    const headers = new Headers(this.token ? { authorization: `Bearer ${this.token}` } : {});
    let payload: FormData | string | undefined;
    if (file) {
      payload = new FormData();
      payload.set('file', new Blob([file.bytes]), file.name);
    } else if (body !== undefined) {
      headers.set('content-type', 'application/json');
      payload = JSON.stringify(body);
    }
    return fetch(`${this.url}/api${endpoint.path.replace(':id', id)}?${search}`, {
      method: endpoint.method,
      headers,
      body: payload,
    });
  }

  /** Expects success, and a reply that holds the fields of its schema and no others. */
  async call<E extends Endpoint>(endpoint: E, ...[input]: Args<E>): Promise<Reply<E>> {
    const response = await this.send(endpoint, input as AnyInput);
    if (!response.ok)
      throw new Error(`${endpoint.method} ${endpoint.path}: ${response.status} ${await response.text()}`);
    if (endpoint.response === 'file') return Buffer.from(await response.arrayBuffer()) as Reply<E>;
    const reply = await response.json();
    deepStrictEqual(reply, endpoint.response.parse(reply));
    return reply as Reply<E>;
  }

  /** Expects a refusal. */
  async refusal(
    endpoint: Pick<Endpoint, 'method' | 'path'>,
    input?: AnyInput,
  ): Promise<ErrorReply & { status: number }> {
    const response = await this.send(endpoint, input);
    if (response.ok) throw new Error(`${endpoint.method} ${endpoint.path} was not refused`);
    return { status: response.status, ...errorReply.parse(await response.json()) };
  }
}
