import fc from 'fast-check';
import { expect, test } from 'vitest';
import { codeAlphabet, normaliseCode } from '../../src';

const codes = fc.string({ unit: fc.constantFrom(...codeAlphabet), minLength: 16, maxLength: 16 });

test('a code is the same however it is typed or pasted', () => {
  fc.assert(
    fc.property(codes, (code) => {
      const shown = code.replace(/(.{4})(?=.)/g, '$1-');
      const ways = [
        code,
        shown,
        ` ${shown.replaceAll('-', ' ').toLowerCase()}\n`,
        `https://laeretid.example.no/invite/${shown}/`,
        `laeretid://invite/${shown}?server=https://laeretid.example.no`,
      ];
      expect(ways.map(normaliseCode)).toEqual(ways.map(() => code));
    }),
    { seed: 1 },
  );
});

test('letters that pass for digits are read as those digits', () => {
  expect(normaliseCode('Oo-Ii-Ll')).toBe('001111');
});
