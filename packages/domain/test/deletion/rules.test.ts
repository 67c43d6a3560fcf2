import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addDays,
  answerDueDate,
  answeredInTime,
  answerReminder,
  keepUntil,
  mentionReplacer,
  retentionCutoff,
} from '../../src';

const seeded = { seed: 11, numRuns: 200 };

describe('deadlines', () => {
  test.each([
    ['2026-03-10T09:00:00Z', '2026-04-10'],
    ['2026-01-31T09:00:00Z', '2026-02-28'],
    ['2026-06-30T22:30:00Z', '2026-08-01'],
  ])('a request at %s is due %s', (requestedAt, due) => expect(answerDueDate(requestedAt)).toBe(due));

  test('an answer is in time until midnight in Oslo', () => {
    expect(answeredInTime({ dueDate: '2026-04-10', decidedAt: '2026-04-10T21:59:00Z' })).toBe(true);
    expect(answeredInTime({ dueDate: '2026-04-10', decidedAt: '2026-04-10T22:01:00Z' })).toBe(false);
  });

  test('reminders fall a week and a day before', () => {
    const days = ['2026-04-02', '2026-04-03', '2026-04-08', '2026-04-09', '2026-05-01'];
    expect(days.map((today) => answerReminder('2026-04-10', today))).toEqual([undefined, 7, 7, 1, 1]);
  });

  test('records are kept from the end of the year of the last day or the last payment', () => {
    expect(keepUntil('2027-08-01', null, 5)).toBe('2032-12-31');
    expect(keepUntil('2027-12-20', '2028-02-01', 5)).toBe('2033-12-31');
  });

  test('the cutoff agrees with the keep-until date', () => {
    const day = fc.integer({ min: 0, max: 6000 }).map((days) => addDays('2020-01-01', days));
    fc.assert(
      fc.property(day, day, fc.integer({ min: 1, max: 10 }), (lastDay, today, years) => {
        expect(lastDay < retentionCutoff(today, years)).toBe(keepUntil(lastDay, null, years) < today);
      }),
      seeded,
    );
  });
});

describe('mentions', () => {
  const aase = { name: 'Åse Ødegård', email: 'aase+jobb@example.no', phone: '+47 912 34 567' };
  const replace = mentionReplacer(aase, ['Åse Ødegård-Lie', 'Åse Ødegård', 'åse.ødegård@annen.no', 'Per Ås']);

  test.each([
    ['Snakket med ÅSE ØDEGÅRD i dag', 'Snakket med Deleted user i dag'],
    ['åse\nødegårds kontrakt', 'Deleted users kontrakt'],
    ['Ødegård, Åse', 'Deleted user'],
    ['kontrakt_Åse_Ødegård_2026.pdf'.normalize('NFD'), 'kontrakt_Deleted user_2026.pdf'],
    ['Skriv til <AASE+jobb@Example.no>.', 'Skriv til <[deleted]>.'],
    ['Ring 91234567.', 'Ring [deleted].'],
    ['tlf 91 23 45 67 eller 912-34-567', 'tlf [deleted] eller [deleted]'],
    ['(+47) 912 34 567, 004791234567, +4791234567', '[deleted], [deleted], [deleted]'],
  ])('replaces in %j', (text, expected) => expect(replace(text)).toBe(expected));

  test.each([
    'Åse kom',
    'Påse Ødegård',
    'Åse Ødegården',
    'Åse Ødegård-Lie',
    'åse.ødegård@annen.no',
    'Ordre 1912345678',
    'kaase+jobb@example.no',
  ])('leaves %j', (text) => expect(replace(text)).toBe(text));

  test('a name is never read as a pattern', () => {
    fc.assert(
      fc.property(fc.string({ minLength: 1, maxLength: 20 }), (signs) => {
        const name = `Qa${signs}zq`.replace(/\s+/g, ' ');
        expect(mentionReplacer({ name })(`1 ${name} 2`)).toBe('1 Deleted user 2');
      }),
      seeded,
    );
  });
});
