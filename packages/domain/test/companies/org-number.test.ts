import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatOrgNumber, isOrgNumber, orgNumberCheckDigit, orgNumberField } from '../../src';

const validNumbers = fc
  .integer({ min: 10_000_000, max: 99_999_999 })
  .map((digits) => `${digits}${orgNumberCheckDigit(String(digits))}`)
  .filter((number) => number.length === 9);

test.each(['987008644', '987 008 644', ' 987.008.644 ', 'NO 987 008 644 MVA', 'no987008644mva'])(
  '%j is stored as nine digits',
  (typed) => expect(orgNumberField.parse(typed)).toBe('987008644'),
);

test.each(['123456789', '000000000', '98700864', '9870086440', '98700864x', ''])('%j is invalid', (typed) =>
  expect(orgNumberField.safeParse(typed).error?.issues[0]?.message).toBe('invalid_org_number'),
);

test('remainder 0 gives check digit 0, and remainder 1 gives no valid number', () => {
  expect(isOrgNumber('140000000')).toBe(true);
  expect([...'0123456789'].filter((last) => isOrgNumber(`40000000${last}`))).toEqual([]);
});

test('a number reads back from the way it is shown', () => {
  fc.assert(
    fc.property(validNumbers, (number) => orgNumberField.parse(formatOrgNumber(number)) === number),
    { seed: 1 },
  );
});

test('any one mistyped digit is caught', () => {
  fc.assert(
    fc.property(validNumbers, fc.nat(8), fc.integer({ min: 1, max: 9 }), (number, at, by) => {
      const mistyped = [...number].map((digit, index) => (index === at ? (Number(digit) + by) % 10 : digit));
      return !isOrgNumber(mistyped.join(''));
    }),
    { seed: 1 },
  );
});
