import { messagesApi, threadsApi, type MessageInput, type ThreadInput } from '@laeretid/domain';
import { useIsFocused } from 'expo-router';
import { listSource, send, usePagedList, useRead } from '../api';

const LIST_POLL_MS = 15_000;
const THREAD_POLL_MS = 5_000;

/** A screen that comes back into focus reads again at once, and one underneath another does not poll. */
const usePolling = (refetchInterval: number) => ({ enabled: useIsFocused(), refetchInterval, staleTime: 0 });

export const searchThreads = (participantId?: string) => listSource(threadsApi.list, { query: { participantId } });

export const useThreads = (participantId?: string) =>
  usePagedList(searchThreads(participantId), usePolling(LIST_POLL_MS));

export const useThread = (id: string) => useRead(threadsApi.get, { id }, usePolling(LIST_POLL_MS));

export const useMessages = (threadId: string) =>
  usePagedList(listSource(messagesApi.list, { query: { threadId, newestFirst: true } }), usePolling(THREAD_POLL_MS));

export const useRecipients = (q: string) => usePagedList(listSource(threadsApi.participants, { query: { q } }));

export const startThread = (body: ThreadInput) => send(threadsApi.create, { body }, { leaving: true });

export const sendMessage = (body: MessageInput) => send(messagesApi.send, { body });

export const markRead = (id: string, upToMessageId: string) =>
  send(threadsApi.markRead, { id, body: { upToMessageId } });
