import { expect, test } from 'vitest';
import { excerptAround } from '../../src';

test('a short note is shown whole, on one line', () => {
  expect(excerptAround('Alt går fint.\n\nRinger igjen.')).toBe('Alt går fint. Ringer igjen.');
});

test('a long note is cut to show the word searched for', () => {
  const excerpt = excerptAround(`${'før '.repeat(200)}ØVDE på stillas ${'etter '.repeat(200)}`, 'øvde stillas');
  expect(excerpt).toMatch(/^… (før ){7,9}ØVDE på stillas etter .* …$/);
});
