import {
  fileIdOf,
  hasContent,
  pairsStrangers,
  participantsProblem,
  refuse,
  refuseField,
  type Message,
  type MessageInput,
  type OpenedThread,
  type ThreadInput,
} from '@laeretid/domain';
import { contractRuns } from '../contracts/conditions';
import { newId, type Writing } from '../core';
import { insertAll } from '../database';
import { attachFile } from '../files/attach';
import { notify } from '../notices/notify';
import { getMessage, getThread, mayWriteTo, participantsOf, reachablePeople } from './queries';

async function attachImage(context: Writing, url: string, messageId: string): Promise<string> {
  const file = await context
    .see('files')
    .select('contentType')
    .where('files.id', '=', fileIdOf(url))
    .executeTakeFirst();
  if (file && !file.contentType.startsWith('image/')) refuseField('imageUrl', 'image_only');
  return attachFile(context, url, { kind: 'message', id: messageId, field: 'imageUrl' });
}

export async function sendMessage(
  context: Writing,
  { id = newId(), threadId, body, imageUrl }: MessageInput,
): Promise<Message> {
  const { db, actor, now } = context;
  const taken = await db.selectFrom('messages').select('senderId').where('id', '=', id).executeTakeFirst();
  if (taken) return taken.senderId === actor.id ? getMessage(context, id) : refuse('not_found');

  const participants = await participantsOf(context, [threadId]);
  if (participants.length === 0) refuse('not_found');
  if (!(await mayWriteTo(context, participants))) refuse('thread_closed');

  const arrival = newId();
  const imageId = imageUrl ? await attachImage(context, imageUrl, id) : null;
  await db
    .insertInto('messages')
    .values({ id, threadId, senderId: actor.id, arrival, body, imageId, sentAt: now })
    .execute();
  await db
    .updateTable('threads')
    .set({ lastMessageAt: now, lastArrival: arrival })
    .where('id', '=', threadId)
    .execute();
  await db
    .updateTable('thread_participants')
    .set((eb) => ({ unreadCount: eb('unreadCount', '+', 1) }))
    .where('threadId', '=', threadId)
    .where('personId', '!=', actor.id)
    .execute();
  // An administrator who writes in a thread joins it.
  await db
    .insertInto('thread_participants')
    .values({ threadId, personId: actor.id, readUpTo: arrival, unreadCount: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  // One notice until the thread is read, however many messages come.
  const to = participants.filter(({ unreadCount }) => unreadCount === 0).map((person) => person.id);
  await notify(context, [{ kind: 'message_received', recordId: threadId, occasion: arrival, to }]);
  return getMessage(context, id);
}

export async function startThread(
  context: Writing,
  { id = newId(), subject, participantIds, ...firstMessage }: ThreadInput,
): Promise<OpenedThread> {
  const { db, actor, officeId, now } = context;
  const taken = await db.selectFrom('threads').select('starterId').where('id', '=', id).executeTakeFirst();
  if (taken) return taken.starterId === actor.id ? getThread(context, id) : refuse('not_found');

  const otherIds = [...new Set(participantIds)].filter((personId) => personId !== actor.id);
  if (otherIds.length === 0) refuseField('participantIds', 'no_recipient');
  const others = await reachablePeople(context).select(['role', 'orgId']).where('persons.id', 'in', otherIds).execute();
  const people = [actor, ...others];
  const problem = others.length < otherIds.length ? 'unknown_recipient' : participantsProblem(people);
  if (problem) refuseField('participantIds', problem);
  const running = await context
    .see('contracts')
    .select('contracts.companyId')
    .where('contracts.apprenticeId', 'in', [actor.id, ...otherIds])
    .where(contractRuns)
    .executeTakeFirst();
  if (pairsStrangers(people, running?.companyId)) refuseField('participantIds', 'not_at_company');

  const arrival = newId();
  await db
    .insertInto('threads')
    .values({ id, officeId, starterId: actor.id, subject, lastMessageAt: now, lastArrival: arrival })
    .execute();
  await insertAll(
    db,
    'thread_participants',
    [actor.id, ...otherIds].map((personId) => ({ threadId: id, personId, readUpTo: arrival, unreadCount: 0 })),
  );
  if (hasContent(firstMessage)) await sendMessage(context, { threadId: id, ...firstMessage });
  return getThread(context, id);
}
