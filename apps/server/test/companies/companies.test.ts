import { accountsApi, companiesApi, contractsApi, peopleApi } from '@laeretid/domain';
import { beforeEach, expect, test } from 'vitest';
import { useOffices } from '../offices/support';
import { type TestOffice } from '../support';

const open = useOffices('2026-01-20');
let office: TestOffice;

beforeEach(async () => {
  office = await open();
});

const namesFor = async (q?: string) =>
  (await office.admin.call(companiesApi.list, { query: { q } })).items.map(({ name }) => name);

test('an organisation number is checked, and is unique within an office', async () => {
  const invalid = await office.admin.refusal(companiesApi.create, {
    body: { name: 'Feil AS', orgNumber: '123456789' },
  });
  expect(invalid.fields).toEqual({ orgNumber: 'Invalid organisation number.' });

  const body = {
    name: 'Fjord AS',
    orgNumber: 'NO 987 008 644 MVA',
    contactName: 'Geir',
    contactEmail: 'Geir@Fjord.no',
  };
  expect(await office.admin.call(companiesApi.create, { body })).toMatchObject({
    orgNumber: '987008644',
    contactEmail: 'geir@fjord.no',
  });
  expect((await office.admin.refusal(companiesApi.create, { body })).code).toBe('org_number_taken');
  await (await open()).admin.call(companiesApi.create, { body });
  expect(await namesFor()).toEqual(['Fjord AS']);
  expect((await office.admin.call(peopleApi.list)).items).toHaveLength(1);
});

test('companies come in Norwegian order, and are found by name or number', async () => {
  for (const name of ['Ås Bygg', 'Ærø Rør', '100% Tak', 'Zahl']) await office.addCompany(name);
  const { orgNumber } = await office.addCompany('Ødegård');
  expect(await namesFor()).toEqual(['100% Tak', 'Zahl', 'Ærø Rør', 'Ødegård', 'Ås Bygg']);
  expect(await namesFor('æRØ')).toEqual(['Ærø Rør']);
  expect(await namesFor('%')).toEqual(['100% Tak']);
  expect(await namesFor(orgNumber.replace(/(\d{3})/g, '$1 '))).toEqual(['Ødegård']);
});

test('a stale edit is refused, and a new name shows on the contracts', async () => {
  const { company, contract } = await office.addApprenticeship();
  const { id, updatedAt } = company;
  await office.admin.call(companiesApi.update, { id, body: { updatedAt, name: 'Nytt Navn AS' } });
  expect((await office.admin.refusal(companiesApi.update, { id, body: { updatedAt, name: 'For sent' } })).status).toBe(
    409,
  );
  expect((await office.admin.call(contractsApi.get, { id: contract.id })).companyName).toBe('Nytt Navn AS');
});

test("a running contract blocks deletion, which then keeps the records and ends the contacts' access", async () => {
  const { company, contact, contract } = await office.addApprenticeship();
  await office.admin.call(contractsApi.suspend, { id: contract.id, body: {} });
  expect((await office.admin.refusal(companiesApi.remove, { id: company.id })).code).toBe(
    'company_has_running_contracts',
  );

  await office.admin.call(contractsApi.cancel, { id: contract.id, body: { reason: 'Konkurs' } });
  await office.admin.call(companiesApi.remove, { id: company.id });
  expect(await namesFor()).toEqual([]);
  expect((await office.admin.call(contractsApi.get, { id: contract.id })).companyName).toBe(company.name);
  expect((await contact.refusal(accountsApi.me)).status).toBe(401);
  expect((await office.admin.refusal(peopleApi.reactivate, { id: contact.id })).code).toBe('company_deleted');
  await office.admin.call(companiesApi.create, { body: { name: company.name, orgNumber: company.orgNumber } });
});

test("only the office's administrators list and change companies", async () => {
  const { company, contact } = await office.addApprenticeship();
  const { admin: stranger } = await open();
  const input = { id: company.id, body: { updatedAt: company.updatedAt, name: 'X' } };
  expect((await contact.refusal(companiesApi.list)).status).toBe(403);
  expect((await contact.refusal(companiesApi.update, input)).status).toBe(403);
  expect((await contact.refusal(companiesApi.get, { id: (await office.addCompany()).id })).status).toBe(404);
  expect((await stranger.refusal(companiesApi.update, input)).status).toBe(404);
  expect((await stranger.refusal(companiesApi.remove, { id: company.id })).status).toBe(404);
});
