import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, columnLetter, columnOfHeading, formatDate, importColumns, importColumnWords } from '../../src';
import { monthsIn, readDateCell, readDigitsCell, readPercentageCell } from '../../src/imports/cells';

const read = (text: string, latestYear = 2046) => readDateCell(text, { order: null, latestYear });

test.for([
  '01.08.2026',
  '1.8.26',
  '2026-08-01',
  '2026/8/1',
  '01082026',
  '20260801',
  '1. august 2026',
  '01-Aug-26',
  'Aug 1, 2026',
  '01.08.2026 00:00',
  '2026-08-01T00:00:00Z',
])('%s is 1 August 2026', (text) => expect(read(text)).toBe('2026-08-01'));

test.for([
  ['1/2/2026', 'import_ambiguous_date'],
  ['01-02-2026', 'import_ambiguous_date'],
  ['46235', 'import_number_as_date'],
  ['120407', 'import_number_as_date'],
  ['26-08-01', 'invalid_date'],
  ['31.02.2026', 'invalid_date'],
  ['18.07.1905', 'invalid_date'],
  ['2026-07-31T22:00:00Z', 'invalid_date'],
])('%s is not guessed at', ([text, code]) => expect(read(text)).toEqual({ code }));

test('a two-digit year is the latest that can be meant', () => {
  expect([read('1.1.07', 2026), read('1.1.45', 2026), read('1.1.28')]).toEqual([
    '2007-01-01',
    '1945-01-01',
    '2028-01-01',
  ]);
});

test('a date in any spelling reads as itself or as a problem, never as another day', () => {
  const day = fc.integer({ min: 0, max: 20_000 }).map((days) => addDays('1985-01-01', days));
  fc.assert(
    fc.property(day, (date) => {
      const [y, m, d] = date.split('-');
      expect([
        read(date),
        read(formatDate(date)),
        read(`${+d}.${+m}.${y.slice(2)}`),
        read(d + m + y),
        read(y + m + d),
      ]).toEqual(Array(5).fill(date));
      for (const text of [`${d}/${m}/${y}`, `${m}/${d}/${y}`])
        expect([date, { code: 'import_ambiguous_date' }]).toContainEqual(read(text));
    }),
    { seed: 8 },
  );
});

test('a share is a percentage, unless it is written as one', () => {
  expect(['80', '80 %', '80,00%', '0.8', '0,57', '1', '0,8 %'].map(readPercentageCell)).toEqual([
    80, 80, 80, 80, 57, 100, 0.8,
  ]);
});

test('months and digits are read as people write them', () => {
  expect(['6', '6 mnd', '1,5 år', 'Nei', 'ja', '1,5'].map(monthsIn)).toEqual([6, 6, 18, 0, null, null]);
  expect(['987 008 644', '987008644.0', '987,008,644', '9.87008644E+08', '987 008 644,00'].map(readDigitsCell)).toEqual(
    Array(5).fill('987008644'),
  );
  expect(readDigitsCell('9,87E+08')).toBe('9,87E+08');
});

test('no heading means two columns', () => {
  for (const column of importColumns) {
    const { nb, en, also } = importColumnWords[column];
    for (const heading of [nb, en, ...also.split(',')])
      expect(columnOfHeading(` ${heading.toUpperCase()}: `)).toBe(column);
  }
  expect([0, 25, 26, 702].map(columnLetter)).toEqual(['A', 'Z', 'AA', 'AAA']);
});
