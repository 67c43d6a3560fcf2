import { accountsApi, addDays, normaliseCode, peopleApi } from '@laeretid/domain';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { issueSetupLink } from '../../src/accounts/setup';
import {
  Client,
  newEmail,
  newOrgNumber,
  openOffice,
  password,
  startTestServer,
  type TestOffice,
  type TestServer,
} from '../support';

let server: TestServer;
let office: TestOffice;
let today = '2026-01-01';

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  // Later than any throttle or clock of the test before.
  server.setClock((today = addDays(today, 100)));
  office = await openOffice(server);
});

const invite = () =>
  office.admin.call(peopleApi.create, { body: { role: 'apprentice', name: 'Emma', email: newEmail() } });
const accepting = (code: string) => ({ body: { code, name: 'Emma Solberg', password } });
const tryLogin = (email: string, typed: string) =>
  server.nobody.send(accountsApi.login, { body: { email, password: typed } });

describe('signing in', () => {
  test('takes the address in any case, and signing out ends only that sign-in', async () => {
    const { token, person } = await server.nobody.call(accountsApi.login, {
      body: { email: ` ${office.admin.email.toUpperCase()} `, password },
    });
    const device = new Client(server.url, token);
    expect(await device.call(accountsApi.me)).toEqual(person);
    await device.call(accountsApi.logout);
    expect((await device.refusal(accountsApi.me)).status).toBe(401);
    expect((await office.admin.call(accountsApi.me)).id).toBe(person.id);
  });

  test('answers a wrong password, an unknown address and an unused invite alike', async () => {
    for (const email of [office.admin.email, newEmail(), (await invite()).email]) {
      expect(await server.nobody.refusal(accountsApi.login, { body: { email, password: 'not the password' } })).toEqual(
        {
          status: 401,
          code: 'wrong_credentials',
          message: 'Wrong e-mail or password.',
        },
      );
    }
  });

  test('stops after ten failures for that address, for fifteen minutes', async () => {
    const other = await office.addApprentice();
    const tries = await Promise.all(Array.from({ length: 12 }, () => tryLogin(office.admin.email, 'wrong')));
    expect(tries.filter(({ status }) => status === 401)).toHaveLength(10);
    expect((await tryLogin(office.admin.email, password)).status).toBe(429);
    expect((await tryLogin(other.email, password)).ok).toBe(true);
    server.setClock(`${today}T11:20:00Z`);
    expect((await tryLogin(office.admin.email, password)).ok).toBe(true);
  });

  test('lasts until thirty days without use', async () => {
    const idle = await office.addApprentice();
    server.setClock(addDays(today, 29));
    await office.admin.call(accountsApi.setLanguage, { body: { language: 'en' } });
    server.setClock(addDays(today, 31));
    expect((await idle.refusal(accountsApi.me)).status).toBe(401);
    await expect.poll(async () => (await office.admin.send(accountsApi.me)).status).toBe(200);
  });
});

describe('an invite', () => {
  test('can be looked at again and again, and used once', async () => {
    const { code, url } = (await invite()).invite;
    for (const typed of [code.toLowerCase(), url]) {
      expect(await server.nobody.call(accountsApi.inspectInvite, { body: { code: typed } })).toMatchObject({
        name: 'Emma',
      });
    }
    const uses = await Promise.all([1, 2].map(() => server.nobody.send(accountsApi.acceptInvite, accepting(code))));
    expect(uses.filter(({ ok }) => ok)).toHaveLength(1);
  });

  test('is not used up by a password that is too short', async () => {
    const { code, mailed } = (await invite()).invite;
    expect(mailed).toBe(false);
    const refused = await server.nobody.refusal(accountsApi.acceptInvite, {
      body: { code, name: 'Emma', password: 'elevenchars' },
    });
    expect(refused.fields).toHaveProperty('password');
    const { person } = await server.nobody.call(accountsApi.acceptInvite, accepting(code));
    expect(person).toMatchObject({ name: 'Emma Solberg', status: 'active' });
  });

  test('expires after fourteen days', async () => {
    const { code } = (await invite()).invite;
    server.setClock(addDays(today, 13));
    await server.nobody.call(accountsApi.inspectInvite, { body: { code } });
    server.setClock(addDays(today, 15));
    expect((await server.nobody.refusal(accountsApi.acceptInvite, accepting(code))).code).toBe('invalid_code');
  });

  test('is withdrawn by a renewal and by a corrected address', async () => {
    const first = await invite();
    const { id, updatedAt, invite: renewed } = await office.admin.call(peopleApi.renewInvite, { id: first.id });
    expect((await server.nobody.refusal(accountsApi.acceptInvite, accepting(first.invite.code))).code).toBe(
      'invalid_code',
    );
    await server.nobody.call(accountsApi.inspectInvite, { body: { code: renewed.code } });
    await office.admin.call(peopleApi.update, { id, body: { updatedAt, email: newEmail() } });
    expect((await server.nobody.refusal(accountsApi.acceptInvite, accepting(renewed.code))).code).toBe('invalid_code');
    expect((await office.admin.refusal(peopleApi.renewInvite, { id: office.admin.id })).code).toBe('already_joined');
  });

  test('is throttled after ten wrong codes', async () => {
    const guess = () => server.nobody.refusal(accountsApi.inspectInvite, { body: { code: 'AAAA-AAAA-AAAA-AAAA' } });
    for (let tries = 0; tries < 10; tries++) expect((await guess()).code).toBe('invalid_code');
    expect((await guess()).status).toBe(429);
  });
});

test('no password, token or code is stored readable or logged', async () => {
  const { code } = (await invite()).invite;
  await server.nobody.call(accountsApi.inspectInvite, { body: { code } });
  const tables = ['persons', 'sign_ins', 'codes', 'history', 'failed_tries'] as const;
  const rows = await Promise.all(
    tables.map((table) => server.services.database.reader.selectFrom(table).selectAll().execute()),
  );
  const kept = JSON.stringify([rows, server.log]);
  expect(kept).toContain('$argon2id$');
  for (const secret of [password, code, normaliseCode(code), office.admin.token?.split('.')[1]])
    expect(kept).not.toContain(secret);
});

test('the set-up link makes the first office, once', async ({ onTestFinished }) => {
  const empty = await startTestServer();
  onTestFinished(() => empty.close());
  const code = (await issueSetupLink(empty.services)) ?? '';
  const body = { code, officeName: 'Kontoret', orgNumber: newOrgNumber(), name: 'Kari', email: newEmail(), password };

  expect((await empty.nobody.refusal(accountsApi.setUp, { body: { ...body, code: 'AAAA' } })).code).toBe(
    'invalid_setup_code',
  );
  expect((await empty.nobody.call(accountsApi.setUp, { body })).person).toMatchObject({
    role: 'admin',
    status: 'active',
  });
  const again = { ...body, orgNumber: newOrgNumber(), email: newEmail() };
  expect((await empty.nobody.refusal(accountsApi.setUp, { body: again })).code).toBe('invalid_setup_code');
  expect(await issueSetupLink(empty.services)).toBeNull();
});
