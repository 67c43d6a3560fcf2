import type { OpenedThread } from '@laeretid/domain';
import { notFound, type Reading, type Writing } from '../core';
import { countRows } from '../database';
import { getThread } from './queries';

export async function countUnreadMessages({ see }: Reading): Promise<number> {
  const { unread } = await see('own_participation')
    .select((eb) => eb.fn.sum<number | null>('unreadCount').as('unread'))
    .where('unreadCount', '>', 0)
    .executeTakeFirstOrThrow();
  return Number(unread);
}

/** Changes nothing for an administrator who reads a thread without having joined it. */
export async function markThreadRead(context: Writing, id: string, upToMessageId?: string): Promise<OpenedThread> {
  const { db, see, actor, now } = context;
  const messages = see('messages').where('messages.threadId', '=', id);
  const { arrival } = await (
    upToMessageId
      ? messages.select('arrival').where('messages.id', '=', upToMessageId)
      : see('threads').select('lastArrival as arrival').where('threads.id', '=', id)
  ).executeTakeFirstOrThrow(notFound);
  const unreadCount = await countRows(messages.where('arrival', '>', arrival).where('senderId', '!=', actor.id));
  await db
    .updateTable('thread_participants')
    .set({ readUpTo: arrival, unreadCount })
    .where('threadId', '=', id)
    .where('personId', '=', actor.id)
    .where('readUpTo', '<', arrival)
    .execute();
  if (unreadCount === 0) {
    await db
      .updateTable('notices')
      .set({ readAt: now })
      .where('recordId', '=', id)
      .where('kind', '=', 'message_received')
      .where('personId', '=', actor.id)
      .where('readAt', 'is', null)
      .execute();
  }
  return getThread(context, id);
}
