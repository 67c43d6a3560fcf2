import { accountsApi, contractsApi, peopleApi, type EndpointInput } from '@laeretid/domain';
import { beforeEach, expect, test } from 'vitest';
import { useOffices } from '../offices/support';
import { newEmail, password, type User, type TestOffice } from '../support';

const open = useOffices('2026-01-20');
let office: TestOffice;

beforeEach(async () => {
  office = await open();
});

type Filter = EndpointInput<typeof peopleApi.list>['query'];

const seenBy = async (user: User, query?: Filter) =>
  (await user.call(peopleApi.list, { query })).items.map(({ name }) => name);

test('each role sees its own circle, and a company and an apprentice part when the contract ends', async () => {
  const { company, contact, apprentice, contract } = await office.addApprenticeship();
  await office.addApprenticeship({}, { contact: 'Annen Kontakt', apprentice: 'Annen Lærling' });
  await office.addContract(company, await office.addApprentice('Jonas Lie'));
  await office.addDraft(company, await office.addApprentice('Uten Kontrakt'));

  expect(await seenBy(office.admin)).toHaveLength(7);
  expect(await seenBy(contact)).toEqual(['Emma Solberg', 'Geir Haugen', 'Jonas Lie', 'Kari Nordvik']);
  expect(await seenBy(apprentice)).toEqual(['Emma Solberg', 'Geir Haugen', 'Kari Nordvik']);

  await office.admin.call(contractsApi.complete, { id: contract.id, body: {} });
  expect(await seenBy(apprentice)).toEqual(['Emma Solberg', 'Kari Nordvik']);
  expect((await contact.refusal(peopleApi.get, { id: apprentice.id })).status).toBe(404);
  expect((await contact.call(contractsApi.get, { id: contract.id })).apprenticeName).toBe('Emma Solberg');
});

test('nothing crosses to another office', async () => {
  const { company, apprentice } = await office.addApprenticeship();
  const { admin } = await open();
  expect(await seenBy(admin, { companyId: company.id })).toEqual([]);
  for (const endpoint of [peopleApi.get, peopleApi.deactivate, peopleApi.renewInvite])
    expect((await admin.refusal(endpoint, { id: apprentice.id })).status).toBe(404);
  const body = { role: 'company_contact', name: 'X', email: newEmail(), orgId: company.id };
  expect((await admin.refusal(peopleApi.create, { body })).fields).toHaveProperty('orgId');
  const taken = { role: 'apprentice', name: 'X', email: ` ${apprentice.email.toUpperCase()}` };
  expect((await admin.refusal(peopleApi.create, { body: taken })).code).toBe('email_taken');
});

test('people come in Norwegian order, page by page, and search takes text as text', async () => {
  for (const name of ['Ås', 'Zahl', 'Ødegård', 'Ærø', 'Zahl', 'a_b'])
    await office.admin.call(peopleApi.create, { body: { role: 'apprentice', name, email: newEmail() } });
  const names = [];
  let cursor: string | undefined;
  do {
    const page = await office.admin.call(peopleApi.list, { query: { role: 'apprentice', limit: 2, cursor } });
    names.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  expect(names).toEqual(['a_b', 'Zahl', 'Zahl', 'Ærø', 'Ødegård', 'Ås']);
  expect(await seenBy(office.admin, { q: 'øDEGÅ' })).toEqual(['Ødegård']);
  expect(await seenBy(office.admin, { q: '_' })).toEqual(['a_b']);
});

test('apprentices are filtered by company, contract status and who is responsible', async () => {
  const { company } = await office.addApprenticeship({ responsibleId: office.admin.id });
  await office.addDraft(await office.addCompany('Annen AS'), await office.addApprentice('Jonas Lie'));
  await office.addApprentice('Uten Kontrakt');
  const apprentices = (filter: Filter) => seenBy(office.admin, { role: 'apprentice', ...filter });
  expect(await apprentices({ companyId: company.id })).toEqual(['Emma Solberg']);
  expect(await apprentices({ mine: true })).toEqual(['Emma Solberg']);
  expect(await apprentices({ contractStatus: 'draft' })).toEqual(['Jonas Lie']);
  expect(await apprentices({ contractStatus: 'none' })).toEqual(['Uten Kontrakt']);
});

test('others than administrators change only their own name and phone', async () => {
  const { contact, apprentice } = await office.addApprenticeship();
  const { id, person } = apprentice;
  const body = { ...person, name: 'Emma Berg', phone: '+47 912 34 567', email: newEmail(), role: 'admin' };
  expect((await contact.refusal(peopleApi.update, { id, body })).status).toBe(403);
  expect(await apprentice.call(peopleApi.update, { id, body })).toMatchObject({
    name: 'Emma Berg',
    phone: '+47 912 34 567',
    email: person.email,
    role: 'apprentice',
  });
  expect((await apprentice.refusal(peopleApi.update, { id, body })).status).toBe(409);
  expect((await contact.call(contractsApi.list)).items[0].apprenticeName).toBe('Emma Berg');
});

test('deactivation ends access at once, and reactivation lets the person sign in anew', async () => {
  const user = await office.addApprentice();
  const login = { body: { email: user.email, password } };
  await office.admin.call(peopleApi.deactivate, { id: user.id });
  expect(await user.refusal(accountsApi.me)).toMatchObject({ status: 401, code: 'access_ended' });
  expect((await office.server.nobody.refusal(accountsApi.login, login)).status).toBe(401);

  await office.admin.call(peopleApi.reactivate, { id: user.id });
  expect((await user.refusal(accountsApi.me)).status).toBe(401);
  expect((await office.server.nobody.call(accountsApi.login, login)).person.deactivatedAt).toBeNull();
});

test('an office always keeps an administrator who can sign in', async () => {
  const { admin } = office;
  await admin.call(peopleApi.create, { body: { role: 'admin', name: 'Bare Invitert', email: newEmail() } });
  expect((await admin.refusal(peopleApi.deactivate, { id: admin.id })).code).toBe('last_administrator');

  const colleague = await office.addUser({ role: 'admin', name: 'Ola' });
  const race = await Promise.all([
    admin.send(peopleApi.deactivate, { id: colleague.id }),
    colleague.send(peopleApi.deactivate, { id: admin.id }),
  ]);
  expect(race.filter(({ ok }) => ok)).toHaveLength(1);
});
