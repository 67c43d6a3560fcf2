import { erasuresHeader, type Endpoint, type EndpointInput, type EndpointReply } from '@laeretid/domain';
import { create, type AxiosRequestConfig } from 'axios';
import { handOverFile, type Download } from '../device';
import { isOnline, recheckConnection } from './connection';
import { ApiFailure, toFailure } from './failure';
import { endSession, useErasures, useSession } from './session';

const client = create({ timeout: 20_000 });

export const SLOW_CALL_MS = 120_000;

/** The input may be left out when the endpoint needs none. */
export type CallArguments<E extends Endpoint, Options> =
  object extends EndpointInput<E>
    ? [input?: EndpointInput<E>, options?: Options]
    : [input: EndpointInput<E>, options?: Options];

export type AnyInput = { id?: string; query?: object; body?: unknown };

/** Every request passes through here. `url` is a path on the server, such as `/api/files/…`. */
export async function request<Data>(config: AxiosRequestConfig, { withToken = true } = {}) {
  const { server, token } = useSession.getState();
  if (!isOnline() && !config.baseURL) throw new ApiFailure('offline');
  try {
    const response = await client.request<Data>({
      baseURL: server ?? undefined,
      // The token must never follow a stored address to another host.
      allowAbsoluteUrls: false,
      ...config,
      headers: { ...config.headers, ...(withToken && token && { Authorization: `Bearer ${token}` }) },
    });
    const count = response.headers[erasuresHeader] as string | undefined;
    if (count !== undefined && token === useSession.getState().token) useErasures.setState({ count });
    return response;
  } catch (error) {
    const failure = toFailure(error);
    if (failure instanceof ApiFailure) {
      if (failure.isPassing) recheckConnection();
      if (failure.kind === 'signedOut' && withToken && token && token === useSession.getState().token) {
        endSession(failure.reply?.code === 'access_ended' ? 'revoked' : 'expired');
      }
    }
    throw failure;
  }
}

export function requestEndpoint<Data>(endpoint: Endpoint, input: unknown, options?: AxiosRequestConfig) {
  const { id = '', query, body } = (input ?? {}) as AnyInput;
  return request<Data>(
    {
      method: endpoint.method,
      url: `/api${endpoint.path.replace(':id', encodeURIComponent(id))}`,
      params: Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== '')),
      data: body ?? (endpoint.method === 'POST' ? {} : undefined),
      ...options,
    },
    { withToken: endpoint.roles !== 'anyone' },
  );
}

/** Calls an endpoint, and throws an `ApiFailure` if that fails. Options go to axios. */
export async function call<E extends Endpoint>(endpoint: E, ...[input, options]: CallArguments<E, AxiosRequestConfig>) {
  return (await requestEndpoint<EndpointReply<E>>(endpoint, input, options)).data;
}

function fileNameIn(disposition: string) {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  const name = encoded ? decodeURIComponent(encoded) : /filename="?([^";]+)/i.exec(disposition)?.[1];
  return (name ?? 'laeretid').replace(/[/\\]/g, '-');
}

export async function downloadFile(endpoint: Endpoint, input: unknown, signal?: AbortSignal): Promise<Download> {
  const { data, headers } = await requestEndpoint<ArrayBuffer>(endpoint, input, {
    responseType: 'arraybuffer',
    timeout: SLOW_CALL_MS,
    signal,
  });
  return {
    name: fileNameIn(String(headers['content-disposition'])),
    mimeType: String(headers['content-type']),
    bytes: data,
  };
}

/** Downloads a file reply on the web, and offers it in the share sheet on a phone. */
export async function saveFile<E extends Endpoint>(endpoint: E, ...[input]: CallArguments<E, never>) {
  await handOverFile(await downloadFile(endpoint, input));
}
