import { contractsApi, evaluationsApi, noticesApi } from '@laeretid/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { allRatings, fillAndSubmit, openOffice, startTestServer, type TestServer, type User } from '../support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** The first evaluation is due on 01.02.2026. */
async function apprenticeship() {
  server.setClock('2026-01-20');
  const office = await openOffice(server);
  const parties = await office.addApprenticeship();
  const [first, ...later] = await office.evaluationsOf(parties.contract);
  return { ...parties, office, admin: office.admin, first, later, id: first.id };
}

const noticesOf = async (user: User) => (await user.call(noticesApi.list)).items.map(({ kind }) => kind).reverse();

async function runJobTwiceOn(day: string) {
  server.setClock(day);
  await server.runDailyJob();
  await server.runDailyJob();
}

test('each step tells its people once, and the daily job makes no conflict', async () => {
  const { admin, contact, apprentice, first, id } = await apprenticeship();
  await runJobTwiceOn('2026-02-01');
  expect(await admin.call(evaluationsApi.get, { id })).toEqual(first);
  await runJobTwiceOn('2026-02-02');
  const draft = await contact.call(evaluationsApi.saveDraft, {
    id,
    body: { updatedAt: first.updatedAt, goals: 'Mål' },
  });
  expect(draft.status).toBe('overdue');
  await fillAndSubmit(contact, draft);
  await apprentice.call(evaluationsApi.acknowledge, { id, body: { comment: 'Enig.' } });
  expect(await admin.call(evaluationsApi.reopen, { id, body: {} })).toMatchObject({
    status: 'draft',
    goals: 'Mål',
    acknowledgedAt: null,
  });
  await runJobTwiceOn('2026-02-03');

  expect(await noticesOf(contact)).toEqual([
    'evaluation_due',
    'evaluation_overdue',
    'evaluation_acknowledged',
    'evaluation_reopened',
  ]);
  expect(await noticesOf(admin)).toEqual(['evaluation_overdue', 'evaluation_submitted', 'evaluation_acknowledged']);
  expect((await admin.call(evaluationsApi.ofContract, { id: first.contractId })).versions).toMatchObject([
    { apprenticeComment: 'Enig.', submittedByName: 'Geir Haugen' },
  ]);
});

test('someone on leave is not late, and a moved date clears overdue', async () => {
  const { admin, contract, id } = await apprenticeship();
  await admin.call(contractsApi.suspend, { id: contract.id, body: {} });
  await runJobTwiceOn('2026-02-02');
  expect((await admin.call(evaluationsApi.get, { id })).status).toBe('scheduled');
  await admin.call(contractsApi.resume, { id: contract.id, body: {} });
  await runJobTwiceOn('2026-02-03');
  expect((await admin.call(evaluationsApi.get, { id })).status).toBe('overdue');
  expect(await admin.refusal(evaluationsApi.move, { id, body: { dueDate: '2027-08-02' } })).toMatchObject({
    fields: { dueDate: 'The contract ends on 01.08.2027.' },
  });
  expect(await admin.call(evaluationsApi.move, { id, body: { dueDate: '2026-02-03' } })).toMatchObject({
    status: 'scheduled',
    periodNo: 1,
  });
});

test('two saves from one version give one winner, and a refused submit names each missing area', async () => {
  const { admin, contact, first, id } = await apprenticeship();
  const ratings = { ...allRatings, safety: null, progress: null };
  const replies = await Promise.all(
    [admin, contact].map((user) =>
      user.send(evaluationsApi.saveDraft, { id, body: { ...first, status: 'submitted', ratings, summary: user.id } }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const { updatedAt, status } = await contact.call(evaluationsApi.get, { id });
  expect(status).toBe('draft');
  const { fields } = await contact.refusal(evaluationsApi.submit, { id, body: { updatedAt } });
  expect(Object.keys(fields ?? {})).toEqual(['ratings.safety', 'ratings.progress']);
  expect(await admin.refusal(evaluationsApi.submit, { id, body: { updatedAt } })).toMatchObject({ status: 403 });
  expect(
    await contact.refusal(evaluationsApi.saveDraft, { id, body: { updatedAt, summary: 'x'.repeat(2_001) } }),
  ).toMatchObject({ code: 'too_long' });
});

test('an ended contract keeps what was written, read-only, and can still be acknowledged', async () => {
  const { office, admin, contact, apprentice, contract, first, later, id } = await apprenticeship();
  await fillAndSubmit(contact, first);
  const draft = await contact.call(evaluationsApi.saveDraft, {
    id: later[1].id,
    body: { updatedAt: later[1].updatedAt, summary: 'Utkast' },
  });
  await apprentice.call(evaluationsApi.saveSelfAssessment, {
    id: contract.id,
    body: { comments: { skills: 'Mitt syn' } },
  });
  await admin.call(contractsApi.complete, { id: contract.id, body: {} });

  expect((await office.evaluationsOf(contract)).map(({ status }) => status)).toEqual(['submitted', 'draft']);
  expect(await contact.refusal(evaluationsApi.saveDraft, { id: draft.id, body: draft })).toMatchObject({
    code: 'contract_read_only',
  });
  expect(await admin.refusal(evaluationsApi.reopen, { id })).toMatchObject({ code: 'contract_read_only' });
  expect((await apprentice.call(evaluationsApi.acknowledge, { id, body: {} })).status).toBe('acknowledged');
  expect(await apprentice.call(evaluationsApi.ofContract, { id: contract.id })).toMatchObject({
    upcomingDueDate: null,
    selfAssessments: [{ comments: { skills: 'Mitt syn' } }],
  });
});

test('another company and another office see nothing', async () => {
  const { office, contact, apprentice, contract, first, id } = await apprenticeship();
  await fillAndSubmit(contact, first);
  for (const stranger of [
    await office.addContact(await office.addCompany('Annen AS')),
    (await openOffice(server)).admin,
  ]) {
    expect((await stranger.call(evaluationsApi.list)).items).toEqual([]);
    expect(await stranger.refusal(evaluationsApi.pdf, { id })).toMatchObject({ status: 404 });
    expect(await stranger.refusal(evaluationsApi.ofContract, { id: contract.id })).toMatchObject({ status: 404 });
    expect(await stranger.refusal(evaluationsApi.apprenticePdf, { id: apprentice.id })).toMatchObject({
      code: 'no_submitted_evaluations',
    });
  }
});
