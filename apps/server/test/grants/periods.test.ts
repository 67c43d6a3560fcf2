import { contractsApi, grantPeriodsApi, grantRatesApi, grantSummaryApi, homeApi } from '@laeretid/domain';
import { expect, test } from 'vitest';
import { addRate, grantHistoryOf, periodOf, periodsOf, useGrantOffices } from './support';

const open = useGrantOffices();

test('a period goes from expected to claimed to paid, and paid is final', async () => {
  const { office, admin } = await open();
  const { contract } = await office.addApprenticeship({ startDate: '2025-09-16', positionPct: 80 });
  const { id, ...first } = await periodOf(admin, contract, '2025-09');
  expect(first).toMatchObject({
    periodStart: '2025-09-16',
    periodEnd: '2025-09-30',
    amountNok: '4000.00',
    status: 'expected',
  });
  expect(await admin.call(homeApi.get)).toMatchObject({ grantPeriodsAwaitingClaim: 15 });

  expect(await admin.refusal(grantPeriodsApi.pay, { id, body: {} })).toMatchObject({
    status: 422,
    code: 'grant_cannot_pay',
  });
  expect((await admin.refusal(grantPeriodsApi.claim, { id, body: { date: '2026-12-02' } })).code).toBe(
    'date_in_future',
  );
  expect(await admin.call(grantPeriodsApi.claim, { id, body: {} })).toMatchObject({
    status: 'claimed',
    claimedAt: '2026-12-01',
  });
  expect((await admin.refusal(grantPeriodsApi.claim, { id, body: {} })).code).toBe('grant_cannot_claim');
  expect((await admin.refusal(grantPeriodsApi.reject, { id, body: { reason: ' ' } })).fields).toHaveProperty('reason');
  await admin.call(grantPeriodsApi.pay, { id, body: { receivedNok: 'kr 3 900,50' } });
  expect((await admin.refusal(grantPeriodsApi.reject, { id, body: { reason: 'Feil' } })).code).toBe(
    'grant_paid_is_final',
  );

  const { months } = await admin.call(grantSummaryApi.year, { query: { year: 2025 } });
  expect(months).toHaveLength(12);
  expect(months[8]).toMatchObject({ month: 9, expected: '0.00', paid: '4000.00', received: '3900.50' });
  expect((await grantHistoryOf(admin, contract)).map(({ action }) => action)).toEqual(['grant_claimed', 'grant_paid']);
  const moved = { id: contract.id, body: { updatedAt: contract.updatedAt, startDate: '2025-09-01' } };
  expect((await admin.refusal(contractsApi.update, moved)).code).toBe('start_date_fixed');
});

test('a period without a rate has no amount and cannot be claimed until its scheme gets one', async () => {
  const { office, admin } = await open();
  const { contract } = await office.addApprenticeship({ scheme: 'Basis II' });
  const { id, amountNok } = await periodOf(admin, contract, '2025-08');
  expect(amountNok).toBeNull();
  expect((await admin.refusal(grantPeriodsApi.claim, { id, body: {} })).message).toMatch(/^No rate set/);
  expect((await admin.call(grantSummaryApi.contract, { id: contract.id })).withoutRate).toBe(25);

  expect((await addRate(admin, '2025-08-01', '6 555,79', 'basis ii')).scheme).toBe('Basis II');
  expect((await admin.call(grantPeriodsApi.claim, { id, body: {} })).amountNok).toBe('6555.79');
});

test('a corrected rate does what its preview said, and leaves claimed amounts to settle', async () => {
  const { office, admin, rate } = await open();
  const { contract } = await office.addApprenticeship({ endDate: '2025-10-31' });
  const { id } = await periodOf(admin, contract, '2025-08');
  await admin.call(grantPeriodsApi.claim, { id, body: {} });

  const corrected = { validFrom: rate.validFrom, monthlyAmountNok: '10100.00' };
  expect(await admin.call(grantRatesApi.preview, { body: { id: rate.id, rate: corrected } })).toEqual({
    changed: 2,
    beforeNok: '20000.00',
    afterNok: '20200.00',
    differenceNok: '200.00',
    withoutRate: 0,
    toSettle: 1,
  });
  const edit = { id: rate.id, body: { ...corrected, updatedAt: rate.updatedAt } };
  await admin.call(grantRatesApi.update, edit);
  expect((await admin.refusal(grantRatesApi.update, edit)).status).toBe(409);
  expect((await admin.refusal(grantRatesApi.create, { body: corrected })).code).toBe('rate_exists');
  expect((await periodsOf(admin, contract)).map(({ amountNok }) => amountNok)).toEqual([
    '10000.00',
    '10100.00',
    '10100.00',
  ]);
  expect((await grantHistoryOf(admin, contract)).at(-1)?.changes).toContainEqual({
    field: 'grantAmount',
    from: '20000.00',
    to: '20200.00',
  });

  const toSettle = async () => (await admin.call(grantPeriodsApi.list, { query: { toSettle: true } })).items;
  expect(await toSettle()).toMatchObject([{ id, toSettle: { dueNok: '10100.00', differenceNok: '100.00' } }]);
  const unseen = { id, body: { note: 'Etterkrevd', differenceNok: '50.00' } };
  expect((await admin.refusal(grantPeriodsApi.settle, unseen)).code).toBe('grant_difference_changed');
  await admin.call(grantPeriodsApi.settle, { id, body: { note: 'Etterkrevd' } });
  expect(await toSettle()).toEqual([]);

  await admin.call(contractsApi.suspend, { id: contract.id, body: { date: '2025-08-01' } });
  expect(await toSettle()).toMatchObject([{ amountNok: '10000.00', toSettle: { differenceNok: '-10100.00' } }]);
});

test("the county's rejection stays through a leave, whatever its text, until it is set to expected", async () => {
  const { office, admin } = await open();
  const { contract } = await office.addApprenticeship();
  const { id } = await periodOf(admin, contract, '2026-05');
  await admin.call(grantPeriodsApi.claim, { id, body: {} });
  await admin.call(grantPeriodsApi.reject, { id, body: { reason: 'contract suspended' } });

  await admin.call(contractsApi.suspend, { id: contract.id, body: { date: '2026-03-10' } });
  const april = await periodOf(admin, contract, '2026-04');
  expect(april).toMatchObject({ status: 'rejected', amountNok: '0.00', rejectReason: 'contract suspended' });
  for (const period of [april, { id }]) {
    expect((await admin.refusal(grantPeriodsApi.reopen, { id: period.id })).code).toBe('grant_has_no_days');
  }
  await admin.call(contractsApi.resume, { id: contract.id, body: { date: '2026-03-10' } });
  expect((await periodsOf(admin, contract)).filter(({ status }) => status !== 'expected')).toMatchObject([{ id }]);

  await addRate(admin, '2026-01-01', '11000');
  expect(await admin.call(grantPeriodsApi.reopen, { id })).toMatchObject({
    status: 'expected',
    amountNok: '11000.00',
    rejectReason: null,
  });
  expect(await grantHistoryOf(admin, contract)).toContainEqual(
    expect.objectContaining({ action: 'grant_rejected', reason: 'contract suspended' }),
  );
});

test('moving "Grants claimed until" earlier makes the periods that it skipped', async () => {
  const { office, admin } = await open();
  const { contract } = await office.addApprenticeship({ grantsClaimedUntil: '2026-06-30' });
  expect((await periodsOf(admin, contract))[0]?.month).toBe('2026-07');
  await admin.call(contractsApi.update, {
    id: contract.id,
    body: { updatedAt: contract.updatedAt, grantsClaimedUntil: '2025-12-31' },
  });
  expect((await periodsOf(admin, contract))[0]?.month).toBe('2026-01');
});

test("a month's periods are paged by the apprentice's name", async () => {
  const { office, admin } = await open();
  const company = await office.addCompany();
  for (const [name, startDate] of [
    ['Åse Lien', '2025-08-01'],
    ['Bo Vik', '2026-04-01'],
    ['Zara Ali', '2025-08-01'],
    ['Eva Rud', '2026-03-20'],
  ] as const) {
    await office.addContract(company, await office.addApprentice(name), { startDate });
  }
  const page = (cursor?: string | null) =>
    admin.call(grantPeriodsApi.list, { query: { month: '2026-03', limit: 2, cursor: cursor ?? undefined } });

  const first = await page();
  expect(first.items).toMatchObject([{ apprenticeName: 'Eva Rud', month: '2026-03' }, { apprenticeName: 'Zara Ali' }]);
  expect(await page(first.nextCursor)).toMatchObject({ items: [{ apprenticeName: 'Åse Lien' }], nextCursor: null });
});
