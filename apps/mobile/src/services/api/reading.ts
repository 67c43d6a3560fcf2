import type { Endpoint, EndpointReply, Page } from '@laeretid/domain';
import {
  hashKey,
  infiniteQueryOptions,
  keepPreviousData,
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import { useIsPageShown } from '@/hooks/useKeptPage';
import { queryClient } from './cache';
import { requestEndpoint, type AnyInput, type CallArguments } from './call';

/** What `QueryGate` needs of a query. */
export type Loadable<Data> = { data: Data | undefined; error: Error | null; isPaused: boolean; refetch: () => unknown };

export type PagedList<Item> = Loadable<Item[]> & {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  /** Forgets all but the first page, so that no more than that is fetched again. */
  rewind: () => void;
};

type ReadOptions = {
  enabled?: boolean;
  refetchInterval?: number;
  staleTime?: number;
  /** Keep the last answer on screen while one for new input loads. */
  keepPrevious?: boolean;
};

export const readKey = (endpoint: Endpoint, input: unknown) => [endpoint.path, input ?? {}] as const;

const readQuery = <E extends Endpoint>(endpoint: E, input: unknown) =>
  queryOptions<EndpointReply<E>>({
    queryKey: readKey(endpoint, input),
    queryFn: async ({ signal }) => (await requestEndpoint<EndpointReply<E>>(endpoint, input, { signal })).data,
  });

/** Reads one endpoint, cached by its path and input. */
export function useRead<E extends Endpoint>(endpoint: E, ...[input, options]: CallArguments<E, ReadOptions>) {
  const { keepPrevious, ...rest }: ReadOptions = options ?? {};
  return useQuery<EndpointReply<E>>({
    ...readQuery(endpoint, input),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    subscribed: useIsPageShown(),
    ...rest,
  });
}

type ItemOf<E extends Endpoint> = EndpointReply<E> extends { items: (infer Item)[] } ? Item : never;

export type ListSource<Item> = {
  key: readonly unknown[];
  fetchPage: (cursor?: string, signal?: AbortSignal) => Promise<Page<Item>>;
};

/** Names a list endpoint with its filters, for `usePagedList` and `RecordBox`. */
export function listSource<E extends Endpoint>(
  endpoint: E,
  ...[input]: CallArguments<E, never>
): ListSource<ItemOf<E>> {
  const given = (input ?? {}) as AnyInput;
  return {
    key: [...readKey(endpoint, input), 'pages'],
    fetchPage: async (cursor, signal) =>
      (await requestEndpoint<Page<ItemOf<E>>>(endpoint, { ...given, query: { ...given.query, cursor } }, { signal }))
        .data,
  };
}

const listQuery = <Item>(source: ListSource<Item>) =>
  infiniteQueryOptions({
    queryKey: source.key,
    queryFn: ({ pageParam, signal }) => source.fetchPage(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });

export const firstPages = <Item>({ pages, pageParams }: InfiniteData<Item>, count: number) => ({
  pages: pages.slice(0, count),
  pageParams: pageParams.slice(0, count),
});

function rewind(queryHash: string) {
  const query = queryClient.getQueryCache().get<InfiniteData<unknown>>(queryHash);
  if (query?.state.data && query.state.data.pages.length > 1) query.setState({ data: firstPages(query.state.data, 1) });
}

const LONG_LIST = { pages: 2, staleTime: 5 * 60_000 };

export function usePagedList<Item>(
  source: ListSource<Item>,
  { keepPrevious = true, ...rest }: ReadOptions = {},
): PagedList<Item> {
  const { data, error, isPaused, isPlaceholderData, refetch, hasNextPage, isFetchingNextPage, fetchNextPage } =
    useInfiniteQuery({
      ...listQuery(source),
      placeholderData: keepPrevious ? keepPreviousData : undefined,
      subscribed: useIsPageShown(),
      // A list is fetched again page by page, so a long one waits for a change or for a while.
      staleTime: ({ state }) => ((state.data?.pages.length ?? 0) > LONG_LIST.pages ? LONG_LIST.staleTime : 0),
      ...rest,
    });
  // Offline, the rows of the previous filter would stay for good and pass for this one's.
  const pages = isPlaceholderData && isPaused ? undefined : data?.pages;
  const items = pages?.flatMap((page) => page.items);
  // A source is made anew at each render, and the list must not seem to change with it.
  const hash = hashKey(source.key);

  return {
    data: items,
    error,
    isPaused,
    refetch,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    rewind: () => rewind(hash),
  };
}

const AHEAD = { staleTime: 10 * 60_000 };

/** Fetches what `useRead` would, so that a page that was never opened can be read offline. */
export const readAhead = <E extends Endpoint>(endpoint: E, ...[input]: CallArguments<E, never>) =>
  queryClient.fetchQuery({ ...readQuery(endpoint, input), ...AHEAD });

/** The same for the first page of `usePagedList`. */
export async function listAhead<Item>(source: ListSource<Item>): Promise<Item[]> {
  const { pages } = await queryClient.fetchInfiniteQuery({ ...listQuery(source), ...AHEAD });
  return pages.flatMap((page) => page.items);
}
