import { addDays, contractsApi, deletionApi, followUpApi, peopleApi } from '@laeretid/domain';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { withApprenticeship } from '../offices/support';
import { openOffice, startTestServer, type TestServer, type User } from '../support';
import { noticesOf, writeNote } from './support';

const today = '2026-03-10';
let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ today })));
beforeEach(() => server.setClock(today));
afterAll(() => server.close());

const setUp = () => openOffice(server).then(withApprenticeship);

const stepFor = ({ id }: User, date = '2026-03-12') => ({ text: 'Sende timelister', date, responsibleId: id });
const openSteps = async (user: User) => (await user.call(followUpApi.nextSteps)).items.map(({ id }) => id);

test('the responsible person must be able to see the note', async () => {
  const { office, admin, contact, apprentice, contract } = await setUp();
  const neighbour = await office.addContact(await office.addCompany());
  for (const input of [
    { nextStep: stepFor(apprentice) },
    { nextStep: stepFor(contact), officeOnly: true },
    { nextStep: stepFor(neighbour) },
    { nextStep: stepFor((await openOffice(server)).admin) },
  ]) {
    await expect(writeNote(admin, contract, input)).rejects.toThrow('responsible_cannot_see_note');
  }
  await expect(writeNote(admin, contract, { nextStep: stepFor(admin, '2026-03-01') })).rejects.toThrow(
    'step_before_note',
  );

  const { id, updatedAt } = await writeNote(admin, contract, { nextStep: stepFor(contact) });
  const hiding = await admin.refusal(followUpApi.update, { id, body: { officeOnly: true, updatedAt } });
  expect(hiding.code).toBe('responsible_cannot_see_note');
  const offered = (await contact.call(followUpApi.people, { id: contract.id })).items;
  expect(offered.map((person) => person.id)).toEqual([apprentice.id, contact.id, admin.id]);
});

test('a step sends one notice when it is due, unless it is closed by then', async () => {
  const { admin, contact, contract } = await setUp();
  const due = await writeNote(admin, contract, { nextStep: stepFor(contact) });
  const done = await writeNote(admin, contract, { nextStep: stepFor(contact) });
  await contact.call(followUpApi.tickOff, { id: done.id, body: {} });
  await server.runDailyJob();
  expect(await noticesOf(contact, 'next_step_due')).toEqual([]);

  for (const day of ['2026-03-12', '2026-03-13']) {
    server.setClock(day);
    await server.runDailyJob();
    expect(await noticesOf(contact, 'next_step_due')).toMatchObject([{ recordId: due.id }]);
  }
});

test('the office hears of a due step whose responsible person has been deactivated', async () => {
  const { office, admin, company, contact, contract } = await setUp();
  const orphaned = await writeNote(admin, contract, { nextStep: stepFor(contact) });
  await writeNote(admin, contract, { nextStep: stepFor(await office.addContact(company)) });
  await admin.call(peopleApi.deactivate, { id: contact.id });

  for (const day of ['2026-03-12', '2026-03-13']) {
    server.setClock(day);
    await server.runDailyJob();
    expect(await noticesOf(admin, 'next_step_due')).toMatchObject([{ recordId: orphaned.id }]);
  }
});

test('ticking off can be undone, is no correction, and is not for bystanders', async () => {
  const { admin, contact, apprentice, contract } = await setUp();
  const { id, updatedAt } = await writeNote(admin, contract, { nextStep: stepFor(contact), visibleToApprentice: true });
  expect((await apprentice.refusal(followUpApi.tickOff, { id })).status).toBe(403);
  expect(await contact.call(followUpApi.tickOff, { id, body: {} })).toMatchObject({
    updatedAt,
    nextStep: { status: 'done' },
  });
  expect(await openSteps(contact)).toEqual([]);
  await contact.call(followUpApi.tickOff, { id, body: { done: false } });
  expect(await openSteps(contact)).toEqual([id]);

  await admin.call(contractsApi.complete, { id: contract.id, body: {} });
  expect(await openSteps(contact)).toEqual([]);
});

test("only the responsible person's next note closes a step, and withdrawing that note reopens it", async () => {
  const { admin, contact, apprentice, contract } = await setUp();
  const { id } = await writeNote(admin, contract, { nextStep: stepFor(contact) });
  await writeNote(admin, contract);
  await writeNote(apprentice, contract, { officeOnly: false });
  await writeNote(contact, contract, { date: '2026-01-15', text: 'An old visit, entered late' });
  expect(await openSteps(contact)).toEqual([id]);

  const next = await writeNote(contact, contract, { nextStep: stepFor(contact) });
  expect(await openSteps(contact)).toEqual([next.id]);
  await contact.call(followUpApi.withdraw, { id: next.id });
  expect(await openSteps(contact)).toEqual([id]);
});

test('a step added in a correction is not closed by the notes already written', async () => {
  const { admin, contract } = await setUp();
  const { id, updatedAt } = await writeNote(admin, contract);
  await writeNote(admin, contract);
  await admin.call(followUpApi.update, { id, body: { nextStep: stepFor(admin), updatedAt } });
  expect(await openSteps(admin)).toEqual([id]);
});

test('running contracts are listed by longest silence, flagged past the interval and grouped by company', async () => {
  const { office, admin, company, apprentice, contract: never } = await setUp();
  const recent = await office.addContract(company, await office.addApprentice('Nora Berg'), {
    responsibleId: admin.id,
  });
  const { contract: late } = await office.addApprenticeship({}, { company: 'Vest Rør AS' });
  const { contract: onTheDay } = await office.addApprenticeship();
  await office.addDraft(company, await office.addApprentice());
  await writeNote(apprentice, never, { text: 'Nobody has been here' });
  await writeNote(admin, never, { date: '2072-03-01' });
  await admin.call(followUpApi.withdraw, { id: (await writeNote(admin, never)).id });
  await writeNote(admin, late, { date: addDays(today, -91) });
  await writeNote(admin, onTheDay, { date: addDays(today, -90) });
  await writeNote(admin, recent, { nextStep: stepFor(admin) });

  const { items } = await admin.call(followUpApi.standings);
  expect(items).toMatchObject([
    { contractId: never.id, lastContact: null, silentDays: 221, flagged: true, nextStep: null },
    { contractId: late.id, silentDays: 91, flagged: true },
    { contractId: onTheDay.id, silentDays: 90, flagged: false },
    { contractId: recent.id, lastContact: '2026-03-02', nextStep: { text: 'Sende timelister', status: 'open' } },
  ]);

  const ids = async (query: object) =>
    (await admin.call(followUpApi.standings, { query })).items.map(({ contractId }) => contractId);
  expect(await ids({ flagged: true })).toEqual([never.id, late.id]);
  expect(await ids({ mine: true })).toEqual([recent.id]);
  expect(await ids({ q: 'RØR' })).toEqual([late.id]);
  expect(await ids({ byCompany: true })).toEqual([never.id, recent.id, late.id, onTheDay.id]);
  const { nextCursor } = await admin.call(followUpApi.standings, { query: { byCompany: true, limit: 1 } });
  expect(await ids({ byCompany: true, cursor: nextCursor })).toEqual([recent.id, late.id, onTheDay.id]);
});

test('the last contact follows a correction, the day of a note that was dated ahead, and an erasure', async () => {
  const { admin, contact, apprentice, contract } = await setUp();
  const lastContact = async (reader: User) => (await reader.call(followUpApi.standings)).items[0]?.lastContact;
  const { id, updatedAt } = await writeNote(contact, contract);
  await contact.call(followUpApi.update, { id, body: { date: '2026-02-20', updatedAt } });
  await writeNote(admin, contract, { date: '2026-03-11', officeOnly: true });
  expect(await lastContact(admin)).toBe('2026-02-20');

  server.setClock('2026-03-11');
  await server.runDailyJob();
  expect([await lastContact(admin), await lastContact(contact)]).toEqual(['2026-03-11', '2026-02-20']);

  await admin.call(deletionApi.approve, { id: (await apprentice.call(deletionApi.create, { body: {} })).id, body: {} });
  expect(await lastContact(admin)).toBeNull();
});
