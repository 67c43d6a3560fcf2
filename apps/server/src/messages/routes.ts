import { messagesApi, threadsApi } from '@laeretid/domain';
import { reads, writes, type Route } from '../core';
import { getMessage, getThread, listMessages, listRecipients, listThreads } from './queries';
import { sendMessage, startThread } from './sending';
import { markThreadRead } from './unread';

export const messageRoutes: Route[] = [
  reads(threadsApi.participants, (context, { query }) => listRecipients(context, query)),
  reads(threadsApi.list, (context, { query }) => listThreads(context, query)),
  reads(threadsApi.get, (context, { id }) => getThread(context, id)),
  writes(threadsApi.create, (context, { body }) => startThread(context, body)),
  writes(threadsApi.markRead, (context, { id, body }) => markThreadRead(context, id, body.upToMessageId)),
  reads(messagesApi.list, (context, { query }) => listMessages(context, query)),
  reads(messagesApi.get, (context, { id }) => getMessage(context, id)),
  writes(messagesApi.send, (context, { body }) => sendMessage(context, body)),
];
