import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  duePeriods,
  periodOn,
  planSchedule,
  type ScheduledEvaluation,
  type ScheduleTerms,
} from '../../src';

const termsOf = (startDate: string, endDate: string): ScheduleTerms => ({
  status: 'active',
  startDate,
  endDate,
  breaks: [],
  evaluationsHandledUntil: null,
});
const datesOf = (terms: ScheduleTerms) => duePeriods(terms).map(({ dueDate }) => dueDate);

function synced(terms: ScheduleTerms, existing: ScheduledEvaluation[]): ScheduledEvaluation[] {
  const { create, move, remove } = planSchedule(terms, existing);
  return [
    ...existing
      .filter((one) => !remove.includes(one))
      .map((one) => ({ ...one, dueDate: move.find(({ evaluation }) => evaluation === one)?.dueDate ?? one.dueDate })),
    ...create.map((period) => ({ ...period, started: false, moved: false, extra: false })),
  ];
}

test('the last evaluation may fall on the last day', () => {
  expect(datesOf(termsOf('2025-08-01', '2027-08-01'))).toEqual([
    '2026-02-01',
    '2026-08-01',
    '2027-02-01',
    '2027-08-01',
  ]);
  expect(datesOf(termsOf('2025-08-01', '2027-07-31'))).toHaveLength(3);
});

test('months count from the start date and stop at the month’s end', () => {
  expect(datesOf(termsOf('2025-08-31', '2027-03-01'))).toEqual(['2026-02-28', '2026-08-31', '2027-02-28']);
});

const anyStart = fc.nat(4_000).map((days) => addDays('2020-01-01', days));
const seeded = { seed: 3, numRuns: 200 };

test('any contract gets every half-year that it holds, and no more', () => {
  fc.assert(
    fc.property(anyStart, fc.integer({ min: 1, max: 3_650 }), (start, length) => {
      const end = addDays(start, length);
      const dates = datesOf(termsOf(start, end));
      expect(dates).toEqual(
        Array.from({ length: 21 }, (_, n) => addMonths(start, 6 * (n + 1))).filter((date) => date <= end),
      );
    }),
    seeded,
  );
});

test('any sequence of edits keeps what is started or moved, and leaves one evaluation a period', () => {
  const edit = fc.tuple(fc.constantFrom('end', 'leave', 'save', 'move', 'extra'), fc.integer({ min: 1, max: 1_500 }));
  fc.assert(
    fc.property(anyStart, fc.array(edit, { maxLength: 15 }), (start, edits) => {
      let terms = termsOf(start, addMonths(start, 24));
      let schedule = synced(terms, []);
      for (const [kind, n] of edits) {
        const day = addDays(start, n);
        const one = schedule[n % schedule.length];
        const isFree = day > (terms.breaks.at(-1)?.firstDayBack ?? '');
        if (kind === 'end') terms = { ...terms, endDate: day };
        if (kind === 'leave' && isFree)
          terms = {
            ...terms,
            breaks: [...terms.breaks, { firstDayAway: day, firstDayBack: addDays(day, n % 200), movesDueDates: true }],
          };
        if (kind === 'save' && one) one.started = true;
        if (kind === 'move' && one && day <= terms.endDate) Object.assign(one, { dueDate: day, moved: true });
        if (kind === 'extra' && day <= terms.endDate)
          schedule.push({ periodNo: periodOn(terms, day), dueDate: day, started: false, moved: false, extra: true });

        const fixed = schedule.filter(
          ({ started, moved, extra, dueDate }) => started || ((moved || extra) && dueDate <= terms.endDate),
        );
        schedule = synced(terms, schedule);
        const regular = schedule.filter(({ extra }) => !extra);
        const numbers = regular.map(({ periodNo }) => periodNo);
        const periods = duePeriods(terms);

        expect(schedule).toEqual(expect.arrayContaining(fixed));
        expect(new Set(numbers).size).toBe(numbers.length);
        expect(numbers).toEqual(expect.arrayContaining(periods.map(({ periodNo }) => periodNo)));
        for (const { periodNo, dueDate, started, moved } of regular)
          if (!started && !moved) expect(periods).toContainEqual({ periodNo, dueDate });
        expect(planSchedule(terms, schedule)).toEqual({ create: [], move: [], remove: [] });
      }
      expect(synced({ ...terms, status: 'completed' }, schedule)).toEqual(schedule.filter(({ started }) => started));
    }),
    seeded,
  );
});
