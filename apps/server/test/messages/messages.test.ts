import { randomUUID } from 'node:crypto';
import {
  contractsApi,
  fileIdOf,
  filesApi,
  homeApi,
  messagesApi,
  noticesApi,
  peopleApi,
  threadsApi,
  type MessageInput,
} from '@laeretid/domain';
import { expect, test } from 'vitest';
import { writeNote } from '../follow-up/support';
import { useOffices, withApprenticeship } from '../offices/support';
import { blankPicture, type User } from '../support';

const open = useOffices('2026-03-10');

const setUp = () => open().then(withApprenticeship);

const start = (starter: User, ...others: User[]) =>
  starter.call(threadsApi.create, { body: { subject: 'Ferie', participantIds: others.map(({ id }) => id) } });
const say = (sender: User, thread: { id: string }, input: Partial<MessageInput> = {}) =>
  sender.call(messagesApi.send, { body: { threadId: thread.id, body: 'Hei', ...input } });
const unread = async (user: User) => (await user.call(homeApi.get)).unreadMessages;
const png = () => blankPicture().png().toBuffer();
const offered = async (user: User) => (await user.call(threadsApi.participants)).items.map(({ id }) => id).sort();

test('one may start a thread with the people one can see, one apprentice and one company at most', async () => {
  const { office, admin, company, contact, apprentice } = await setUp();
  const other = await office.addApprenticeship();
  const leaver = await office.addContact(company);
  await admin.call(peopleApi.deactivate, { id: leaver.id });
  expect(await offered(apprentice)).toEqual([admin.id, contact.id].sort());
  expect(await offered(contact)).toEqual([admin.id, apprentice.id].sort());

  for (const stranger of [other.apprentice, other.contact, leaver, (await open()).admin]) {
    await expect(start(apprentice, contact, stranger)).rejects.toThrow('unknown_recipient');
  }
  await expect(start(admin, apprentice, other.apprentice)).rejects.toThrow('one_apprentice_only');
  await expect(start(admin, contact, other.contact)).rejects.toThrow('one_company_only');
  await expect(start(admin, apprentice, other.contact)).rejects.toThrow('not_at_company');
  expect((await start(admin, apprentice, contact)).participantIds).toHaveLength(3);
  await expect(start(admin, admin)).rejects.toThrow('no_recipient');
  expect((await start(apprentice, contact, contact, apprentice)).participantIds).toEqual([apprentice.id, contact.id]);
});

test('a thread is for its participants and the office, and an administrator who writes joins it', async () => {
  const { office, admin, company, contact, apprentice } = await setUp();
  const thread = await start(apprentice, contact);
  const { id } = await say(apprentice, thread);
  const query = { threadId: thread.id };
  for (const outsider of [await office.addContact(company), (await open()).admin]) {
    expect((await outsider.call(threadsApi.list)).items).toEqual([]);
    expect((await outsider.call(messagesApi.list, { query })).items).toEqual([]);
    expect((await outsider.refusal(messagesApi.get, { id })).status).toBe(404);
    expect((await outsider.refusal(threadsApi.markRead, { id: thread.id })).status).toBe(404);
    await expect(say(outsider, thread)).rejects.toThrow('404');
    await expect(say(outsider, thread, { id })).rejects.toThrow('404');
  }

  expect(await unread(admin)).toBe(0);
  await admin.call(threadsApi.markRead, { id: thread.id, body: {} });
  expect((await admin.call(messagesApi.list, { query })).items).toMatchObject([{ readBy: [apprentice.id] }]);
  await say(admin, thread);
  await say(contact, thread);
  expect((await apprentice.call(threadsApi.get, { id: thread.id })).participantIds).toContain(admin.id);
  expect(await unread(admin)).toBe(1);
});

test('every send checks again that the sender may write to the others', async () => {
  const { office, admin, company, contact, apprentice, contract } = await setUp();
  const leaver = await office.addContact(company);
  const [group, alone] = [await start(apprentice, contact, leaver), await start(apprentice, leaver)];
  await admin.call(peopleApi.deactivate, { id: leaver.id });
  const sent = await say(apprentice, group);
  await expect(say(apprentice, alone)).rejects.toThrow('thread_closed');

  await admin.call(contractsApi.complete, { id: contract.id, body: {} });
  for (const sender of [apprentice, contact]) await expect(say(sender, group)).rejects.toThrow('thread_closed');
  expect((await contact.call(threadsApi.get, { id: group.id })).canWrite).toBe(false);
  expect(await say(apprentice, group, { id: sent.id })).toEqual(sent);
});

test('a retry never sends twice', async () => {
  const { contact, apprentice } = await setUp();
  const body = { id: randomUUID(), subject: 'Ferie', participantIds: [contact.id], body: 'Første' };
  const [thread] = await Promise.all([1, 2].map(() => apprentice.call(threadsApi.create, { body })));
  const second = { id: randomUUID(), body: 'Andre' };
  await Promise.all([1, 2].map(() => say(apprentice, thread, second)));

  const { items } = await contact.call(messagesApi.list, { query: { threadId: thread.id } });
  expect(items.map((message) => message.body)).toEqual(['Første', 'Andre']);
  expect((await contact.call(threadsApi.list)).items).toMatchObject([{ unreadCount: 2 }]);
});

test('messages are unread until marked, with one notice that holds no text', async () => {
  const { contact, apprentice } = await setUp();
  const thread = await start(apprentice, contact);
  const first = await say(apprentice, thread, { body: 'Personlig' });
  await say(apprentice, thread);
  const notices = async () =>
    (await contact.call(noticesApi.list)).items.filter(({ recordId }) => recordId === thread.id);
  expect([await unread(contact), await unread(apprentice)]).toEqual([2, 0]);
  expect(await notices()).toMatchObject([{ kind: 'message_received', readAt: null }]);
  expect(JSON.stringify(await notices())).not.toMatch(/Personlig|Ferie/);

  const readUpTo = (upToMessageId?: string) =>
    contact.call(threadsApi.markRead, { id: thread.id, body: { upToMessageId } });
  expect((await readUpTo(first.id)).unreadCount).toBe(1);
  expect((await apprentice.call(messagesApi.get, { id: first.id })).readBy).toEqual([apprentice.id, contact.id]);
  await readUpTo();
  expect((await readUpTo(first.id)).unreadCount).toBe(0);
  await say(apprentice, thread);
  expect((await notices()).map(({ readAt }) => readAt === null)).toEqual([true, false]);
});

test('a message holds up to 4,000 characters and an image, which only the thread sees', async () => {
  const { office, company, contact, apprentice } = await setUp();
  const thread = await start(apprentice, contact);
  await say(apprentice, thread, { body: 'å'.repeat(4_000) });
  await expect(say(apprentice, thread, { body: 'å'.repeat(4_001) })).rejects.toThrow('too_long');
  await expect(say(apprentice, thread, { body: ' ' })).rejects.toThrow('empty_message');

  const pdf = await apprentice.call(filesApi.upload, { file: { name: 'a.pdf', bytes: '%PDF-1.4\n text' } });
  await expect(say(apprentice, thread, { imageUrl: pdf.url })).rejects.toThrow('415');
  const bytes = await png();
  const { url } = await apprentice.call(filesApi.upload, { file: { name: 'a.png', bytes } });
  expect((await say(apprentice, thread, { body: '', imageUrl: url })).imageUrl).toBe(url);
  const colleague = await office.addContact(company);
  expect((await contact.send(filesApi.get, { id: fileIdOf(url) })).status).toBe(200);
  expect((await colleague.send(filesApi.get, { id: fileIdOf(url) })).status).toBe(404);
});

test("a message that is given a note's id cannot take the note's file", async () => {
  const { admin, contact, apprentice, contract } = await setUp();
  const bytes = await png();
  const { url } = await admin.call(filesApi.upload, { file: { name: 'a.png', bytes } });
  const { id } = await writeNote(admin, contract, { attachmentUrl: url });
  await expect(say(contact, await start(contact, apprentice), { id, imageUrl: url })).rejects.toThrow('unknown_file');
  expect((await apprentice.send(filesApi.get, { id: fileIdOf(url) })).status).toBe(404);
});
