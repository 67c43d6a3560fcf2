import {
  addDays,
  contractsApi,
  followsContract,
  grantClaimsApi,
  grantPeriodsApi,
  grantRatesApi,
  grantStatuses,
  grantSummaryApi,
  homeApi,
  nokToOre,
  oreToNok,
  planGrantPeriods,
  type Endpoint,
  type GrantPeriod,
} from '@laeretid/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useGrantOffices } from './support';

const open = useGrantOffices();

const kinds = [
  'suspend',
  'resume',
  'move',
  'endDate',
  'percentage',
  'scheme',
  'addRate',
  'correctRate',
  'removeRate',
  'claimRun',
  'pay',
  'reject',
  'reopen',
  'settle',
] as const;

const step = fc.record({
  kind: fc.noBias(fc.constantFrom(...kinds)),
  date: fc.noBias(fc.nat(330)).map((days) => addDays('2026-01-01', days)),
  number: fc.noBias(fc.integer({ min: 1, max: 2_000_000 })),
});

const sum = (periods: GrantPeriod[]) =>
  oreToNok(periods.reduce((total, { amountNok }) => total + nokToOre(amountNok ?? '0.00'), 0));

test(
  'after any sequence of changes the periods are as planned, claimed amounts stand, and summaries add up',
  { timeout: 120_000 },
  async () => {
    const property = fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 25 }), async (steps) => {
      const { office, admin } = await open();
      const [company, apprentice] = [await office.addCompany(), await office.addApprentice()];
      let { id } = await office.addContract(company, apprentice, { startDate: '2026-01-16', endDate: '2026-12-20' });
      // A step that the rules refuse is part of the sequence too, and must change nothing.
      const attempt = async (endpoint: Endpoint, target: string | undefined, body?: object) =>
        expect([200, 201, 404, 422]).toContain((await admin.send(endpoint, { id: target ?? company.id, body })).status);
      const allPeriods = async () => (await admin.call(grantPeriodsApi.list, { query: { limit: 500 } })).items;
      const allRates = async () => (await admin.call(grantRatesApi.list)).items;
      let periods = await allPeriods();

      for (const { kind, date, number } of steps) {
        const pick = <T>(items: T[]) => items[number % items.length];
        const periodThat = (test: (period: GrantPeriod) => unknown) => pick(periods.filter(test))?.id;
        const edit = async (changes: object) =>
          attempt(contractsApi.update, id, {
            updatedAt: (await admin.call(contractsApi.get, { id })).updatedAt,
            ...changes,
          });
        const newRate = {
          validFrom: date,
          monthlyAmountNok: oreToNok(number),
          scheme: number % 3 ? 'Basis I' : 'Basis II',
        };
        const rate = pick(await allRates());

        await {
          suspend: () => attempt(contractsApi.suspend, id, { date }),
          resume: () => attempt(contractsApi.resume, id, { date }),
          move: async () => {
            const ended = await admin.send(contractsApi.cancel, { id, body: { date, reason: 'Bytte' } });
            const terms = { startDate: addDays(date, 1 - (number % 40)), endDate: '2026-12-31' };
            if (ended.ok) ({ id } = await office.addContract(company, apprentice, terms));
          },
          endDate: () => edit({ endDate: date }),
          percentage: () => edit({ positionPct: 50 + (number % 51), positionPctFrom: number % 2 ? date : null }),
          scheme: () => edit({ scheme: newRate.scheme }),
          addRate: () => attempt(grantRatesApi.create, '', newRate),
          correctRate: () => attempt(grantRatesApi.update, rate?.id, { ...newRate, updatedAt: rate?.updatedAt }),
          removeRate: () => attempt(grantRatesApi.remove, number % 2 ? rate?.id : undefined),
          claimRun: async () => {
            const query = { from: '2026-01', to: date.slice(0, 7) };
            await attempt(grantClaimsApi.create, '', {
              ...query,
              ...(await admin.call(grantClaimsApi.preview, { query })),
            });
          },
          pay: () =>
            attempt(
              grantPeriodsApi.pay,
              periodThat(({ status }) => status === 'claimed'),
              {},
            ),
          reject: () =>
            attempt(
              grantPeriodsApi.reject,
              periodThat(({ status }) => status === 'claimed'),
              { reason: 'Nei' },
            ),
          reopen: () =>
            attempt(
              grantPeriodsApi.reopen,
              periodThat(({ status, claimId }) => status === 'rejected' && claimId),
            ),
          settle: () =>
            attempt(
              grantPeriodsApi.settle,
              periodThat(({ toSettle }) => toSettle),
              { note: 'Gjort opp' },
            ),
        }[kind]();

        const fixed = periods.filter(({ status }) => status === 'claimed' || status === 'paid');
        periods = await allPeriods();
        for (const { id: fixedId, amountNok, working } of fixed) {
          expect(periods.find((period) => period.id === fixedId)).toMatchObject({ amountNok, working });
        }

        const awaiting = periods.filter(({ status, periodEnd }) => status === 'expected' && periodEnd < '2026-12-01');
        expect(await admin.call(homeApi.get)).toMatchObject({ grantPeriodsAwaitingClaim: awaiting.length });
        for (const claim of (await admin.call(grantClaimsApi.list)).items) {
          const groups = (await admin.call(grantClaimsApi.rows, { id: claim.id })).items;
          const rows = groups.flatMap((group) => group.periods);
          expect(claim).toMatchObject({
            periods: rows.length,
            amountNok: sum(rows),
            outstandingNok: sum(rows.filter(({ status }) => status === 'claimed')),
            receivedNok: sum(rows.filter(({ status }) => status === 'paid')),
          });
        }

        const plan = planGrantPeriods((await admin.call(contractsApi.list)).items, await allRates());
        const keyOf = ({ contractId, month }: { contractId: string; month: string }) => contractId + month;
        const planned = new Map(
          plan.map((period) => [keyOf(period), period.amountOre === null ? null : oreToNok(period.amountOre)]),
        );
        expect(new Set(periods.map(keyOf)).size).toBe(periods.length);
        expect(periods.map(keyOf)).toEqual(expect.arrayContaining([...planned.keys()]));
        for (const period of periods) {
          const due = planned.get(keyOf(period));
          if (followsContract(period)) expect(period.amountNok).toBe(due);
          else if (period.status !== 'rejected') {
            const shown = period.toSettle ? period.toSettle.dueNok : (period.settled?.amountNok ?? period.amountNok);
            expect(shown).toBe(due === undefined ? '0.00' : due);
          }
        }
      }

      const { months, total } = await admin.call(grantSummaryApi.year, { query: { year: 2026 } });
      for (const status of grantStatuses) {
        const rows = periods.filter((period) => period.status === status && period.month.startsWith('2026'));
        expect(total[status]).toBe(sum(rows));
        expect(months.map((month) => month[status])).toEqual(
          months.map(({ month }) => sum(rows.filter((row) => Number(row.month.slice(5)) === month))),
        );
      }
      expect((await admin.call(grantSummaryApi.companies, { query: { year: 2026 } })).items).toMatchObject([total]);
      expect((await admin.call(grantSummaryApi.overview)).toSettle).toBe(
        periods.filter(({ toSettle }) => toSettle).length,
      );
    });
    await fc.assert(property, { seed: 4, numRuns: 8, endOnFailure: true });
  },
);
