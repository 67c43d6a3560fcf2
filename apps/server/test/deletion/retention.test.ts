import { accountsApi, contractsApi, grantPeriodsApi, homeApi, peopleApi, retentionApi } from '@laeretid/domain';
import { expect, onTestFinished, test } from 'vitest';
import { ledgerFile, readLedger } from '../../src/deletion/ledger';
import { Client, openOffice, password, startTestServer } from '../support';
import { plantMarkers, tracesOf } from './marked-office';
import { dumpOf, foundOnDisk } from './support';

test('records expire five years after the year of the last payment, and go only when purged', async () => {
  const server = await startTestServer({ today: '2026-03-10' });
  onTestFinished(() => server.close());
  const office = await openOffice(server);
  const { people, contract } = await plantMarkers(office);
  const running = await office.addApprenticeship();
  const adminOn = async (day: string, { email } = office.admin) => {
    server.setClock(day);
    await server.runDailyJob();
    return new Client(server.url, (await server.nobody.call(accountsApi.login, { body: { email, password } })).token);
  };

  let admin = await adminOn('2027-01-20');
  const [claimed] = (await admin.call(grantPeriodsApi.list, { query: { contractId: contract.id, status: 'claimed' } }))
    .items;
  await admin.call(grantPeriodsApi.pay, { id: claimed!.id, body: {} });
  const body = { contractIds: [contract.id], personIds: [people.apprentice.id] };

  admin = await adminOn('2032-12-31');
  for (const list of [retentionApi.contracts, retentionApi.persons]) expect((await admin.call(list)).items).toEqual([]);
  expect((await admin.refusal(retentionApi.purge, { body })).code).toBe('still_to_be_kept');

  admin = await adminOn('2033-01-01');
  expect((await admin.call(retentionApi.contracts)).items).toMatchObject([
    { id: contract.id, keepUntil: '2032-12-31' },
  ]);
  expect((await admin.call(retentionApi.persons)).items.map(({ id }) => id)).toEqual([
    people.apprentice.id,
    people.company_contact.id,
  ]);
  const stranger = (await openOffice(server)).admin;
  expect((await stranger.call(retentionApi.contracts)).items).toEqual([]);
  expect((await stranger.refusal(retentionApi.purge, { body })).code).toBe('still_to_be_kept');
  expect((await admin.refusal(retentionApi.purge, { body: { personIds: [running.apprentice.id] } })).code).toBe(
    'still_to_be_kept',
  );

  const preview = await admin.call(retentionApi.preview, { body });
  expect(preview.erased).toEqual(
    expect.arrayContaining([
      { kind: 'contracts', count: 1 },
      { kind: 'scans', count: 1 },
    ]),
  );
  expect(await admin.call(retentionApi.purge, { body })).toEqual(preview);

  expect((await dumpOf(server)).filter((row) => row.includes(contract.id))).toEqual([]);
  expect(await foundOnDisk(server, new RegExp(`THE SCAN|${tracesOf('apprentice').source}`))).toEqual([]);
  expect((await admin.call(peopleApi.get, { id: people.apprentice.id })).status).toBe('deleted');
  expect((await admin.call(contractsApi.list)).items.map(({ id }) => id)).toEqual([running.contract.id]);
  const { items: left } = await admin.call(grantPeriodsApi.list, { query: { status: 'expected' } });
  expect(await admin.call(homeApi.get)).toMatchObject({ grantPeriodsAwaitingClaim: left.length });
  expect(await readLedger(ledgerFile(server.services.settings.dataDir))).toHaveLength(2);
});

test("a contract that covers a later contract's days is purged after that one", async () => {
  const server = await startTestServer({ today: '2026-03-10' });
  onTestFinished(() => server.close());
  const office = await openOffice(server);
  const { company, apprentice, contract: first } = await office.addApprenticeship();
  await office.admin.call(contractsApi.complete, { id: first.id, body: { date: '2026-01-31' } });
  const second = await office.addContract(company, apprentice, { startDate: '2026-01-01' });
  await office.admin.call(contractsApi.complete, { id: second.id, body: {} });

  server.setClock('2032-01-01');
  const { token } = await server.nobody.call(accountsApi.login, { body: { email: office.admin.email, password } });
  const admin = new Client(server.url, token);
  expect((await admin.refusal(retentionApi.purge, { body: { contractIds: [first.id] } })).code).toBe(
    'still_to_be_kept',
  );
  await admin.call(retentionApi.purge, { body: { contractIds: [second.id] } });
  expect((await admin.call(retentionApi.contracts)).items).toMatchObject([{ id: first.id }]);
});
