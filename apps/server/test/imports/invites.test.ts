import { accountsApi, contractsApi, importsApi } from '@laeretid/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { Client, newEmail, openOffice, password, startTestServer, textOfPdf, type TestServer } from '../support';
import { linkIn, startMailSink, type MailSink } from '../support/mail';
import { csvOf, newRow } from './files';

let server: TestServer;
let mail: MailSink;
beforeAll(async () => {
  mail = await startMailSink();
  server = await startTestServer({ env: mail.env });
});
afterAll(() => server.close().then(mail.close));

/** Two apprentices at two companies that name the same contact person. */
async function importedOffice() {
  const { admin } = await openOffice(server);
  const contact = { Kontaktperson: 'Geir Haugen', 'Kontakt e-post': newEmail() };
  const rows = [
    newRow({ Navn: 'Anna Ås', ...contact }),
    newRow({ Navn: 'Berit Berg', Bedrift: 'Ulvik AS', ...contact }),
  ];
  await admin.call(importsApi.run, { file: { name: 'liste.csv', bytes: csvOf(rows) } });
  const waiting = async (query = {}) => (await admin.call(importsApi.invitees, { query })).items;
  return { admin, waiting };
}

const join = (code: string) => server.nobody.call(accountsApi.acceptInvite, { body: { code, password, name: 'Navn' } });

test('an import invites nobody; afterwards some are invited by e-mail', async () => {
  const { admin, waiting } = await importedOffice();
  const [anna, berit, geir] = await waiting();
  expect([anna.name, berit.name, geir.name]).toEqual(['Anna Ås', 'Berit Berg', 'Geir Haugen']);
  expect(await mail.mailTo(server, anna.email)).toEqual([]);

  expect(await admin.call(importsApi.mailInvites, { body: { except: [berit.id] } })).toEqual({ invited: 2 });
  expect(await waiting()).toEqual([berit]);
  expect(await admin.call(importsApi.countInvitees, { query: { again: true } })).toEqual({ count: 3 });
  expect(await mail.mailTo(server, berit.email)).toEqual([]);

  const [invite] = await mail.mailTo(server, geir.email);
  const { token } = await join(linkIn(invite).split('/').at(-1) ?? '');
  expect((await new Client(server.url, token).call(contractsApi.list)).items).toMatchObject([
    { apprenticeName: 'Anna Ås' },
  ]);
});

test('the printed sheet gives each their own code, and sends no e-mail', async () => {
  const { admin, waiting } = await importedOffice();
  const apprentices = await waiting({ role: 'apprentice' });
  const text = await textOfPdf(await admin.call(importsApi.printInvites, { body: { role: 'apprentice' } }));
  const codes = text.match(/[A-Z\d]{4}(-[A-Z\d]{4}){3}/g) ?? [];
  const joined = await Promise.all(codes.map(join));
  expect(joined.map(({ person }) => person.id)).toEqual(apprentices.map(({ id }) => id));
  expect(await mail.mailTo(server, apprentices[0].email)).toEqual([]);
  expect(await waiting({ again: true, q: 'BØ BYGG' })).toMatchObject([{ role: 'company_contact' }]);
});

test("another office's people cannot be invited", async () => {
  const only = (await (await importedOffice()).waiting()).map(({ id }) => id);
  const { admin } = await importedOffice();
  expect(await admin.refusal(importsApi.printInvites, { body: { only } })).toMatchObject({ code: 'nobody_to_invite' });
});
