import {
  contractsApi,
  grantClaimsApi,
  grantPeriodsApi,
  grantRatesApi,
  grantSharesApi,
  grantSummaryApi,
  type Endpoint,
  type GrantShareInput,
} from '@laeretid/domain';
import { expect, test } from 'vitest';
import { erase } from '../deletion/support';
import { sheetsOf, textOfPdf } from '../support';
import { claimAll, grantHistoryOf, periodOf, spring, useGrantOffices } from './support';

const open = useGrantOffices();

test('a claim takes what was selected, and never a period without a rate', async () => {
  const { office, admin } = await open();
  const { contract } = await office.addApprenticeship({ county: 'Vestland' }, { apprentice: 'Åse Lie' });
  const other = await office.addApprenticeship({ county: 'Rogaland', positionPct: 50 }, { apprentice: 'Zara Ali' });
  await office.addApprenticeship({ scheme: 'Basis II' }, { apprentice: 'Øyvind Moe' });

  expect(await admin.call(grantClaimsApi.preview, { query: spring })).toMatchObject({
    periods: 12,
    contracts: 2,
    amountNok: '90000.00',
    withoutRate: 6,
    notEnded: 0,
  });
  const reviewed = async (query: object) =>
    (await admin.call(grantClaimsApi.review, { query: { ...spring, ...query } })).items.map(
      (row) => row.apprenticeName,
    );
  expect(await reviewed({})).toEqual(['Zara Ali', 'Øyvind Moe', 'Åse Lie']);
  expect(await reviewed({ only: 'withoutRate' })).toEqual(['Øyvind Moe']);
  expect(await reviewed({ companyId: other.company.id })).toEqual(['Zara Ali']);

  expect(await claimAll(admin, { ...spring, county: 'Vestland' })).toMatchObject({ number: 1, amountNok: '60000.00' });
  expect(await claimAll(admin)).toMatchObject({ number: 2, periods: 6, amountNok: '30000.00' });
  await expect(claimAll(admin)).rejects.toThrow('No rate set');
  expect((await admin.call(grantClaimsApi.list)).items.map(({ number }) => number)).toEqual([2, 1]);
  expect(await grantHistoryOf(admin, contract)).toHaveLength(1);
  expect((await admin.call(grantSummaryApi.overview)).awaiting[1]).toEqual({
    ...spring,
    periods: 6,
    withoutRate: 6,
    amountNok: '0.00',
  });
});

test('nothing is claimed when the periods changed after the review', async () => {
  const { office, admin } = await open();
  const { contract } = await office.addApprenticeship();
  const { fingerprint } = await admin.call(grantClaimsApi.preview, { query: spring });
  await admin.call(contractsApi.suspend, { id: contract.id, body: { date: '2026-06-30' } });
  expect((await admin.refusal(grantClaimsApi.create, { body: { ...spring, fingerprint } })).code).toBe('claim_changed');
  expect((await admin.call(grantPeriodsApi.list, { query: { status: 'claimed' } })).items).toEqual([]);
});

test('a double press makes one claim, and a second administrator is refused', async () => {
  const { office, admin } = await open();
  await office.addApprenticeship();
  const colleague = await office.addUser({ role: 'admin', name: 'Per Berg' });
  const { fingerprint } = await admin.call(grantClaimsApi.preview, { query: spring });
  const input = { body: { ...spring, fingerprint } };
  const [first, second] = await Promise.all([
    admin.call(grantClaimsApi.create, input),
    admin.call(grantClaimsApi.create, input),
  ]);
  expect(second).toEqual(first);
  expect((await colleague.refusal(grantClaimsApi.create, input)).code).toBe('claim_is_empty');
  expect((await admin.call(grantClaimsApi.list)).items).toHaveLength(1);
});

test('a reconciled claim keeps its rejected row when that is claimed again, on screen and on paper', async () => {
  const { office, admin } = await open();
  const { contract } = await office.addApprenticeship({}, { apprentice: '=Máret Čuđi' });
  await office.addApprenticeship();
  const { id } = await claimAll(admin);
  const [january, february] = [await periodOf(admin, contract, '2026-01'), await periodOf(admin, contract, '2026-02')];
  await admin.call(grantPeriodsApi.pay, { id: january.id, body: { receivedNok: '9999.99' } });
  await admin.call(grantPeriodsApi.reject, { id: february.id, body: { reason: 'Mangler vedlegg' } });

  const paid = await admin.call(grantClaimsApi.pay, { id, body: { date: '2026-11-20' } });
  expect(paid).toMatchObject({
    amountNok: '120000.00',
    receivedNok: '109999.99',
    differenceNok: '-10000.01',
    outstandingPeriods: 0,
  });
  expect((await admin.refusal(grantClaimsApi.pay, { id, body: {} })).code).toBe('claim_is_answered');

  await admin.call(grantPeriodsApi.reopen, { id: february.id });
  expect(await claimAll(admin)).toMatchObject({ periods: 1, amountNok: '10000.00' });
  expect(await admin.call(grantClaimsApi.get, { id })).toEqual(paid);
  const { items } = await admin.call(grantClaimsApi.rows, { id, query: { differing: true } });
  expect(items).toMatchObject([{ id: contract.id, amountNok: '60000.00', differenceNok: '-10000.01' }]);
  expect(items[0]?.periods[1]).toMatchObject({ status: 'rejected', reopened: true, rejectReason: 'Mangler vedlegg' });

  const pdf = await textOfPdf(await admin.call(grantClaimsApi.document, { id, query: { format: 'pdf' } }));
  expect(pdf).toContain('Máret Čuđi');
  expect(pdf).toMatch(/10\s000,00 × 100\s% × 28\/28 = 10\s000,00/);
  const [sheet] = await sheetsOf(await admin.call(grantClaimsApi.document, { id, query: { format: 'xlsx' } }));
  expect(sheet?.data[1]).toEqual(expect.arrayContaining(['=Máret Čuđi', new Date('2026-01-31'), 9999.99]));
  expect(sheet?.data.at(-1)).toEqual(expect.arrayContaining([120000, 109999.99]));
});

test("a statement splits what was received by the share in force, the company's own first", async () => {
  const { office, admin } = await open();
  const { company, contract } = await office.addApprenticeship();
  const claim = await claimAll(admin);
  await admin.call(grantPeriodsApi.pay, {
    id: (await periodOf(admin, contract, '2026-01')).id,
    body: { receivedNok: '0.01' },
  });
  await admin.call(grantClaimsApi.pay, { id: claim.id, body: {} });
  const statements = async () => (await admin.call(grantSharesApi.statements, { query: spring })).items;
  const document = (format: 'pdf' | 'xlsx') => ({ id: company.id, query: { ...spring, format } });
  expect(await statements()).toMatchObject([{ receivedNok: '50000.01', companyNok: null }]);
  expect((await admin.refusal(grantSharesApi.document, document('pdf'))).code).toBe('share_missing');

  await admin.call(grantSharesApi.create, { body: { companyId: company.id, validFrom: '2026-04-01', sharePct: 70 } });
  await admin.call(grantSharesApi.create, { body: { companyId: company.id, validFrom: '2026-06-01' } });
  const general = { body: { validFrom: '2025-01-01', sharePct: 50 } };
  await admin.call(grantSharesApi.create, general);
  expect((await admin.refusal(grantSharesApi.create, general)).code).toBe('share_exists');
  expect((await admin.call(grantSharesApi.list)).items.map(({ sharePct }) => sharePct)).toEqual([50, 70, null]);

  expect(await statements()).toMatchObject([
    { receivedNok: '50000.01', companyNok: '29000.01', officeNok: '21000.00' },
  ]);
  expect(await textOfPdf(await admin.call(grantSharesApi.document, document('pdf')))).toMatch(/29\s000,01/);
  const [sheet] = await sheetsOf(await admin.call(grantSharesApi.document, document('xlsx')));
  expect(sheet?.data.at(-1)?.slice(-4)).toEqual([50000.01, null, 29000.01, 21000]);
});

test('a change of share is in the history of each contract that it reaches', async () => {
  const { office, admin } = await open();
  const [own, other] = [await office.addApprenticeship(), await office.addApprenticeship()];
  const ended = await office.addApprenticeship({ startDate: '2023-01-01', endDate: '2024-12-31' });
  const share = (body: GrantShareInput) => admin.call(grantSharesApi.create, { body });
  const override = await share({ companyId: own.company.id, validFrom: '2025-01-01', sharePct: 70 });
  const { id, updatedAt } = await share({ validFrom: '2026-01-01', sharePct: 50 });
  await admin.call(grantSharesApi.update, { id, body: { updatedAt, sharePct: 55 } });
  await admin.call(grantSharesApi.remove, { id: override.id });

  const steps = async ({ contract }: typeof own) =>
    (await grantHistoryOf(admin, contract)).map(({ changes: [day, pct] }) => [day.to, pct.from, pct.to]);
  expect(await steps(own)).toEqual([
    ['2025-08-01', null, 70],
    ['2025-08-01', 70, null],
  ]);
  expect(await steps(other)).toEqual([
    ['2026-01-01', null, 50],
    ['2026-01-01', 50, 55],
  ]);
  expect(await steps(ended)).toEqual([]);
});

test("a deleted apprentice's running contract is flagged in the claim run, and still claimed", async () => {
  const { office, admin } = await open();
  const { apprentice, contract } = await office.addApprenticeship();
  await office.addApprenticeship({}, { apprentice: 'Åse Lie' });
  await erase(admin, apprentice);

  const preview = await admin.call(grantClaimsApi.preview, { query: spring });
  expect(preview).toMatchObject({ contracts: 2, deletedApprentices: 1 });
  const flagged = await admin.call(grantClaimsApi.review, { query: { ...spring, only: 'deletedApprentices' } });
  expect(flagged.items).toMatchObject([{ id: contract.id, apprenticeName: 'Deleted user', apprenticeDeleted: true }]);

  const { id, amountNok } = await claimAll(admin);
  expect(amountNok).toBe('120000.00');
  const text = await textOfPdf(await admin.call(grantClaimsApi.document, { id, query: { format: 'pdf' } }));
  expect(text).toContain('Åse Lie');
  expect(text).not.toContain('Solberg');
});

test("only the office's own administrators reach its grants", async () => {
  const { office, admin, rate } = await open();
  const { company, contact, apprentice, contract } = await office.addApprenticeship();
  const claim = await claimAll(admin);
  const share = await admin.call(grantSharesApi.create, { body: { validFrom: '2025-01-01', sharePct: 50 } });
  const ids: Record<string, string> = {
    'grant-rates': rate.id,
    'grant-periods': (await periodOf(admin, contract, '2026-01')).id,
    'grant-claims': claim.id,
    'grant-shares': share.id,
    contracts: contract.id,
    organisations: company.id,
  };
  const stranger = (await open()).admin;
  const query = { ...spring, format: 'pdf', year: 2026 };

  for (const endpoint of [grantRatesApi, grantPeriodsApi, grantSummaryApi, grantClaimsApi, grantSharesApi].flatMap(
    (api) => Object.values<Endpoint>(api),
  )) {
    const body = endpoint.body && { reason: 'Feil', note: 'Feil', updatedAt: rate.updatedAt };
    const input = { id: ids[endpoint.path.split('/')[1]!], query, body };
    for (const user of [contact, apprentice]) expect((await user.refusal(endpoint, input)).status).toBe(403);
    if (endpoint.path.includes(':id'))
      expect((await stranger.refusal(endpoint, input)).status, endpoint.path).toBe(404);
  }
  expect((await stranger.call(grantPeriodsApi.list, { query: { contractId: contract.id } })).items).toEqual([]);
  expect((await stranger.call(grantClaimsApi.preview, { query: { from: '2025-01', to: '2027-12' } })).periods).toBe(0);
  expect((await stranger.call(grantSummaryApi.companies, { query: { year: 2026 } })).items).toEqual([]);
});
