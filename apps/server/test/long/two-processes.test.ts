import {
  accountsApi,
  contractsApi,
  evaluationsApi,
  failedTries,
  fileIdOf,
  filesApi,
  peopleApi,
} from '@laeretid/domain';
import { expect, onTestFinished, test } from 'vitest';
import { uploadPdf } from '../deletion/support';
import { createOffice, serve, servicesOf, type Env } from '../operations/support';
import { Client, newEmail, password, type TestServer } from '../support';
import { startMailSink } from '../support/mail';
import { ownPostgres } from './postgres';

/** Both start at the same moment, as after a power cut. */
const servePair = (env: Env) => Promise.all([serve(env), serve(env)]);

test('two processes share rules, files, sign-out and throttling', async () => {
  const { env } = await ownPostgres();
  const pair = await servePair(env);
  const office = await createOffice(env, pair[0]);
  const admins = pair.map(({ url }) => new Client(url, office.admin.token));

  const [company, apprentice] = [await office.addCompany(), await office.addApprentice()];
  const drafts = [await office.addDraft(company, apprentice), await office.addDraft(company, apprentice)];
  const activations = await Promise.all(drafts.map(({ id }, n) => admins[n].send(contractsApi.activate, { id })));
  expect(activations.filter(({ ok }) => ok)).toHaveLength(1);

  const id = fileIdOf(await uploadPdf(office.admin, 'kontrakt', 'delt'));
  expect(String(await admins[1].call(filesApi.get, { id }))).toContain('delt');

  await admins[0].call(accountsApi.logout);
  expect((await admins[1].refusal(accountsApi.me)).status).toBe(401);

  const body = { email: apprentice.email, password: `not ${password}` };
  const tries = await Promise.all(
    Array.from({ length: 2 * failedTries.allowed }, (_, n) => pair[n % 2].nobody.refusal(accountsApi.login, { body })),
  );
  expect(tries.filter(({ status }) => status === 401)).toHaveLength(failedTries.allowed);
  expect(tries.filter(({ status }) => status === 429)).toHaveLength(failedTries.allowed);
});

test('two processes send each e-mail once and do the daily job once', async () => {
  const sink = await startMailSink();
  onTestFinished(sink.close);
  const env = { ...(await ownPostgres()).env, ...sink.env };
  const pair = await servePair(env);
  const office = await createOffice(env, pair[0]);
  const services = await servicesOf(env);
  const mailTo = (address: string) => sink.mailTo({ services } as TestServer, address);

  const addresses = Array.from({ length: 30 }, newEmail);
  for (const email of addresses)
    await office.admin.call(peopleApi.create, { body: { role: 'apprentice', name: 'Emma Solberg', email } });
  for (const email of addresses) expect(await mailTo(email)).toHaveLength(1);

  const { contact, contract } = await office.addApprenticeship({ startDate: '2098-01-01', endDate: '2100-01-01' });
  const [{ id }] = await office.evaluationsOf(contract);
  const mailsBefore = (await mailTo(contact.email)).length;
  await Promise.all(pair.map((server) => server.stop()));
  // The processes run on the real clock, so the date is moved instead.
  const dueDate = new Date(Date.now() - 2 * 24 * 60 * 60_000).toISOString().slice(0, 10);
  await services.database.transaction('test', (db) =>
    db.updateTable('evaluations').set({ dueDate }).where('id', '=', id).execute(),
  );

  const [{ url }] = await servePair(env);
  expect((await new Client(url, contact.token).call(evaluationsApi.get, { id })).status).toBe('overdue');
  const notices = services.database.reader.selectFrom('notices').select('kind').where('personId', '=', contact.id);
  expect(await notices.where('recordId', '=', id).execute()).toHaveLength(1);
  expect(await mailTo(contact.email)).toHaveLength(mailsBefore + 1);
});
