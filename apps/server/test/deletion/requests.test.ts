import {
  accountsApi,
  contractsApi,
  deletionApi,
  erasuresHeader,
  followUpApi,
  noticesApi,
  peopleApi,
} from '@laeretid/domain';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { writeNote } from '../follow-up/support';
import { openOffice, password, startTestServer, type TestServer, type User } from '../support';
import { startMailSink, type MailSink } from '../support/mail';
import { dumpOf, erase, exportOf, foundOnDisk } from './support';

let server: TestServer;
let sink: MailSink;
beforeAll(async () => {
  sink = await startMailSink();
  server = await startTestServer({ env: sink.env, today: '2026-01-31' });
});
afterAll(() => server.close().then(() => sink.close()));

const ask = (user: User) => user.call(deletionApi.create, { body: {} });
const noticesOf = async (user: User) =>
  (await user.call(noticesApi.list)).items.map(({ kind }) => kind).filter((kind) => kind.startsWith('deletion'));

test('a request is due in a month, is reminded of, and can be withdrawn by its maker alone', async () => {
  const server = await startTestServer({ today: '2026-01-31' });
  onTestFinished(() => server.close());
  const office = await openOffice(server);
  const { admin } = office;
  const emma = await office.addApprentice();
  const request = await ask(emma);
  expect(request).toMatchObject({ personId: emma.id, status: 'pending', dueDate: '2026-02-28', decidedBy: null });
  expect(await emma.refusal(deletionApi.create)).toMatchObject({ status: 422, code: 'deletion_already_requested' });
  for (const day of ['2026-02-20', '2026-02-21', '2026-02-22', '2026-02-27']) {
    server.setClock(day);
    await server.runDailyJob();
  }
  expect(await noticesOf(admin)).toEqual(['deletion_due', 'deletion_due', 'deletion_requested']);

  expect(await admin.refusal(deletionApi.withdraw, request)).toMatchObject({ status: 403 });
  await emma.call(deletionApi.withdraw, { id: request.id });
  expect((await admin.call(deletionApi.list)).items).toEqual([]);
  expect(await noticesOf(admin)).toEqual([]);
  expect((await ask(emma)).status).toBe('pending');
});

test('a request is seen and decided only by those who may', async () => {
  const [office, another] = [await openOffice(server), await openOffice(server)];
  const { apprentice, contact } = await office.addApprenticeship();
  const { id } = await ask(apprentice);
  const body = { reason: 'Nei' };
  for (const endpoint of [deletionApi.preview, deletionApi.approve, deletionApi.decline]) {
    expect((await apprentice.refusal(endpoint, { id, body })).status).toBe(403);
    expect((await another.admin.refusal(endpoint, { id, body })).status).toBe(404);
  }
  for (const outsider of [contact, another.admin]) {
    expect((await outsider.call(deletionApi.list)).items).toEqual([]);
    expect((await outsider.refusal(deletionApi.get, { id })).status).toBe(404);
    expect((await outsider.refusal(deletionApi.withdraw, { id })).status).toBe(404);
  }
  expect((await apprentice.refusal(deletionApi.create, { body: { personId: contact.id } })).status).toBe(403);
  expect((await another.admin.refusal(deletionApi.create, { body: { personId: contact.id } })).status).toBe(404);
});

test('declining needs a reason and tells the requester', async () => {
  const office = await openOffice(server);
  const { admin } = office;
  const emma = await office.addApprentice();
  const { id } = await ask(emma);
  expect((await admin.refusal(deletionApi.decline, { id, body: { reason: ' ' } })).fields).toHaveProperty('reason');
  await admin.call(deletionApi.decline, { id, body: { reason: 'En klage pågår.' } });
  expect(await emma.call(deletionApi.get, { id })).toMatchObject({
    status: 'declined',
    reason: 'En klage pågår.',
    decidedBy: admin.id,
  });
  expect(await noticesOf(emma)).toEqual(['deletion_declined']);
  expect((await admin.refusal(deletionApi.approve, { id })).code).toBe('deletion_already_decided');
});

test('someone who has left is answered by e-mail, and their month runs from the letter', async () => {
  const office = await openOffice(server);
  const { admin } = office;
  const emma = await office.addApprentice();
  await admin.call(peopleApi.deactivate, { id: emma.id });
  const tomorrow = { personId: emma.id, receivedOn: '2026-02-01' };
  expect((await admin.refusal(deletionApi.create, { body: tomorrow })).fields).toHaveProperty('receivedOn');
  const request = await admin.call(deletionApi.create, { body: { personId: emma.id, receivedOn: '2026-01-12' } });
  expect(request).toMatchObject({ dueDate: '2026-02-12', enteredBy: admin.id });
  await admin.call(deletionApi.decline, { id: request.id, body: { reason: 'En klage pågår.' } });
  expect((await sink.mailTo(server, emma.email)).at(-1)?.text).toMatch(/En klage pågår[^]*Datatilsynet/);
});

test('approval ends access, keeps the contract running and silent, and sends a last e-mail', async () => {
  const office = await openOffice(server);
  const { admin } = office;
  const { apprentice, contact, contract } = await office.addApprenticeship();
  const { id } = await ask(apprentice);
  await sink.mailTo(server, apprentice.email);

  const before = await dumpOf(server);
  const { runningContract, ...preview } = await admin.call(deletionApi.preview, { id, body: {} });
  expect(await dumpOf(server)).toEqual(before);
  expect(runningContract).toEqual({ id: contract.id, companyName: 'Fjord Bygg AS' });
  expect(preview.kept).toEqual(
    expect.arrayContaining([
      { kind: 'grants', count: 25 },
      { kind: 'evaluation_dates', count: 4 },
    ]),
  );

  const approved = await admin.call(deletionApi.approve, { id, body: {} });
  expect(approved).toMatchObject({ status: 'approved', personName: 'Deleted user', decidedBy: admin.id });
  expect(approved.receipt).toEqual({ ...preview, contractEnded: false, lastMail: 'sent' });
  expect(await foundOnDisk(server, new RegExp(apprentice.email))).toEqual([]);
  expect((await sink.mailTo(server, apprentice.email)).at(-1)?.subject).toBe('Opplysningene dine er slettet');

  expect(await admin.call(peopleApi.get, { id: apprentice.id })).toMatchObject({
    name: 'Deleted user',
    status: 'deleted',
    email: null,
    phone: null,
    birthDate: null,
  });
  expect(await apprentice.refusal(accountsApi.me)).toMatchObject({ status: 401, code: 'access_ended' });
  expect((await server.nobody.refusal(accountsApi.login, { body: { email: apprentice.email, password } })).status).toBe(
    401,
  );
  expect((await contact.send(accountsApi.me)).headers.get(erasuresHeader)).toBe('1');
  expect(await admin.call(contractsApi.get, { id: contract.id })).toMatchObject({
    status: 'active',
    apprenticeDeleted: true,
  });
  const note = { contractId: contract.id, date: '2026-01-30', type: 'call', text: 'Hei' };
  expect((await contact.refusal(followUpApi.create, { body: note })).code).toBe('apprentice_deleted');
  expect((await admin.refusal(deletionApi.create, { body: { personId: apprentice.id } })).code).toBe('person_deleted');
});

test('the contract can be ended in the same step, and a refused ending erases nothing', async () => {
  const office = await openOffice(server);
  const { admin } = office;
  const { apprentice, contract } = await office.addApprenticeship();
  const { id } = await ask(apprentice);
  const refused = await admin.refusal(deletionApi.approve, {
    id,
    body: { endContract: { reason: 'Slutter', date: '2026-06-01' } },
  });
  expect(refused.code).toBe('date_in_future');
  expect((await apprentice.call(accountsApi.me)).name).toBe('Emma Solberg');

  await sink.mailTo(server, apprentice.email);
  sink.down = true;
  const { receipt } = await admin.call(deletionApi.approve, {
    id,
    body: { endContract: { reason: 'Slutter', date: '2026-01-15' } },
  });
  sink.down = false;
  expect(receipt).toMatchObject({ contractEnded: true, keepUntil: '2031-12-31', lastMail: 'failed' });
  expect(await admin.call(contractsApi.get, { id: contract.id })).toMatchObject({
    status: 'cancelled',
    lastDay: '2026-01-15',
    cancelReason: null,
  });
});

test('the last administrator cannot be erased, and one of two can erase themselves', async () => {
  const office = await openOffice(server);
  const { admin } = office;
  const { id } = await ask(admin);
  expect((await admin.refusal(deletionApi.approve, { id })).code).toBe('last_administrator');
  await office.addUser({ role: 'admin', name: 'Ola Vik' });
  expect(await admin.call(deletionApi.approve, { id, body: {} })).toMatchObject({ decidedByName: 'Deleted user' });
});

test('the erased address can be invited again, and inherits nothing', async () => {
  const office = await openOffice(server);
  const { apprentice } = await office.addApprenticeship();
  await erase(office.admin, apprentice);
  const again = await office.addApprentice('Emma Solberg', { email: apprentice.email });
  expect(again.id).not.toBe(apprentice.id);
  for (const list of [contractsApi.list, deletionApi.list, noticesApi.list])
    expect((await again.call(list)).items).toEqual([]);
  await server.runDailyJob();
  expect((await again.call(accountsApi.me)).name).toBe('Emma Solberg');
});

test("the office's export of an apprentice holds the notes on a contract that was never activated", async () => {
  const office = await openOffice(server);
  const emma = await office.addApprentice();
  await writeNote(office.admin, await office.addDraft(await office.addCompany(), emma), { text: 'Svakt intervju.' });

  expect((await exportOf(office.admin, emma)).pdf).toContain('Svakt intervju.');
  expect((await exportOf(emma, emma)).all).not.toContain('Svakt intervju.');
});
