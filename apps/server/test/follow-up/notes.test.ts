import { randomUUID } from 'node:crypto';
import { contractsApi, followUpApi } from '@laeretid/domain';
import { expect, test } from 'vitest';
import { useOffices, withApprenticeship } from '../offices/support';
import { textOfPdf } from '../support';
import { noticesOf, textsFor, writeNote } from './support';

const open = useOffices('2026-03-10');

const setUp = () => open().then(withApprenticeship);

test('each role reads the notes that are shared with it', async () => {
  const { office, admin, contact, apprentice, contract } = await setUp();
  await writeNote(admin, contract, { text: 'usual' });
  await writeNote(admin, contract, { text: 'everyone', visibleToApprentice: true });
  await writeNote(admin, contract, { text: 'office', officeOnly: true });
  await writeNote(admin, contract, { text: 'not company', officeOnly: true, visibleToApprentice: true });
  await writeNote(contact, contract, { text: 'by company', officeOnly: true });
  await writeNote(apprentice, contract, { text: 'complaint', visibleToApprentice: false });
  await writeNote(apprentice, contract, { text: 'shared', officeOnly: false });

  expect(await textsFor(admin)).toHaveLength(7);
  expect(await textsFor(contact)).toEqual(['shared', 'by company', 'everyone', 'usual']);
  expect(await textsFor(apprentice)).toEqual(['shared', 'complaint', 'not company', 'everyone']);
  expect(await noticesOf(admin, 'apprentice_commented')).toHaveLength(2);

  const neighbours = await office.addApprenticeship();
  for (const stranger of [neighbours.contact, neighbours.apprentice, (await open()).admin]) {
    expect(await textsFor(stranger, { contractId: contract.id })).toEqual([]);
    await expect(writeNote(stranger, contract)).rejects.toThrow('404');
    expect((await stranger.refusal(followUpApi.pdf, { id: contract.id })).status).toBe(404);
  }
});

test('a retry makes no second note, whatever has happened since', async () => {
  const { admin, contact, contract } = await setUp();
  const id = randomUUID();
  const sendAgain = () => writeNote(contact, contract, { id, text: 'first' });
  const [note] = await Promise.all([sendAgain(), sendAgain()]);
  expect(note.id).toBe(id);

  await contact.call(followUpApi.update, { id, body: { text: 'second', updatedAt: note.updatedAt } });
  expect((await sendAgain()).text).toBe('second');
  await contact.call(followUpApi.withdraw, { id });
  await admin.call(contractsApi.complete, { id: contract.id, body: {} });
  expect(await sendAgain()).toMatchObject({ text: '', withdrawnAt: expect.any(String), readOnly: true });
  expect(await textsFor(admin)).toEqual(['']);
});

test("someone else's id gives away nothing and changes nothing", async () => {
  const { admin, contact, contract } = await setUp();
  const { id } = await writeNote(admin, contract, { text: 'secret', officeOnly: true });
  const body = { id, contractId: contract.id, date: '2026-03-02', type: 'call', text: 'mine' };
  expect(await contact.refusal(followUpApi.create, { body })).toEqual(
    await contact.refusal(followUpApi.get, { id: randomUUID() }),
  );
  expect(await textsFor(admin)).toEqual(['secret']);
});

test('only the author corrects or withdraws, and only the office reads what it said before', async () => {
  const { admin, contact, apprentice, contract } = await setUp();
  const note = await writeNote(contact, contract, { text: 'one', visibleToApprentice: true });
  const { id, updatedAt } = note;
  expect((await admin.refusal(followUpApi.update, { id, body: { text: 'x', updatedAt } })).status).toBe(403);
  expect((await admin.refusal(followUpApi.withdraw, { id })).status).toBe(403);

  const corrected = await contact.call(followUpApi.update, { id, body: { ...note, text: 'two' } });
  expect(corrected).toMatchObject({ text: 'two', visibleToApprentice: true, type: 'visit' });
  expect((await contact.refusal(followUpApi.update, { id, body: { text: 'x', updatedAt } })).status).toBe(409);

  const withdrawn = await contact.call(followUpApi.withdraw, { id });
  expect(await textsFor(apprentice)).toEqual([]);
  expect(await textsFor(admin, { q: 'two' })).toEqual([]);
  const revival = { text: 'x', updatedAt: withdrawn.updatedAt };
  expect((await contact.refusal(followUpApi.update, { id, body: revival })).code).toBe('note_withdrawn');
  expect((await admin.call(followUpApi.versions, { id })).items.map(({ text }) => text)).toEqual(['two', 'one']);
  expect((await contact.refusal(followUpApi.versions, { id })).status).toBe(403);
});

test('an ended contract keeps its log read-only', async () => {
  const { admin, contract } = await setUp();
  const { id, updatedAt } = await writeNote(admin, contract);
  await admin.call(contractsApi.cancel, { id: contract.id, body: { reason: 'Flyttet' } });
  await expect(writeNote(admin, contract)).rejects.toThrow('contract_read_only');
  expect((await admin.refusal(followUpApi.update, { id, body: { updatedAt } })).code).toBe('contract_read_only');
  expect((await admin.refusal(followUpApi.withdraw, { id })).code).toBe('contract_read_only');
  expect(await textsFor(admin)).toHaveLength(1);
});

test('an empty or overlong text is refused at its field', async () => {
  const { admin, contract } = await setUp();
  for (const text of [' \n', 'a'.repeat(10_001)]) {
    const body = { contractId: contract.id, date: '2026-03-02', type: 'call', text };
    expect((await admin.refusal(followUpApi.create, { body })).fields).toHaveProperty('text');
  }
});

test('notes are searched, filtered and paged, newest first', async () => {
  const { office, admin, contact, contract } = await setUp();
  const other = await office.addApprenticeship({ responsibleId: admin.id });
  await writeNote(admin, contract, { date: '2026-02-01', text: 'ØVDE på stillas, 100% sikret' });
  await writeNote(contact, contract, { date: '2026-01-01', type: 'call', text: 'Ringte om stillas' });
  await writeNote(admin, other.contract, { date: '2026-03-01', text: '1000 skruer' });

  const dates = async (query: object) => (await admin.call(followUpApi.list, { query })).items.map(({ date }) => date);
  expect(await dates({ q: 'Stillas  øvde' })).toEqual(['2026-02-01']);
  expect(await dates({ q: '100%' })).toEqual(['2026-02-01']);
  expect(await dates({ type: 'call' })).toEqual(['2026-01-01']);
  expect(await dates({ authorId: admin.id, contractId: contract.id })).toEqual(['2026-02-01']);
  expect(await dates({ from: '2026-01-02', to: '2026-02-01' })).toEqual(['2026-02-01']);
  expect(await dates({ mine: true })).toEqual(['2026-03-01']);
  const { nextCursor } = await admin.call(followUpApi.list, { query: { limit: 1 } });
  expect(await dates({ cursor: nextCursor })).toEqual(['2026-02-01', '2026-01-01']);
});

test('the PDF holds the log with its authors and next steps', async () => {
  const { admin, contact, contract } = await setUp();
  const nextStep = { text: 'Bestille verneutstyr', date: '2026-04-01', responsibleId: contact.id };
  await writeNote(admin, contract, { text: 'Besøk på byggeplassen', nextStep });
  const text = await textOfPdf(await contact.call(followUpApi.pdf, { id: contract.id }));
  for (const part of ['Emma Solberg', '02.03.2026', 'Kari Nordvik', 'Besøk på byggeplassen', 'Bestille verneutstyr']) {
    expect(text).toContain(part);
  }
});
