import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import {
  addDays,
  addMonths,
  compareNames,
  daysBetween,
  fields,
  formatDate,
  formatNok,
  formatTimestamp,
  fractionOf,
  isIsoDate,
  nextUpdatedAt,
  nokToOre,
  oreToNok,
  parseOrRefuse,
  parseTypedDate,
  parseTypedNok,
  searchKey,
  todayInOslo,
} from '../src';

const seeded = { seed: 20_250_801 };
const anyDate = fc.integer({ min: 0, max: 20_000 }).map((days) => addDays('1990-01-01', days));

describe('dates', () => {
  test("adding months counts from the original date and stops at the month's end", () => {
    expect([6, 12, 18].map((months) => addMonths('2025-08-31', months))).toEqual([
      '2026-02-28',
      '2026-08-31',
      '2027-02-28',
    ]);
    expect(addMonths('2027-08-31', 6)).toBe('2028-02-29');
    expect(addMonths('2026-01-31', -2)).toBe('2025-11-30');
  });

  test('today is the day in Oslo, in summer and in winter', () => {
    expect(todayInOslo(new Date('2026-06-30T21:59:59Z'))).toBe('2026-06-30');
    expect(todayInOslo(new Date('2026-06-30T22:00:00Z'))).toBe('2026-07-01');
    expect(formatTimestamp('2026-12-31T23:05:00.000Z')).toBe('01.01.2027 00:05');
  });

  test.for(['1.2.2026', '01022026', '2026-02-01', ' 01.02.2026 '])('%s is read as 1 February', (typed) => {
    expect(parseTypedDate(typed)).toBe('2026-02-01');
  });

  test.for(['29.02.2026', '2026-13-01', '1/2/2026', '1.2.26', '00.01.2026', ''])('"%s" is refused', (typed) => {
    expect(parseTypedDate(typed)).toBeNull();
  });

  test('any date survives being shown and typed, and any number of days can be counted back', () => {
    const property = fc.property(anyDate, fc.integer({ min: -4000, max: 4000 }), (date, days) => {
      expect(parseTypedDate(formatDate(date))).toBe(date);
      expect(daysBetween(date, addDays(date, days))).toBe(days);
      expect(isIsoDate(addMonths(date, days % 120))).toBe(true);
    });
    fc.assert(property, seeded);
  });
});

describe('money', () => {
  test('is rounded once, half up', () => {
    expect(oreToNok(fractionOf(nokToOre('6555.79'), 50, 100))).toBe('3277.90');
  });

  test.for(['7 628,88', '7628.88', 'kr 7 628,88', '7\u00a0628,88 kr', '7.628,88'])('%s is 7628.88', (typed) => {
    expect(parseTypedNok(typed)).toBe('7628.88');
  });

  test.for(['7.628', '7,628', '-5', '1e3', '100000000', ''])('"%s" is refused', (typed) => {
    expect(parseTypedNok(typed)).toBeNull();
  });

  test('any amount survives being shown and typed, and any share of it is exact', () => {
    const property = fc.property(
      fc.integer({ min: 0, max: 9_999_999_999 }),
      fc.integer({ min: 0, max: 3100 }),
      (ore, share) => {
        expect(nokToOre(parseTypedNok(formatNok(oreToNok(ore))) ?? '')).toBe(ore);
        expect(BigInt(fractionOf(ore, share, 3100))).toBe((BigInt(ore) * BigInt(share) + 1550n) / 3100n);
      },
    );
    fc.assert(property, seeded);
  });
});

describe('text', () => {
  test('names sort as the Norwegian collator sorts them', () => {
    const names = ['Ås', 'Ødegård', 'Zahl', 'Ærø', 'Aasen', 'Élise', 'berg', 'Östlund', 'Čalbmi', 'Dahl'];
    expect([...names].sort(compareNames)).toEqual([...names].sort(new Intl.Collator('nb').compare));
  });

  test('search ignores case, and how a keyboard composed å', () => {
    expect(searchKey('A\u030aSE  ÆRØ')).toBe('åse ærø');
  });
});

describe('fields', () => {
  const schema = z.object({
    name: fields.name,
    email: fields.email,
    phone: fields.clearable(fields.phone),
    pct: fields.wholeNumber(50, 100),
  });

  test('what people type is cleaned, and cleaning twice changes nothing', () => {
    const clean = parseOrRefuse(schema, {
      name: ' Emma \n Solberg ',
      email: ' Emma@Example.NO ',
      phone: ' ',
      pct: '80 %',
    });
    expect(clean).toEqual({ name: 'Emma Solberg', email: 'emma@example.no', phone: null, pct: 80 });
    expect(parseOrRefuse(schema, clean)).toEqual(clean);
  });

  test('each bad field gets its own problem', () => {
    expect(() => parseOrRefuse(schema, { name: 'a\0', phone: 'ring meg', pct: 49 })).toThrow(
      expect.objectContaining({
        fieldProblems: {
          name: { code: 'unreadable_text' },
          email: { code: 'required' },
          phone: { code: 'invalid_phone' },
          pct: { code: 'out_of_range', params: { min: 50, max: 100 } },
        },
      }),
    );
  });

  test('updatedAt rises within one millisecond', () => {
    const updatedAt = '2026-02-01T10:00:00.000Z';
    expect(nextUpdatedAt({ updatedAt }, updatedAt)).toBe('2026-02-01T10:00:00.001Z');
  });
});
