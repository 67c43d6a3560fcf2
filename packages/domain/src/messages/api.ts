import { z } from 'zod';
import { defineEndpoints, fields, pageOf, pageQuery, roles } from '../api';
import { messageInput, messageSchema, openedThreadSchema, recipientSchema, threadInput, threadSchema } from './schemas';

export const threadsApi = defineEndpoints({
  participants: {
    method: 'GET',
    path: '/threads/participants',
    summary: 'The people whom the caller may write to, by name',
    roles,
    query: pageQuery.extend({ q: fields.search }),
    response: pageOf(recipientSchema),
  },
  list: {
    method: 'GET',
    path: '/threads',
    summary: 'Threads, the latest message first',
    roles,
    query: pageQuery.extend({ participantId: fields.id.optional() }),
    response: pageOf(threadSchema),
  },
  get: { method: 'GET', path: '/threads/:id', summary: 'One thread', roles, response: openedThreadSchema },
  create: {
    method: 'POST',
    path: '/threads',
    summary: 'Start a thread',
    roles,
    body: threadInput,
    response: openedThreadSchema,
  },
  markRead: {
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark its messages read: all, or those up to the one given',
    roles,
    body: z.object({ upToMessageId: fields.id.optional() }),
    response: openedThreadSchema,
  },
});

export const messagesApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/messages',
    summary: "A thread's messages, oldest first unless asked otherwise",
    roles,
    query: pageQuery.extend({ threadId: fields.id, newestFirst: fields.flag.optional() }),
    response: pageOf(messageSchema),
  },
  get: { method: 'GET', path: '/messages/:id', summary: 'One message', roles, response: messageSchema },
  send: {
    method: 'POST',
    path: '/messages',
    summary: 'Send a message',
    roles,
    body: messageInput,
    response: messageSchema,
  },
});
