import {
  attentionApi,
  contractPreviewsApi,
  contractsApi as api,
  deletionApi,
  evaluationsApi,
  historyApi,
  homeApi,
} from '@laeretid/domain';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { writeNote } from '../follow-up/support';
import { fillAndSubmit, openOffice, sheetsOf, startTestServer, type TestOffice, type TestServer } from '../support';

let server: TestServer;
let office: TestOffice;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  server.setClock('2026-11-20');
  office = await openOffice(server);
});

const historyOf = async ({ id }: { id: string }) =>
  (await office.admin.call(historyApi.list, { query: { contractId: id } })).items;

test('each status allows the actions in the table and no other', async () => {
  const company = await office.addCompany();
  const apprentice = await office.addApprentice();
  const body = { reason: 'Flyttet' };
  const paths = {
    draft: [],
    active: ['activate'],
    suspended: ['activate', 'suspend'],
    cancelled: ['cancel'],
    completed: ['activate', 'complete'],
  } as const;
  const outcomes: string[] = [];
  for (const [status, path] of Object.entries(paths)) {
    for (const action of ['activate', 'suspend', 'resume', 'cancel', 'complete'] as const) {
      const { id } = await office.addDraft(company, apprentice);
      for (const step of path) await office.admin.send(api[step], { id, body });
      if ((await office.admin.send(api[action], { id, body })).ok) {
        outcomes.push(`${status} ${action} ${(await office.admin.call(api.get, { id })).status}`);
      }
      await office.admin.send(api.cancel, { id, body });
    }
  }
  expect(outcomes).toEqual([
    'draft activate active',
    'draft cancel cancelled',
    'active suspend suspended',
    'active cancel cancelled',
    'active complete completed',
    'suspended resume active',
    'suspended cancel cancelled',
  ]);
});

test('bad input is refused at its field and changes nothing', async () => {
  const { contract } = await office.addApprenticeship();
  const { id, updatedAt } = contract;
  const other = await office.addCompany('Nordlys AS');
  const cases = [
    [api.update, { updatedAt, endDate: '2025-08-01' }, 'endDate'],
    [api.update, { updatedAt, trialEndDate: '2028-01-01' }, 'trialEndDate'],
    [api.update, { updatedAt, positionPct: 49 }, 'positionPct'],
    [api.update, { updatedAt, companyId: other.id }, 'companyId'],
    [api.update, { updatedAt, grantsClaimedUntil: '2026-06-30' }, 'grantsClaimedUntil'],
    [api.suspend, { date: '2026-11-21' }, 'date'],
    [api.complete, { date: '2025-07-31' }, 'date'],
    [api.cancel, { reason: ' ' }, 'reason'],
    [api.changeCompany, { reason: 'Bytte', companyId: contract.companyId }, 'companyId'],
    [api.changeCompany, { reason: 'Bytte', companyId: other.id, endDate: '2026-11-20' }, 'endDate'],
  ] as const;
  for (const [endpoint, body, field] of cases) {
    expect(Object.keys((await office.admin.refusal(endpoint, { id, body })).fields ?? {})).toEqual([field]);
  }
  expect(await office.admin.call(api.get, { id })).toEqual(contract);
  expect(await historyOf(contract)).toHaveLength(2);
});

test('a dated percentage is in the history, and survives the whole record being sent back', async () => {
  const { id, updatedAt } = (await office.addApprenticeship()).contract;
  const changed = await office.admin.call(api.update, {
    id,
    body: { updatedAt, positionPct: 80, positionPctFrom: '2026-03-15' },
  });
  expect((await office.admin.send(api.update, { id, body: { ...changed, status: 'completed' } })).status).toBe(200);
  expect(await office.admin.call(api.get, { id })).toEqual({ ...changed, updatedAt: expect.any(String) });
  expect((await historyOf(changed))[0].changes).toEqual([
    { field: 'positionPct', from: 100, to: 80 },
    { field: 'positionPctFrom', from: null, to: '2026-03-01' },
  ]);
});

test('racing activations and racing edits each have one winner', async () => {
  const [company, apprentice] = [await office.addCompany(), await office.addApprentice()];
  const drafts = [await office.addDraft(company, apprentice), await office.addDraft(company, apprentice)];
  const statuses = async (sent: Promise<Response>[]) => (await Promise.all(sent)).map(({ status }) => status).sort();
  expect(await statuses(drafts.map(({ id }) => office.admin.send(api.activate, { id })))).toEqual([200, 422]);
  const { id, updatedAt } = await office.admin.call(api.get, { id: drafts[0].id });
  const edits = [60, 70].map((positionPct) => office.admin.send(api.update, { id, body: { updatedAt, positionPct } }));
  expect(await statuses(edits)).toEqual([200, 409]);
});

test('a preview tells what the change would do and saves nothing', async () => {
  const { contract, contact } = await office.addApprenticeship();
  const { id, updatedAt } = contract;
  const [first] = await office.evaluationsOf(contract);
  await contact.call(evaluationsApi.saveDraft, { id: first.id, body: { updatedAt: first.updatedAt, summary: 'Bra' } });
  expect(
    await office.admin.call(contractPreviewsApi.update, { id, body: { updatedAt, endDate: '2027-06-30' } }),
  ).toMatchObject({
    evaluations: { made: [], removed: [{ dueDate: '2027-08-01' }] },
    grants: { removed: 2 },
  });
  const { evaluations } = await office.admin.call(contractPreviewsApi.complete, { id, body: {} });
  expect(evaluations.unfinished).toMatchObject([{ id: first.id }]);
  expect(await office.admin.call(api.get, { id })).toEqual(contract);
  expect(await office.evaluationsOf(contract)).toHaveLength(4);
});

test('after a change of company each company sees its own contract, and not the reason', async () => {
  const { contract, contact, apprentice } = await office.addApprenticeship();
  const company = await office.addCompany('Nordlys AS');
  const newContact = await office.addContact(company);
  const draft = await office.addDraft(company, apprentice);
  const body = { companyId: company.id, date: '2026-10-15', reason: 'Mistrivsel' };
  const next = await office.admin.call(api.changeCompany, { id: contract.id, body });
  expect(next).toMatchObject({ status: 'active', startDate: '2026-10-16', endDate: '2027-08-01' });
  expect((await contact.call(api.list)).items).toMatchObject([{ id: contract.id, cancelReason: null }]);
  expect((await newContact.call(api.list)).items).toMatchObject([{ id: next.id }]);
  expect((await apprentice.call(api.list)).items).toMatchObject([{ cancelReason: 'Mistrivsel' }, { id: next.id }]);
  expect(await contact.refusal(historyApi.list)).toMatchObject({ status: 403 });

  const stranger = (await openOffice(server)).admin;
  for (const endpoint of [api.get, api.discard, api.activate, contractPreviewsApi.activate]) {
    expect(await stranger.refusal(endpoint, { id: draft.id })).toMatchObject({ status: 404 });
  }
  expect(await office.admin.refusal(api.discard, { id: next.id })).toMatchObject({ code: 'cannot_discard' });
  await office.admin.call(api.discard, { id: draft.id });
  expect(await office.admin.refusal(api.get, { id: draft.id })).toMatchObject({ status: 404 });
});

test('the spreadsheet holds the contracts that match', async () => {
  await office.addApprenticeship();
  await office.addApprenticeship({}, { apprentice: 'Øystein Ås' });
  const cells = JSON.stringify(await sheetsOf(await office.admin.call(api.spreadsheet, { query: { q: 'øy' } })));
  expect(cells).toContain('Øystein Ås');
  expect(cells).not.toContain('Emma Solberg');
});

test('Needs attention finds each group, and pages through a long one', async () => {
  const { contract, contact } = await office.addApprenticeship({ trialEndDate: '2026-12-20', endDate: '2027-02-10' });
  await fillAndSubmit(contact, (await office.evaluationsOf(contract))[0]);
  const company = await office.addCompany('Nordlys AS');
  for (const name of ['A', 'B', 'C', 'D']) {
    await office.addContract(company, await office.addApprentice(name), { endDate: '2026-12-01' });
  }
  server.setClock('2026-12-05');
  await server.runDailyJob();
  expect((await office.admin.call(attentionApi.overview)).groups).toMatchObject([
    { group: 'overdueEvaluations', total: 2, items: [{ id: company.id, count: 8 }, { count: 1 }] },
    { group: 'endPassed', total: 4, items: { length: 3 } },
    { group: 'noContact', items: [{ id: company.id, count: 4 }] },
    { group: 'unacknowledged', items: [{ date: '2026-11-20' }] },
    { group: 'trialEnding', items: [{ id: contract.id }] },
    { group: 'tradeTest', items: [{ date: '2026-12-10' }] },
  ]);
  const query = { group: 'endPassed', limit: 3 } as const;
  const { nextCursor } = await office.admin.call(attentionApi.list, { query });
  const rest = await office.admin.call(attentionApi.list, { query: { ...query, cursor: nextCursor ?? '' } });
  expect(rest.items).toMatchObject([{ name: 'D' }]);
});

test('the trade test needs attention, also when late, until the registration is recorded', async () => {
  const { contract } = await office.addApprenticeship({ endDate: '2026-12-31' });
  const waiting = async () => (await office.admin.call(attentionApi.list, { query: { group: 'tradeTest' } })).items;
  expect(await waiting()).toMatchObject([{ id: contract.id, date: '2026-10-31' }]);
  const body = { tradeTestRegisteredOn: '2026-11-20', updatedAt: contract.updatedAt };
  await office.admin.call(api.update, { id: contract.id, body });
  expect(await waiting()).toEqual([]);
  const { items } = await office.admin.call(historyApi.list, { query: { contractId: contract.id } });
  expect(items[0].changes).toEqual([{ field: 'tradeTestRegisteredOn', from: null, to: '2026-11-20' }]);
});

test('an action on terms that have since changed is refused', async () => {
  const { id, updatedAt } = await office.addDraft(await office.addCompany(), await office.addApprentice());
  const changed = await office.admin.call(api.update, { id, body: { positionPct: 50, updatedAt } });
  expect(await office.admin.refusal(api.activate, { id, body: { updatedAt } })).toMatchObject({ status: 409 });
  await office.admin.call(api.activate, { id, body: { updatedAt: changed.updatedAt } });

  const body = { updatedAt, reason: 'Flytter', companyId: (await office.addCompany('Nordlys AS')).id };
  for (const action of [api.suspend, api.resume, api.cancel, api.complete, api.changeCompany]) {
    expect(await office.admin.refusal(action, { id, body })).toMatchObject({ status: 409 });
  }
  expect(await office.admin.call(api.get, { id })).toMatchObject({ status: 'active' });
});

test("a deleted apprentice's contract needs attention until it is ended", async () => {
  const { contract, apprentice } = await office.addApprenticeship();
  const { id } = await apprentice.call(deletionApi.create, { body: {} });
  await office.admin.call(deletionApi.approve, { id, body: {} });
  expect((await office.admin.call(attentionApi.overview)).groups).toMatchObject([
    { group: 'apprenticeDeleted', items: [{ id: contract.id, name: 'Deleted user' }] },
  ]);
  await office.admin.call(api.complete, { id: contract.id, body: {} });
  expect((await office.admin.call(attentionApi.overview)).groups).toEqual([]);
});

test('a draft with notes keeps its apprentice, so that the notes never reach another', async () => {
  const { admin } = office;
  const [emma, jonas] = [await office.addApprentice(), await office.addApprentice('Jonas Berg')];
  const { id, updatedAt } = await office.addDraft(await office.addCompany(), jonas);
  const draft = await admin.call(api.update, { id, body: { updatedAt, apprenticeId: emma.id } });
  await writeNote(admin, draft, { text: 'Emma har dysleksi.', visibleToApprentice: true });

  const edit = (apprentice: { id: string }) => ({
    id,
    body: { updatedAt: draft.updatedAt, apprenticeId: apprentice.id, positionPct: 80 },
  });
  expect((await admin.refusal(api.update, edit(jonas))).fieldProblems).toEqual({
    apprenticeId: { code: 'apprentice_fixed_by_notes' },
  });
  expect(await admin.call(api.update, edit(emma))).toMatchObject({ apprenticeId: emma.id, positionPct: 80 });
  expect((await admin.refusal(api.discard, { id })).code).toBe('draft_has_notes');
});

test('the grant terms are for administrators, in the record, the list and on Home', async () => {
  const terms = { scheme: 'Basis II', county: 'Vestland', grantsClaimedUntil: '2025-12-31' };
  const { contract, contact, apprentice } = await office.addApprenticeship(terms);
  expect(await office.admin.call(api.get, { id: contract.id })).toMatchObject(terms);

  const hidden = { id: contract.id, scheme: null, county: null, grantsClaimedUntil: null };
  for (const user of [contact, apprentice]) {
    expect(await user.call(api.get, { id: contract.id })).toMatchObject(hidden);
    expect((await user.call(api.list)).items).toMatchObject([hidden]);
    expect(await user.call(homeApi.get)).toMatchObject({ contracts: [hidden] });
  }
});
