import AsyncStorage from '@react-native-async-storage/async-storage';
import { hydrate, type DehydratedState, type InfiniteData, type Query } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { Platform } from 'react-native';
import { ApiFailure } from './apiFailure';
import { queryClient } from './cache';
import { firstPages } from './reading';
import { onErasure, useErasures, useSession } from './session';

const KEY = 'laeretid.cache';
const FORMAT = 1;

// Android reads at most 2 MB a key and holds 6 MB in all. A character takes up to three bytes, and the rest is the queue's.
const MAX_CHARACTERS = Platform.OS === 'android' ? 650_000 : 1_500_000;

type Stored = { format: number; personId: string; erasures?: string; queries: DehydratedState['queries'] };

const isWithdrawn = (error: unknown) => error instanceof ApiFailure && ['missing', 'forbidden'].includes(error.kind);

let erasureSeenAt = 0;

/** The answers in the stored copy. One that is fetched again unchanged stays the same object, and needs no write. */
let written = new WeakSet<object>();

// Attachments are keyed by a name rather than a path, and stay in memory.
const isStorable = ({ queryKey, state }: Query) =>
  String(queryKey[0]).startsWith('/') &&
  state.data !== undefined &&
  state.dataUpdatedAt >= erasureSeenAt &&
  !isWithdrawn(state.error);

/** The most recently fetched answers that fit. Of a long list only the first two pages are kept. */
function newestThatFit(): string[] {
  const queries = queryClient.getQueryCache().getAll().filter(isStorable);
  let room = MAX_CHARACTERS;
  const kept: string[] = [];
  written = new WeakSet();
  for (const { queryKey, queryHash, state } of queries.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)) {
    const data = queryKey.at(-1) === 'pages' ? firstPages(state.data as InfiniteData<unknown>, 2) : state.data;
    const settled = { ...state, data, status: 'success', fetchStatus: 'idle', error: null, fetchFailureReason: null };
    const text = JSON.stringify({ queryKey, queryHash, state: settled });
    if (text.length >= room) continue;
    room -= text.length + 1;
    kept.push(text);
    written.add(Object(state.data));
  }
  return kept;
}

const store = debounce(
  () => {
    const { token, person } = useSession.getState();
    if (!token || !person) return;
    const head = JSON.stringify({ format: FORMAT, personId: person.id, erasures: useErasures.getState().count });
    // On a full device the cache gives way, which leaves the room to the queue.
    AsyncStorage.setItem(KEY, `${head.slice(0, -1)},"queries":[${newestThatFit().join()}]}`).catch(dropStoredCache);
  },
  300,
  { maxWait: 2_000 },
);

export function dropStoredCache() {
  written = new WeakSet();
  return AsyncStorage.removeItem(KEY);
}

export async function restoreCache(personId: string) {
  const stored = JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') as Stored | null;
  if (stored?.format !== FORMAT || stored.personId !== personId || !useSession.getState().token) return;
  const { count = stored.erasures } = useErasures.getState();
  if (count !== stored.erasures) return dropStoredCache();
  useErasures.setState({ count });
  hydrate(queryClient, { queries: stored.queries, mutations: [] });
}

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated' || !['success', 'error'].includes(event.action.type)) return;
  const { query } = event;
  if (isWithdrawn(query.state.error) && query.state.data !== undefined) query.setState({ data: undefined });
  if (!written.has(Object(query.state.data))) store();
});

// Someone was erased, and any answer fetched before may hold their data.
onErasure(() => {
  erasureSeenAt = Date.now();
  void dropStoredCache();
  // What is on screen is fetched again rather than removed, which would close an open form.
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.invalidateQueries();
});
