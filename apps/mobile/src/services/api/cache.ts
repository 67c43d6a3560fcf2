import type { Endpoint, EndpointReply } from '@laeretid/domain';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { forgetHandedFiles } from '../device';
import { requestEndpoint, type CallArguments } from './call';
import { ApiFailure, reportFailure } from './failure';
import { useErasures, useSession } from './session';

const isServerTrouble = (error: unknown) =>
  error instanceof ApiFailure && (error.kind === 'server' || error.kind === 'timeout');

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // Without data the page itself shows the error.
    onError: (error, query) => query.state.data !== undefined && isServerTrouble(error) && reportFailure(error),
  }),
  defaultOptions: {
    queries: {
      retry: (failures, error) =>
        failures < 1 && error instanceof ApiFailure && error.isPassing && error.kind !== 'timeout',
      retryDelay: 500,
      // What was fetched must stay readable offline, so the cache is bounded by size and not by age.
      gcTime: Infinity,
    },
  },
});

export const MAX_ANSWERS = 1_000;

queryClient.getQueryCache().subscribe(({ type, query: added }) => {
  if (type !== 'added') return;
  const cache = queryClient.getQueryCache();
  const all = cache.getAll();
  if (all.length <= MAX_ANSWERS) return;
  const [oldest] = all
    .filter((query) => query !== added && query.getObserversCount() === 0 && query.state.fetchStatus === 'idle')
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);
  if (oldest) cache.remove(oldest);
});

useSession.subscribe(({ token }, before) => {
  if (token === before.token) return;
  queryClient.clear();
  useErasures.setState({ count: undefined });
  forgetHandedFiles();
});

/** Fetches again whatever is on screen, and marks the rest as old. */
export const refreshScreen = () => queryClient.invalidateQueries();

type SendOptions = AxiosRequestConfig & {
  /** Resolve without waiting for the refresh, as when the record on screen was just deleted. */
  leaving?: boolean;
};

/** Makes a change, and resolves once the screen shows it. */
export async function send<E extends Endpoint>(endpoint: E, ...[input, options]: CallArguments<E, SendOptions>) {
  const { leaving, ...config }: SendOptions = options ?? {};
  const { data } = await requestEndpoint<EndpointReply<E>>(endpoint, input, config);
  const refreshed = refreshScreen();
  // The change is saved, so a refresh that stalls on a poor signal must not hold the button.
  if (!leaving) await Promise.race([refreshed, new Promise((resolve) => setTimeout(resolve, 3_000))]);
  return data;
}
