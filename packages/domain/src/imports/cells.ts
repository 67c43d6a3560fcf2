// Turns what a spreadsheet holds into what a form takes. The forms' own schemas then judge it.
import { formatDate, isIsoDate, parseTypedDate, toIsoDate, type IsoDate } from '../dates';
import { monthNames } from '../grants/months';
import type { Problem } from '../problems';
import type { SheetCell } from './sheet';

export const dateOrders = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof dateOrders)[number];

export interface DateReading {
  /** How `1/2/2026` is meant, when that is known. */
  order: DateOrder | null;
  /** A two-digit year is the last such year up to this one. */
  latestYear: number;
}

export function cellText(cell: SheetCell | undefined): string {
  if (cell instanceof Date) return Number.isNaN(cell.getTime()) ? '####' : formatDate(cell.toISOString());
  // A formula's 0.7999999999999999 shows as 0.8.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return String(cell ?? '')
    .replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d+])/, '$1')
    .replace(/^[-–—]$/, '');
}

export function damageIn(text: string): Problem | null {
  if (/^#(#+|N\/A|I\/T|[A-Z/0]+[!?])$/.test(text)) return { code: 'import_formula_error' };
  return /[\u0080-\u009f\ufffd]|Ã[¦¸¥†˜…©]/.test(text) ? { code: 'import_broken_letters' } : null;
}

const monthNamed = (word: string) =>
  Math.max(
    ...Object.values(monthNames).map((names) => names.findIndex((name) => name.toLowerCase().startsWith(word))),
  ) + 1;

// A time in another zone may belong to another day, so only UTC midnight is dropped.
const withoutTime = (text: string) => text.replace(/[ T](\d?\d:\d\d(:\d\d(\.\d+)?)?( ?[AP]M)?|00:00:00(\.0+)?Z)$/i, '');

const eitherOrder = (text: string) =>
  /^(\d\d?)\/(\d\d?)\/(\d\d|\d{4})$/.exec(text) ?? /^(\d\d?)-(\d\d?)-(\d{4})$/.exec(text);

/** The order that a date such as `25/12/2026` gives away. */
export function orderShownBy(text: string): DateOrder | null {
  const [, first = '', second = ''] = eitherOrder(withoutTime(text)) ?? [];
  if (Number(first) > 12 === Number(second) > 12) return null;
  return Number(first) > 12 ? 'day-first' : 'month-first';
}

export const dependsOnOrder = (text: string): boolean => eitherOrder(withoutTime(text)) !== null;

// Any small number formatted as a date lands in the first years of the 1900s.
const EARLIEST_DATE = '1930-01-01';

export function readDateCell(written: string, { order, latestYear }: DateReading): IsoDate | Problem {
  const text = withoutTime(written).toLowerCase();
  const dateOf = (year = '', month: string | number = '', day = ''): IsoDate | Problem => {
    const fullYear = year.length === 2 ? latestYear - ((latestYear - Number(year)) % 100) : Number(year);
    const date = toIsoDate(fullYear, Number(month), Number(day));
    return isIsoDate(date) && date >= EARLIEST_DATE ? date : { code: 'invalid_date' };
  };

  let parts = /^(\d\d?)\. ?(\d\d?)\. ?(\d\d|\d{4})$/.exec(text);
  if (parts) return dateOf(parts[3], parts[2], parts[1]);
  if ((parts = /^(\d{4})[-./](\d\d?)[-./](\d\d?)$/.exec(text))) return dateOf(parts[1], parts[2], parts[3]);
  if ((parts = /^(\d\d?)[-. ]+([a-z]{3,})[-., ]+(\d\d|\d{4})$/.exec(text))) {
    return dateOf(parts[3], monthNamed(parts[2] ?? ''), parts[1]);
  }
  if ((parts = /^([a-z]{3,})\.? (\d\d?),? (\d{4})$/.exec(text))) {
    return dateOf(parts[3], monthNamed(parts[1] ?? ''), parts[2]);
  }
  if ((parts = eitherOrder(text))) {
    const [, first, second, year] = parts;
    const known = Number(first) === Number(second) ? 'day-first' : (order ?? orderShownBy(text));
    if (!known) return { code: Number(first) > 12 ? 'invalid_date' : 'import_ambiguous_date' };
    return known === 'day-first' ? dateOf(year, second, first) : dateOf(year, first, second);
  }
  if (/^\d{8}$/.test(text)) return parseTypedDate(text) ?? dateOf(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  // 40807 is 21.09.2011 counted from 1900, 22.09.2015 counted from 1904, or 04.08.07 without its zero.
  return { code: /^\d{5,7}([.,]\d+)?$/.test(text) ? 'import_number_as_date' : 'invalid_date' };
}

const decimalIn = (text: string) => (/^\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : NaN);

/** A cell formatted as 80 % holds 0.8. No position is 1 % or less, so a bare share can only be that. */
export function readPercentageCell(text: string): number | string {
  const number = decimalIn(text.replace(/ ?(%|prosent|percent)$/i, ''));
  if (Number.isNaN(number)) return text;
  return decimalIn(text) <= 1 ? Number((number * 100).toPrecision(12)) : number;
}

/** `6`, `6 mnd`, `1 år` or `nei`. Null for anything else. */
export function monthsIn(text: string): number | null {
  if (/^(nei|ingen|no|none)$/i.test(text)) return 0;
  const [, amount = '', years] =
    /^(\d{1,3}(?:[.,]\d\d?)?) ?(?:mnd\.?|md\.?|måned(?:er)?|months?|(år|years?))?$/i.exec(text) ?? [];
  const months = decimalIn(amount) * (years ? 12 : 1);
  return Number.isInteger(months) ? months : null;
}

/** The digits of a phone or organisation number, without the separators and decimals of a number format. */
export function readDigitsCell(text: string): string {
  const bare = text.replace(/ /g, '');
  // `9,87E+08` has lost digits for good, so only a full one is read.
  const [, first = '', rest = '', exponent] = /^(\d)[.,](\d+)E\+?(\d+)$/i.exec(bare) ?? [];
  if (rest.length === Number(exponent)) return first + rest;
  const [, whole] = /^(\d{8,}|\d{1,3}(?:[.,]\d{3}){2,})(?:[.,]00?)?$/.exec(bare) ?? [];
  return whole?.replace(/\D/g, '') ?? bare;
}
