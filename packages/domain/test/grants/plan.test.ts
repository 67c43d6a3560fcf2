import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  describeWorking,
  formatMonths,
  halfYearOf,
  monthsInText,
  planGrantPeriods,
  skippedGrants,
  splitGrant,
  type GrantTerms,
} from '../../src';

const rateOf = (monthlyAmountNok: string, validFrom = '2020-01-01', scheme = 'Basis I') => ({
  scheme,
  validFrom,
  monthlyAmountNok,
});
const rates = [rateOf('10000.00')];
const at = (positionPct: number) => [{ from: null, positionPct }];
const away = (firstDayAway: string, firstDayBack: string | null) => ({
  firstDayAway,
  firstDayBack,
  movesDueDates: false,
});

const contract = (terms: Partial<GrantTerms> = {}): GrantTerms => ({
  id: 'a',
  apprenticeId: 'emma',
  startDate: '2025-08-01',
  endDate: '2027-08-01',
  lastDay: null,
  status: 'active',
  breaks: [],
  percentages: at(100),
  scheme: 'Basis I',
  grantsClaimedUntil: null,
  ...terms,
});

const daysByMonth = (...contracts: GrantTerms[]) =>
  Object.fromEntries(
    planGrantPeriods(contracts, rates).map((period) => [
      `${period.contractId} ${period.month}`,
      period.uncovered ?? period.daysCovered,
    ]),
  );

test('01.08.2025–01.08.2027 gives 25 periods, cut to those dates', () => {
  const periods = planGrantPeriods([contract()], rates);
  expect(periods).toHaveLength(25);
  expect(periods.at(-1)).toMatchObject({ periodStart: '2027-08-01', periodEnd: '2027-08-01', amountOre: 32258 });
});

test('10 000,00 at 80 % from the 16th of a 30-day month is 4 000,00', () => {
  const [first] = planGrantPeriods([contract({ startDate: '2025-09-16', percentages: at(80) })], rates);
  expect(first?.amountOre).toBe(400000);
  expect(describeWorking({ ...first!, rateNok: '10000.00' })?.replace(/\s/g, ' ')).toBe(
    '10 000,00 × 80 % × 15/30 = 4 000,00',
  );
});

test('6 555,79 at 50 % is 3 277,90', () => {
  expect(planGrantPeriods([contract({ percentages: at(50) })], [rateOf('6555.79')])[0]?.amountOre).toBe(327790);
});

test("the rate is the scheme's latest on the period's first day, and without one the amount is empty", () => {
  const dated = [rateOf('2.00', '2025-09-02'), rateOf('1.00', '2025-09-01'), rateOf('9.00', '2025-01-01', 'Basis II')];
  expect(planGrantPeriods([contract({ endDate: '2025-10-31' })], dated).map(({ amountOre }) => amountOre)).toEqual([
    null,
    100,
    200,
  ]);
});

test('away from 10.03 and back on 15.11 leaves March 9 days and November 16', () => {
  expect(daysByMonth(contract({ breaks: [away('2026-03-10', '2026-11-15')] }))).toMatchObject({
    'a 2026-03': 9,
    'a 2026-04': 'suspended',
    'a 2026-10': 'suspended',
    'a 2026-11': 16,
  });
});

test('suspending and resuming on the same day restores everything', () => {
  expect(daysByMonth(contract({ breaks: [away('2026-03-10', '2026-03-10')] }))).toEqual(daysByMonth(contract()));
});

test('a later contract earns only the days that an earlier one left', () => {
  const first = contract({ status: 'cancelled', lastDay: '2026-03-10' });
  expect(daysByMonth(contract({ id: 'b', startDate: '2026-02-15' }), first)).toMatchObject({
    'a 2026-03': 10,
    'a 2026-04': 'cancelled',
    'b 2026-02': 'overlap',
    'b 2026-03': 21,
  });
});

test('"Grants claimed until" skips the periods that end by that day', () => {
  const contracts = ['emma', 'ola'].map((id) => contract({ id, apprenticeId: id, grantsClaimedUntil: '2026-01-30' }));
  expect(skippedGrants(contracts, [rateOf('10000.00', '2025-09-01')])).toEqual({
    periods: 10,
    withoutRate: 2,
    amountNok: '80000.00',
    firstMonth: '2025-08',
    lastMonth: '2025-12',
  });
  expect(planGrantPeriods(contracts, rates)[0]?.month).toBe('2026-01');
});

test('months are named in both languages', () => {
  expect(formatMonths(halfYearOf('2026-09'), 'nb')).toBe('Juli–desember 2026');
  expect(monthsInText(halfYearOf('2026-09'), 'nb')).toBe('juli–desember 2026');
  expect(formatMonths({ from: '2025-11', to: '2026-02' }, 'en')).toBe('November 2025–February 2026');
});

const offset = fc.noBias(fc.nat(200));
const anyTerms = fc
  .record({ start: offset, length: offset, last: fc.option(offset), leave: offset, back: fc.option(offset) })
  .map(({ start, length, last, leave, back }) => {
    const day = (days: number) => addDays('2027-12-01', start + days);
    const breaks = [away(day(leave), back === null ? null : day(leave + back))];
    return { startDate: day(0), endDate: day(length + 1), lastDay: last === null ? null : day(last - 1), breaks };
  });

test('for any contracts there is one period a month, and each day earns once, for the earliest that covers it', () => {
  const property = fc.property(fc.array(anyTerms, { minLength: 1, maxLength: 4 }), (terms) => {
    const contracts = terms.map((own, index) => contract({ ...own, id: String(index) }));
    const earned = new Set<string>();
    const counted: Record<string, number> = {};
    for (const { id, startDate, endDate, lastDay, breaks } of [...contracts].sort((a, b) =>
      a.startDate.localeCompare(b.startDate),
    )) {
      for (let day = startDate; day <= endDate; day = addDays(day, 1)) {
        const isAway = breaks.some(
          ({ firstDayAway, firstDayBack }) => day >= firstDayAway && day < (firstDayBack ?? '9'),
        );
        const earns = !isAway && day <= (lastDay ?? endDate) && !earned.has(day);
        if (earns) earned.add(day);
        const key = `${id} ${day.slice(0, 7)}`;
        counted[key] = (counted[key] ?? 0) + Number(earns);
      }
    }
    expect(
      planGrantPeriods(contracts, rates).map((period) => [`${period.contractId} ${period.month}`, period.daysCovered]),
    ).toEqual(Object.entries(counted));
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

test("the company's part and the office's add up to the øre", () => {
  const property = fc.property(fc.nat(2e9), fc.nat(100), (ore, sharePct) => {
    const { companyOre, officeOre } = splitGrant(ore, sharePct);
    expect(companyOre + officeOre).toBe(ore);
    expect(Math.abs(companyOre * 100 - ore * sharePct)).toBeLessThanOrEqual(50);
  });
  fc.assert(property, { seed: 4 });
});
