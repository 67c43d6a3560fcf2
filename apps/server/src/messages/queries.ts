import {
  fileUrlOf,
  hasLostAccess,
  type Message,
  type messagesApi,
  type OpenedThread,
  type Page,
  type Recipient,
  type Thread,
  type threadsApi,
} from '@laeretid/domain';
import { personAsSeenBy } from '../access';
import { notFound, type Input, type Reading } from '../core';
import { containsText, countRows, fetchPage, groupBy, inBatches } from '../database';
import { personHasAccess } from '../people/conditions';
import { personColumns } from '../people/queries';
import type { MessageRow, ThreadRow } from './tables';

/** One may write to the people one can see, while they have access. */
export const reachablePeople = ({ see, actor }: Reading) =>
  see('persons').where('persons.id', '!=', actor.id).where(personHasAccess);

export function listRecipients(
  context: Reading,
  query: Input<typeof threadsApi.participants>['query'],
): Promise<Page<Recipient>> {
  let people = reachablePeople(context)
    .leftJoin('organisations as company', (join) =>
      join.onRef('company.id', '=', 'persons.orgId').on('company.kind', '=', 'company'),
    )
    .select([...personColumns, 'persons.sortKey', 'company.name as companyName']);
  if (query.q) people = people.where(containsText(['persons.searchKey', 'company.searchKey'], query.q));
  const by = { 'persons.sortKey': 'sortKey', 'persons.id': 'id' } as const;
  return fetchPage(people, { by }, query, ({ sortKey: _, ...person }) => personAsSeenBy(context.actor, person));
}

export const participantsOf = ({ see }: Reading, threadIds: readonly string[]) =>
  inBatches(threadIds, (ids) =>
    see('threads')
      .innerJoin('thread_participants', 'thread_participants.threadId', 'threads.id')
      .innerJoin('persons', 'persons.id', 'thread_participants.personId')
      .select(['threadId', 'readUpTo', 'unreadCount', 'persons.id', 'name', 'role', 'status', 'deactivatedAt'])
      .where('threads.id', 'in', ids)
      .orderBy('persons.sortKey')
      .execute(),
  );

type Participant = Awaited<ReturnType<typeof participantsOf>>[number];

/** True while someone else is left in the thread, and the caller may write to all who are. */
export async function mayWriteTo(context: Reading, participants: readonly Participant[]): Promise<boolean> {
  const others = participants.filter((person) => person.id !== context.actor.id && !hasLostAccess(person));
  if (others.length === 0) return false;
  const ids = others.map(({ id }) => id);
  return (await countRows(reachablePeople(context).where('persons.id', 'in', ids))) === ids.length;
}

const toThread = ({ actor }: Reading, row: ThreadRow, participants: readonly Participant[]): Thread => ({
  id: row.id,
  officeId: row.officeId,
  subject: row.subject,
  participantIds: participants.map(({ id }) => id),
  participants: participants.map(({ id, name, role }) => ({ id, name, role })),
  lastMessageAt: row.lastMessageAt,
  unreadCount: participants.find(({ id }) => id === actor.id)?.unreadCount ?? 0,
});

export async function getThread(context: Reading, id: string): Promise<OpenedThread> {
  const row = await context.see('threads').selectAll().where('threads.id', '=', id).executeTakeFirstOrThrow(notFound);
  const participants = await participantsOf(context, [id]);
  return { ...toThread(context, row, participants), canWrite: await mayWriteTo(context, participants) };
}

export async function listThreads(
  context: Reading,
  query: Input<typeof threadsApi.list>['query'],
): Promise<Page<Thread>> {
  const { participantId } = query;
  let threads = context.see('threads').selectAll();
  if (participantId) {
    threads = threads.where('threads.id', 'in', (eb) =>
      eb.selectFrom('thread_participants').select('threadId').where('personId', '=', participantId),
    );
  }
  const by = { 'threads.lastArrival': 'lastArrival' } as const;
  const { items, nextCursor } = await fetchPage(threads, { by, direction: 'desc' }, query, (row) => row);
  const participants = await participantsOf(
    context,
    items.map(({ id }) => id),
  );
  const byThread = groupBy(participants, ({ threadId }) => threadId);
  return { items: items.map((row) => toThread(context, row, byThread.get(row.id) ?? [])), nextCursor };
}

const toMessage = (row: MessageRow, participants: readonly Participant[]): Message => ({
  id: row.id,
  threadId: row.threadId,
  senderId: row.senderId,
  senderName: participants.find(({ id }) => id === row.senderId)?.name ?? '',
  body: row.body,
  imageUrl: row.imageId && fileUrlOf(row.imageId),
  sentAt: row.sentAt,
  readBy: participants.filter(({ id, readUpTo }) => id === row.senderId || readUpTo >= row.arrival).map(({ id }) => id),
});

export async function getMessage(context: Reading, id: string): Promise<Message> {
  const row = await context.see('messages').selectAll().where('messages.id', '=', id).executeTakeFirstOrThrow(notFound);
  return toMessage(row, await participantsOf(context, [row.threadId]));
}

export async function listMessages(
  context: Reading,
  query: Input<typeof messagesApi.list>['query'],
): Promise<Page<Message>> {
  const participants = await participantsOf(context, [query.threadId]);
  const messages = context.see('messages').selectAll().where('messages.threadId', '=', query.threadId);
  const order = { by: { 'messages.arrival': 'arrival' }, direction: query.newestFirst ? 'desc' : 'asc' } as const;
  return fetchPage(messages, order, query, (row) => toMessage(row, participants));
}
