import { accountsApi, addDays, failedTries, peopleApi } from '@laeretid/domain';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { countTry } from '../../src/accounts/throttle';
import { newEmail, openOffice, password, startTestServer, type TestServer, type User } from '../support';

const today = '2026-03-10';

let server: TestServer;
let admin: User;
beforeEach(async () => {
  server = await startTestServer({ today });
  ({ admin } = await openOffice(server));
});
afterEach(() => server.close());

test('a common password is refused wherever one is chosen, and the code still works', async () => {
  const { invite } = await admin.call(peopleApi.create, { body: { role: 'admin', name: 'Siv', email: newEmail() } });
  const reset = await admin.call(peopleApi.makeResetLink, { id: admin.id });
  const ways = [
    [accountsApi.acceptInvite, { code: invite.code, name: 'Siv' }],
    [accountsApi.resetPassword, { code: reset.code }],
    [accountsApi.changePassword, { currentPassword: password }],
  ] as const;
  for (const [endpoint, body] of ways) {
    for (const common of ['Qwerty123456', 'Læretid 2026!']) {
      expect(await admin.refusal(endpoint, { body: { ...body, password: common } })).toMatchObject({
        status: 422,
        fieldProblems: { password: { code: 'common_password' } },
      });
    }
  }
  await server.nobody.call(accountsApi.acceptInvite, { body: { ...ways[0][1], password: 'lærling på blå sykkel' } });
});

test('one address cannot try a password on every account', async () => {
  const signIn = (email: string) => server.nobody.send(accountsApi.login, { body: { email, password } });
  const { acrossAccounts } = failedTries;
  for (let tries = 1; tries < acrossAccounts; tries++)
    await countTry(server.services, ['logins', '127.0.0.1'], acrossAccounts);
  expect((await signIn(admin.email)).status).toBe(200);
  expect((await signIn(newEmail())).status).toBe(401);
  expect((await signIn(newEmail())).status).toBe(429);
  server.setClock(`${today}T11:20:00Z`);
  expect((await signIn(admin.email)).status).toBe(200);
});

test('a sign-in ends after a year, however much it is used', async () => {
  for (let day = 28; day < 365; day += 28) {
    server.setClock(addDays(today, day));
    await admin.call(accountsApi.setLanguage, { body: { language: 'en' } });
    const signIn = server.services.database.reader.selectFrom('sign_ins').select('lastUsedAt');
    await expect.poll(async () => (await signIn.execute())[0].lastUsedAt).toContain(addDays(today, day));
  }
  server.setClock(addDays(today, 366));
  expect((await admin.refusal(accountsApi.me)).status).toBe(401);
});
