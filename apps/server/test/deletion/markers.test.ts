import {
  contractsApi,
  fileIdOf,
  filesApi,
  followUpApi,
  grantPeriodsApi,
  messagesApi,
  roles,
  threadsApi,
} from '@laeretid/domain';
import { expect, onTestFinished, test } from 'vitest';
import { routes } from '../../src/routes';
import { fillAndSubmit, openOffice, startTestServer, textOfPdf, type TestServer, type User } from '../support';
import { own, plantMarkers, tracesOf } from './marked-office';
import { dumpOf, erase, exportOf, foundOnDisk, uploadPdf } from './support';

async function startMarkedOffice() {
  const server = await startTestServer({ today: '2026-03-10' });
  onTestFinished(() => server.close());
  const office = await openOffice(server);
  return { server, office, ...(await plantMarkers(office)) };
}

/** The reply of every GET route that needs no more than the given ids. */
async function everyReply(server: TestServer, user: User, query: object): Promise<string> {
  const dump = await dumpOf(server);
  const tableOf: Record<string, string> = { 'follow-up-notes': 'notes', 'grant-periods': 'grantPeriods' };
  const replies: string[] = [];
  for (const { endpoint } of routes.filter(
    ({ endpoint }) => endpoint.method === 'GET' && !endpoint.path.endsWith(':id/export'),
  )) {
    const resource = endpoint.path.split('/')[1] ?? '';
    const rows = dump
      .filter((row) => row.startsWith(`${tableOf[resource] ?? resource.replace('-', '_')} `))
      .slice(0, 12);
    const ids = endpoint.path.includes(':id') ? rows.map((row) => /"id":"(.*?)"/.exec(row)?.[1]) : [undefined];
    for (const id of ids) {
      const response = await user.send(endpoint, { id, query });
      const bytes = Buffer.from(await response.arrayBuffer());
      const isMadeHere = resource !== 'files' && response.headers.get('content-type') === 'application/pdf';
      expect(response.status, endpoint.path).toBeLessThan(500);
      replies.push(
        `${response.headers.get('content-disposition')} ${isMadeHere ? await textOfPdf(bytes) : bytes.toString()}`,
      );
    }
  }
  return replies.join('\n');
}

test.each(roles)(
  'an erased %s is in no reply, export, log line, row or byte, and others are untouched',
  async (role) => {
    const { server, office, people, contract, thread } = await startMarkedOffice();
    const { admin } = office;
    const bystanders = await office.addApprenticeship(
      {},
      { company: 'Annen AS', contact: 'Tor Lie', apprentice: 'Ida Berg' },
    );
    await fillAndSubmit(bystanders.contact, (await office.evaluationsOf(bystanders.contract))[0]!);
    await bystanders.contact.call(followUpApi.create, {
      body: {
        contractId: bystanders.contract.id,
        date: '2026-03-01',
        type: 'call',
        text: 'Emma og Geir',
        attachmentUrl: await uploadPdf(bystanders.contact, 'a', 'BYSTANDER'),
      },
    });
    await bystanders.apprentice.call(threadsApi.create, {
      body: { subject: 'Ferie', body: 'Hei', participantIds: [admin.id] },
    });
    const theirRows = async () =>
      (await dumpOf(server)).filter(
        (row) => Object.values(bystanders).some(({ id }) => row.includes(id)) && !row.includes(people[role].id),
      );
    const grants = async () =>
      (await admin.call(grantPeriodsApi.list, { query: { contractId: contract.id } })).items.map(
        ({ id, status, amountNok }) => [id, status, amountNok],
      );
    const before = { theirRows: await theirRows(), grants: await grants() };
    const traces = tracesOf(role);
    const query = { contractId: contract.id, threadId: thread.id };
    expect(await everyReply(server, admin, query)).toContain(own[role]);
    expect(await foundOnDisk(server, traces)).toContain(own[role]);

    await erase(admin, people[role]);

    expect(await foundOnDisk(server, traces)).toEqual([]);
    expect((await dumpOf(server)).filter((row) => row.match(traces))).toEqual([]);
    const others = roles.filter((other) => other !== role);
    for (const user of [admin, ...others.map((other) => people[other])])
      expect((await everyReply(server, user, query)).match(traces)).toBeNull();
    for (const person of Object.values(people)) expect((await exportOf(admin, person)).all.match(traces)).toBeNull();
    expect(server.log.join().match(traces)).toBeNull();

    expect({ theirRows: await theirRows(), grants: await grants() }).toEqual(before);
    expect(await foundOnDisk(server, /BYSTANDER|THE SCAN/)).toHaveLength(2);
    const messages = (await admin.call(messagesApi.list, { query: { threadId: thread.id } })).items;
    expect(messages.find(({ senderId }) => senderId === people[role].id)).toMatchObject({
      body: '',
      imageUrl: null,
      senderName: 'Deleted user',
    });
    for (const other of others) {
      const { body, imageUrl } = messages.find(({ senderId }) => senderId === people[other].id)!;
      expect(body).toMatch(new RegExp(`^${own[other]} says .*Deleted user`));
      expect(body.toLowerCase()).toContain(people[other].email);
      expect((await admin.call(filesApi.get, { id: fileIdOf(imageUrl!) })).length).toBeGreaterThan(0);
    }
    const notes = (await admin.call(followUpApi.list, { query: { contractId: contract.id } })).items;
    if (role === 'apprentice') expect(notes).toEqual([]);
    else
      expect(notes.find(({ authorId }) => authorId === people[role].id)).toMatchObject({
        authorName: 'Deleted user',
        text: expect.stringContaining(`note by ${role}`),
      });
  },
);

test("an erased apprentice's scan is for administrators only", async () => {
  const { office, people, contract } = await startMarkedOffice();
  const { receipt } = await erase(office.admin, people.apprentice);
  expect(receipt?.erased).toEqual(
    expect.arrayContaining([
      { kind: 'notes', count: 3 },
      { kind: 'note_files', count: 6 },
      { kind: 'messages', count: 1 },
      { kind: 'message_images', count: 1 },
      { kind: 'evaluation_text', count: 2 },
    ]),
  );
  const id = fileIdOf((await office.admin.call(contractsApi.get, { id: contract.id })).documentUrl!);
  expect((await office.admin.call(filesApi.get, { id })).toString()).toContain('THE SCAN');
  expect((await people.company_contact.refusal(filesApi.get, { id })).status).toBe(404);
});

test("an export holds one's own data, the office's adds the hidden notes, and neither holds others' messages", async () => {
  const { office, people } = await startMarkedOffice();
  const { apprentice, company_contact: contact } = people;
  const [mine, theOffices] = [await exportOf(apprentice, apprentice), await exportOf(office.admin, apprentice)];
  for (const text of [mine.pdf, mine.json, theOffices.pdf, theOffices.json]) {
    for (const part of [
      'Emma Qappname',
      'Merket AS',
      'first summary',
      'second summary',
      'own view',
      'note by apprentice',
      'QAPPRENTICE says',
    ])
      expect(text).toContain(part);
  }
  for (const { all } of [mine, theOffices]) expect(all).not.toMatch(/QCONTACT|QADMIN/);
  expect(mine.all).not.toContain('note by admin');
  for (const text of [theOffices.pdf, theOffices.json]) expect(text).toMatch(/note by admin/);
  expect([mine.files.length, theOffices.files.length]).toEqual([4, 9]);
  expect(mine.all).toContain('THE SCAN');

  const contacts = await exportOf(contact, contact);
  expect(contacts.json).toMatch(/note by company_contact[^]*QCONTACT says/);
  expect(contacts.all).not.toMatch(/note by admin|QAPPRENTICE says|THE SCAN|2007-03-19/);

  const path = { method: 'GET', path: '/persons/:id/export' } as const;
  expect((await contact.refusal(path, { id: office.admin.id })).status).toBe(403);
  expect((await (await openOffice(office.server)).admin.refusal(path, { id: apprentice.id })).status).toBe(404);
});
