import { accountsApi, historyApi, peopleApi } from '@laeretid/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Client, newEmail, openOffice, password, startTestServer, type TestOffice, type TestServer } from '../support';

let server: TestServer;
let office: TestOffice;
const newPassword = 'fire helt andre ord';

beforeAll(async () => {
  server = await startTestServer({ today: '2026-03-02' });
  office = await openOffice(server);
});
afterAll(() => server.close());

const signsIn = async ({ email }: { email: string }, typed: string) =>
  (await server.nobody.send(accountsApi.login, { body: { email, password: typed } })).ok;
const linkFor = ({ id }: { id: string }) => office.admin.call(peopleApi.makeResetLink, { id });
const refusedReset = (code: string) =>
  server.nobody.refusal(accountsApi.resetPassword, { body: { code, password: newPassword } });

test('a changed password ends the other sign-ins and unused links, and keeps this sign-in', async () => {
  const user = await office.addApprentice();
  const { token } = await server.nobody.call(accountsApi.login, { body: { email: user.email, password } });
  const { code } = await linkFor(user);
  await user.call(accountsApi.changePassword, { body: { currentPassword: password, password: newPassword } });

  expect((await user.call(accountsApi.me)).id).toBe(user.id);
  expect((await new Client(server.url, token).refusal(accountsApi.me)).status).toBe(401);
  expect((await refusedReset(code)).code).toBe('invalid_code');
  expect([await signsIn(user, password), await signsIn(user, newPassword)]).toEqual([false, true]);
});

test('a wrong current password is told at its field, signs nobody out and is throttled', async () => {
  const user = await office.addApprentice();
  const guess = () =>
    user.refusal(accountsApi.changePassword, { body: { currentPassword: 'no', password: newPassword } });
  for (let tries = 0; tries < 10; tries++) expect((await guess()).fields).toHaveProperty('currentPassword');
  expect((await guess()).status).toBe(429);
  expect(await signsIn(user, password)).toBe(true);
});

test("an administrator's link works once, ends the other sign-ins and is in the history", async () => {
  const user = await office.addApprentice();
  const replaced = await linkFor(user);
  const { code, url } = await linkFor(user);
  expect(url).toBe(`${server.url}/reset/${code}`);
  expect((await refusedReset(replaced.code)).code).toBe('invalid_code');
  expect(await server.nobody.call(accountsApi.inspectReset, { body: { code } })).toEqual({ email: user.email });
  expect(await signsIn(user, password)).toBe(true);

  const { token } = await server.nobody.call(accountsApi.resetPassword, { body: { code, password: newPassword } });
  expect((await new Client(server.url, token).call(accountsApi.me)).id).toBe(user.id);
  expect((await user.refusal(accountsApi.me)).status).toBe(401);
  expect((await refusedReset(code)).code).toBe('invalid_code');
  const { items } = await office.admin.call(historyApi.list, { query: { personId: user.id } });
  expect(items.slice(0, 2)).toMatchObject([
    { action: 'password_reset', actorId: user.id },
    { action: 'reset_link_made', actorId: office.admin.id },
  ]);
});

test('a link ends after an hour, or with deactivation, and an invite is no such link', async () => {
  const [slow, leaver] = [await office.addApprentice(), await office.addApprentice()];
  const [late, withdrawn] = [await linkFor(slow), await linkFor(leaver)];
  const { invite } = await office.admin.call(peopleApi.create, {
    body: { role: 'admin', name: 'Ny', email: newEmail() },
  });
  await office.admin.call(peopleApi.deactivate, { id: leaver.id });
  for (const { code } of [withdrawn, invite]) expect((await refusedReset(code)).code).toBe('invalid_code');
  server.setClock('2026-03-02T12:10:00Z');
  expect((await refusedReset(late.code)).code).toBe('invalid_code');
});

test("only an administrator of the person's office makes a link, and only for someone with a password", async () => {
  const user = await office.addApprentice();
  const invited = await office.admin.call(peopleApi.create, { body: { role: 'admin', name: 'Ny', email: newEmail() } });
  const other = await openOffice(server);
  expect((await user.refusal(peopleApi.makeResetLink, { id: office.admin.id })).status).toBe(403);
  expect((await other.admin.refusal(peopleApi.makeResetLink, { id: user.id })).status).toBe(404);
  expect((await office.admin.refusal(peopleApi.makeResetLink, { id: invited.id })).code).toBe('not_joined');
});

test('without a mail server, asking for a link says that none is sent', async () => {
  expect(await server.nobody.call(accountsApi.recovery)).toEqual({ byMail: false });
  expect(await server.nobody.call(accountsApi.forgotPassword, { body: { email: office.admin.email } })).toEqual({
    byMail: false,
  });
});
