import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  awaitsTradeTestRegistration,
  addMonths,
  cancelled,
  completed,
  edited,
  hasEnded,
  percentageOn,
  Refusal,
  resumed,
  suspended,
  tradeTestRegistrationDue,
  type Contract,
} from '../../src';

const active = {
  status: 'active',
  startDate: '2025-08-01',
  endDate: '2027-08-01',
  trialEndDate: '2025-08-01',
  positionPct: 100,
  percentages: [{ from: null, positionPct: 100 }],
  breaks: [],
  lastDay: null,
} as unknown as Contract;
const day = fc.integer({ min: -30, max: 900 }).map((days) => addDays(active.startDate, days));

test('a last day after the end date counts as the end date', () => {
  expect(completed(active, {}, '2027-09-01').lastDay).toBe('2027-08-01');
});

test('time away before the start does not extend the contract', () => {
  const away = suspended(active, {}, '2025-07-01');
  expect(resumed(away, { extendEndDate: true }, '2025-08-11').endDate).toBe('2027-08-11');
});

test('whatever is tried, breaks stay in order and an ended contract stays as it is', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(suspended, resumed, suspended, resumed, cancelled, completed), day));
  const property = fc.property(steps, (actions) => {
    let contract = active;
    for (const [action, date] of actions) {
      const before = contract;
      try {
        contract = action(contract, { date, reason: 'Flyttet', extendEndDate: true }, '2027-12-01');
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
      if (hasEnded(before.status)) expect(contract).toBe(before);
      const days = contract.breaks.flatMap((away) => [away.firstDayAway, away.firstDayBack ?? '9999']);
      expect(days).toEqual([...days].sort());
    }
  });
  fc.assert(property, { seed: 3 });
});

test('a percentage from a month leaves the earlier months alone', () => {
  const changes = fc.array(fc.tuple(fc.integer({ min: 50, max: 100 }), fc.integer({ min: 1, max: 24 })));
  const property = fc.property(changes, (list) => {
    let contract = active;
    for (const [positionPct, month] of list) {
      const from = addMonths(active.startDate, month);
      const eve = addDays(from, -1);
      const after = edited(contract, { updatedAt: '', positionPct, positionPctFrom: from });
      expect(percentageOn(after.percentages, eve)).toBe(percentageOn(contract.percentages, eve));
      expect(percentageOn(after.percentages, active.endDate)).toBe(positionPct);
      contract = after;
    }
  });
  fc.assert(property, { seed: 3 });
});

test('the trade test awaits registration from 30 days before that is due until the end date', () => {
  const property = fc.property(day, fc.integer({ min: -3, max: 97 }), (today, daysLeft) => {
    const endDate = addDays(today, daysLeft);
    const contract = { status: 'active', endDate, tradeTestRegisteredOn: null } as const;
    const due = tradeTestRegistrationDue(endDate);
    expect(awaitsTradeTestRegistration(contract, today)).toBe(daysLeft >= 0 && due <= addDays(today, 30));
  });
  fc.assert(property, { seed: 3, numRuns: 2_000 });
});
