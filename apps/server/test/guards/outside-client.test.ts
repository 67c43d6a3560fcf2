// The public interface as someone else's client meets it: plain requests, with nothing imported from the domain.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { newEmail, newOrgNumber, openOffice, password, startTestServer, type TestServer } from '../support';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ today: '2026-12-10' });
});
afterAll(() => server.close());

function clientWith(token = '') {
  async function send(route: string, body?: object) {
    const [method, path] = route.split(' ');
    const isJson = method !== 'GET' && !(body instanceof FormData);
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: { authorization: `Bearer ${token}`, ...(isJson && { 'content-type': 'application/json' }) },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    return { status: response.status, reply: await response.json() };
  }
  return {
    async ok(route: string, body?: object) {
      const { status, reply } = await send(route, body);
      expect(status, `${route}: ${JSON.stringify(reply)}`).toBe(200);
      return reply;
    },
    async no(route: string, body?: object) {
      const { status, reply } = await send(route, body);
      expect(reply, route).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      return { ...reply, status };
    },
  };
}

function formWith(name: string, content: string | Uint8Array): FormData {
  const form = new FormData();
  form.set('file', new Blob([content]), name);
  return form;
}

const ratings = { skills: 3, safety: 4, cooperation: 2, attendance: 1, progress: 3 };

async function setUp() {
  const admin = clientWith((await openOffice(server)).admin.token);
  const details = { name: 'Fjord AS', orgNumber: newOrgNumber(), contactName: 'Geir', contactEmail: newEmail() };
  const company = await admin.ok('POST /organisations', details);
  const join = async (role: string, name: string, rest = {}) => {
    const { invite } = await admin.ok('POST /persons', { role, name, email: newEmail(), ...rest });
    expect(invite.url.endsWith(`/invite/${invite.code}`)).toBe(true);
    const { token, person } = await clientWith().ok('POST /auth/invite/accept', { code: invite.code, password, name });
    return { ...clientWith(token), ...person };
  };
  const contact = await join('company_contact', 'Geir', { orgId: company.id });
  const apprentice = await join('apprentice', 'Emma', { phone: '+47 912 34 567', birthDate: '2007-04-12' });
  const dates = { startDate: '2025-08-01', endDate: '2027-08-01', trialEndDate: '2026-02-01' };
  const terms = { companyId: company.id, apprenticeId: apprentice.id, trade: 'Kokk', positionPct: 80, ...dates };
  const rate = await admin.ok('POST /grant-rates', { validFrom: '2025-01-01', monthlyAmountNok: '10000.00' });
  const contract = await admin.ok(`POST /contracts/${(await admin.ok('POST /contracts', terms)).id}/activate`, {});
  const listOf = async (resource: string) => (await admin.ok(`GET /${resource}?contractId=${contract.id}`)).items;
  return { admin, company, contact, apprentice, terms, rate, contract, listOf };
}

test('a whole record can be sent back, fields that are not the client’s are ignored, and a stale one gets 409', async () => {
  const { admin, company, apprentice, rate, contract, listOf } = await setUp();
  const note = { contractId: contract.id, date: '2026-12-01', type: 'visit', text: 'Besøk' };
  const edits = [
    ['organisations', company, { name: 'Nytt navn' }],
    ['persons', apprentice, { phone: null }],
    ['contracts', contract, { trade: 'Baker' }],
    ['grant-rates', rate, { monthlyAmountNok: '9000.50' }],
    ['follow-up-notes', await admin.ok('POST /follow-up-notes', note), { text: 'Rettet' }],
    ['evaluations', (await listOf('evaluations'))[0], { summary: 'Bra' }],
  ] as const;
  const other = '00000000-0000-4000-8000-000000000000';
  const notMine = { id: other, status: 'completed', role: 'admin', officeId: other, orgId: other, authorId: other };
  for (const [resource, { id }, change] of edits) {
    const before = await admin.ok(`GET /${resource}/${id}`);
    const after = await admin.ok(`PUT /${resource}/${id}`, { ...before, ...notMine, ...change });
    const byRule = resource === 'evaluations' ? { status: 'draft', savedAt: expect.any(String) } : {};
    expect(after).toEqual({ ...before, ...change, ...byRule, updatedAt: expect.any(String) });
    expect(after.updatedAt > before.updatedAt).toBe(true);
    expect(await admin.no(`PUT /${resource}/${id}`, before)).toMatchObject({
      status: 409,
      message: 'Changed by someone else — reload',
    });
    expect(await admin.no(`PUT /${resource}/${id}`, change)).toMatchObject({
      status: 422,
      fields: { updatedAt: 'Fill in this field.' },
    });
    await admin.ok(`PUT /${resource}/${id}`, { updatedAt: after.updatedAt });
  }
});

test('every list pages without gaps, a blank filter is no filter, and each row can be fetched by its id', async () => {
  const { admin, apprentice, contract } = await setUp();
  const thread = await admin.ok('POST /threads', { subject: 'Hei', participantIds: [apprentice.id] });
  for (const text of ['En', 'To', 'Tre']) {
    await admin.ok('POST /messages', { threadId: thread.id, body: text });
    await admin.ok('POST /follow-up-notes', { contractId: contract.id, date: '2026-12-01', type: 'other', text });
  }
  await apprentice.ok('POST /deletion-requests', {});
  const lists = [
    'organisations?q=',
    'persons?role=&companyId=&status=&q=',
    'contracts?companyId=&apprenticeId=&status=',
    'evaluations?contractId=&status=',
    'follow-up-notes?contractId=&q=',
    'grant-rates?cursor=',
    'grant-periods?contractId=&status=',
    'threads?cursor=',
    `messages?threadId=${thread.id}`,
    'deletion-requests?cursor=',
  ];
  for (const list of lists) {
    const { items, nextCursor } = await admin.ok(`GET /${list}&limit=500`);
    expect(nextCursor).toBeNull();
    const paged = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const page = await admin.ok(`GET /${list.replace('cursor=', '')}&limit=2&cursor=${cursor}`);
      paged.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(paged).toEqual(items);
    expect((await admin.ok(`GET /${list.split('?')[0]}/${items[0].id}`)).id).toBe(items[0].id);
    expect((await admin.no(`GET /${list.split('?')[0]}/no-such-id`)).status).toBe(404);
    expect((await admin.no(`GET /${list}&limit=501`)).status).toBe(422);
  }
});

test('an optional field may be sent as null', async () => {
  const { admin, contact, apprentice, terms, contract } = await setUp();
  const nulls = (...names: string[]) => Object.fromEntries(names.map((name) => [name, null]));
  const note = { contractId: contract.id, date: '2026-12-01', type: 'call', text: 'Ringte' };
  expect(
    await admin.ok('POST /contracts', { ...terms, ...nulls('priorCreditMonths', 'documentUrl', 'scheme') }),
  ).toMatchObject({ priorCreditMonths: 0, scheme: 'Basis I' });
  await admin.ok('POST /grant-rates', { validFrom: '2026-01-01', monthlyAmountNok: '1.00', scheme: null });
  await admin.ok('POST /persons', { role: 'admin', name: 'Siv', email: newEmail(), ...nulls('phone', 'orgId') });
  const unset = nulls('id', 'visibleToApprentice', 'officeOnly', 'attachmentUrl');
  expect(await contact.ok('POST /follow-up-notes', { ...note, ...unset })).toMatchObject({
    visibleToApprentice: false,
    officeOnly: false,
  });
  expect((await apprentice.ok('POST /follow-up-notes', { ...note, ...unset })).officeOnly).toBe(true);
  expect((await admin.no('POST /follow-up-notes', { ...note, text: null })).fields).toEqual({
    text: 'Fill in this field.',
  });
});

test('refusals have the stated status and words', async () => {
  const { admin, company, contact, apprentice, terms, contract, listOf } = await setUp();
  expect(await clientWith().no('POST /auth/login', { email: contact.email, password: 'wrong' })).toMatchObject({
    status: 401,
    message: 'Wrong e-mail or password.',
  });
  expect(await admin.no('POST /organisations', { name: 'A', orgNumber: '123456789' })).toMatchObject({
    status: 422,
    message: 'Invalid organisation number.',
    fields: { orgNumber: 'Invalid organisation number.' },
  });
  const second = await admin.ok('POST /contracts', terms);
  expect(await admin.no(`POST /contracts/${second.id}/activate`, {})).toMatchObject({
    status: 422,
    message: 'Apprentice already has an active contract.',
  });
  const [{ id, updatedAt }] = await listOf('evaluations');
  const draft = await contact.ok(`PUT /evaluations/${id}`, { updatedAt, ratings: { ...ratings, safety: undefined } });
  const incomplete = await contact.no(`POST /evaluations/${id}/submit`, { updatedAt: draft.updatedAt });
  expect(Object.keys(incomplete.fields)).toEqual(['ratings.safety']);

  const statuses = [
    [401, await clientWith('made-up').no('GET /me')],
    [403, await contact.no('GET /grant-periods')],
    [403, await admin.no(`POST /evaluations/${id}/submit`, { updatedAt })],
    [404, await apprentice.no(`GET /evaluations/${id}`)],
    [404, await admin.no('GET /no-such-route')],
    [413, await contact.no('POST /files', formWith('a.pdf', '%PDF-1.4'.padEnd(10 * 2 ** 20 + 1)))],
    [415, await contact.no('POST /files', formWith('a.pdf', '<html></html>'))],
    [422, await admin.no(`DELETE /organisations/${company.id}`)],
    [422, await admin.no(`POST /contracts/${contract.id}/cancel`, {})],
    [422, await admin.no(`POST /contracts/${contract.id}/suspend`, { date: '2026-12-11' })],
    [422, await admin.no('POST /contracts', { ...terms, positionPct: 49 })],
    [422, await admin.no('POST /contracts', { ...terms, endDate: '2035-08-02' })],
    [422, await admin.no('POST /persons', { role: 'admin', name: 'Siv', email: ` ${contact.email.toUpperCase()}` })],
  ];
  for (const [status, refusal] of statuses) expect(refusal).toMatchObject({ status });
  expect((await admin.no('POST /imports?dryRun', formWith('a.csv', 'Navn'))).fields).toHaveProperty('dryRun');
  await contact.ok('POST /files', formWith('a.pdf', '%PDF-1.4'.padEnd(10 * 2 ** 20)));
});

test('text limits count characters, so an emoji is one', async () => {
  const { admin, apprentice } = await setUp();
  const { id: threadId } = await admin.ok('POST /threads', { subject: 'Hei', participantIds: [apprentice.id] });
  await admin.ok('POST /messages', { threadId, body: '😀'.repeat(4_000) });
  expect((await admin.no('POST /messages', { threadId, body: '😀'.repeat(4_001) })).fields).toEqual({
    body: expect.stringMatching(/at most 4,?000/),
  });
});

test('an apprenticeship runs from activation to deletion on actions that take {}', async () => {
  const { admin, company, contact, apprentice, contract, listOf } = await setUp();
  const act = (action: string, body = {}) => admin.ok(`POST /contracts/${contract.id}/${action}`, body);
  const evaluations = await listOf('evaluations');
  expect(evaluations.map(({ dueDate, status }) => `${dueDate} ${status}`)).toEqual(
    ['2026-02-01', '2026-08-01', '2027-02-01', '2027-08-01'].map((date) => `${date} scheduled`),
  );
  await server.runDailyJob();
  expect(await admin.ok('GET /home')).toMatchObject({
    activeContracts: 1,
    evaluationsDueSoon: 0,
    overdueEvaluations: 2,
    grantPeriodsAwaitingClaim: 16,
    unreadMessages: 0,
  });
  const [{ id, updatedAt }] = evaluations;
  const draft = await contact.ok(`PUT /evaluations/${id}`, { updatedAt, ratings });
  expect(draft.status).toBe('overdue');
  await contact.ok(`POST /evaluations/${id}/submit`, { updatedAt: draft.updatedAt });

  await act('suspend', { date: '2026-03-10' });
  await act('resume', { date: '2026-11-15' });
  const periods = await listOf('grant-periods');
  expect(periods).toHaveLength(25);
  expect([7, 8, 15].map((month) => periods[month])).toMatchObject([
    { status: 'expected', amountNok: '2322.58' },
    { status: 'rejected', amountNok: '0.00', rejectReason: 'contract suspended' },
    { status: 'expected', amountNok: '4266.67' },
  ]);
  await act('suspend');
  await act('resume');
  expect(await listOf('grant-periods')).toEqual(periods);

  const ended = await act('complete');
  expect((await admin.no(`PUT /contracts/${contract.id}`, ended)).status).toBe(422);
  expect((await apprentice.ok(`POST /evaluations/${id}/acknowledge`, {})).status).toBe('acknowledged');
  await admin.ok(`POST /grant-periods/${periods[0].id}/claim`, {});
  expect(await admin.ok(`POST /grant-periods/${periods[0].id}/pay`, {})).toMatchObject({ paidAt: '2026-12-10' });
  expect((await admin.no(`POST /grant-periods/${periods[0].id}/reject`, { reason: 'Nei' })).status).toBe(422);
  const { months } = await admin.ok('GET /grant-summary?year=2025');
  expect(months).toHaveLength(12);
  expect(months[7]).toMatchObject({ month: 8, expected: '0.00', claimed: '0.00', paid: '8000.00', rejected: '0.00' });

  expect((await contact.no(`GET /persons/${apprentice.id}`)).status).toBe(404);
  expect((await contact.ok('GET /contracts')).items).toMatchObject([{ apprenticeName: 'Emma' }]);
  await admin.ok(`DELETE /organisations/${company.id}`);
  expect((await contact.no('GET /me')).status).toBe(401);

  const request = await apprentice.ok('POST /deletion-requests');
  expect((await admin.ok(`POST /deletion-requests/${request.id}/approve`, {})).status).toBe('approved');
  expect((await clientWith().no('POST /auth/login', { email: apprentice.email, password })).status).toBe(401);
  expect((await admin.ok('GET /contracts')).items).toMatchObject([
    { apprenticeName: 'Deleted user', companyName: 'Fjord AS' },
  ]);
});

test('a company that has only a share of the grant can be deleted', async () => {
  const { admin } = await setUp();
  const { id } = await admin.ok('POST /organisations', { name: 'Ny AS', orgNumber: newOrgNumber() });
  await admin.ok('POST /grant-shares', { companyId: id, validFrom: '2026-01-01', sharePct: 50 });
  await admin.ok(`DELETE /organisations/${id}`);
  expect((await admin.ok('GET /grant-shares')).items).toEqual([]);
});
