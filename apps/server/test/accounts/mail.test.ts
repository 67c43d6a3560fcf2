import { accountsApi, noticesApi, peopleApi } from '@laeretid/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  fillAndSubmit,
  newEmail,
  openOffice,
  password,
  startTestServer,
  type TestOffice,
  type TestServer,
} from '../support';
import { linkIn, startMailSink, type MailSink } from '../support/mail';

let sink: MailSink;
let server: TestServer;
let office: TestOffice;

beforeAll(async () => {
  sink = await startMailSink();
  server = await startTestServer({ today: '2026-01-20', env: sink.env });
  office = await openOffice(server);
});
afterAll(async () => {
  await server.close();
  await sink.close();
});

const invite = (email: string) =>
  office.admin.call(peopleApi.create, { body: { role: 'apprentice', name: 'Emma', email } });
const forget = (email: string) => server.nobody.call(accountsApi.forgotPassword, { body: { email } });

test('an invite arrives with a link that works', async () => {
  const email = newEmail();
  expect((await invite(email)).invite.mailed).toBe(true);
  const [mail, ...others] = await sink.mailTo(server, email);
  expect(others).toEqual([]);
  expect(mail.subject).toBe('Invitasjon til Læretid fra Opplæringskontoret i Vest');
  expect(linkIn(mail)).toMatch(/^https:\/\/laeretid\.example\.no\/invite\//);
  const { person } = await server.nobody.call(accountsApi.acceptInvite, {
    body: { code: linkIn(mail), name: 'Emma', password },
  });
  expect(person.email).toBe(email);
});

test('mail waits while the mail server is down, and then goes once', async () => {
  const email = newEmail();
  sink.down = true;
  await invite(email);
  await expect.poll(() => sink.turnedAway, { timeout: 20_000 }).toBe(1);
  sink.down = false;
  server.setClock('2026-01-20T12:00:00Z');
  const mails = await sink.mailTo(server, email);
  expect(mails).toHaveLength(1);
  expect(await server.nobody.call(accountsApi.inspectInvite, { body: { code: linkIn(mails[0]) } })).toMatchObject({
    email,
  });
});

test("a notice is mailed in the reader's language with a link and no assessment, unless its kind is muted", async () => {
  const { contact, apprentice, contract } = await office.addApprenticeship();
  await apprentice.call(accountsApi.setLanguage, { body: { language: 'en' } });
  await office.admin.call(noticesApi.saveSettings, { body: { muted: ['evaluation_submitted'] } });
  const [evaluation] = await office.evaluationsOf(contract);
  await fillAndSubmit(contact, evaluation, 'Kommer ofte for sent.');

  const mail = (await sink.mailTo(server, apprentice.email)).at(-1)!;
  expect(mail.subject).toBe('An evaluation is ready to read');
  expect(linkIn(mail)).toBe(`https://laeretid.example.no/evaluations/${evaluation.id}`);
  expect(mail.text).not.toMatch(/for sent|Emma/);
  expect(await sink.mailTo(server, office.admin.email)).toEqual([]);
  expect((await office.admin.call(noticesApi.list)).items).toMatchObject([{ kind: 'evaluation_submitted' }]);
});

test('a forgotten password gets the same answer for any address, and a link only for an account', async () => {
  const [user, leaver] = [await office.addApprentice(), await office.addApprentice()];
  await office.admin.call(peopleApi.deactivate, { id: leaver.id });
  const addresses = [user.email, leaver.email, newEmail()];
  for (const email of addresses) expect(await forget(email)).toEqual({ byMail: true });

  const received = await Promise.all(addresses.map((email) => sink.mailTo(server, email)));
  const links = received.map((mails) => mails.map(linkIn).filter((link) => link.includes('/reset/')));
  expect(links.map(({ length }) => length)).toEqual([1, 0, 0]);
  const { person } = await server.nobody.call(accountsApi.resetPassword, {
    body: { code: links[0][0], password: 'fire helt andre ord' },
  });
  expect(person.id).toBe(user.id);
});

test('asking for links is throttled', async () => {
  server.setClock('2026-01-21');
  for (let tries = 0; tries < 10; tries++) await forget(newEmail());
  expect((await server.nobody.refusal(accountsApi.forgotPassword, { body: { email: newEmail() } })).status).toBe(429);
});
