import { z } from 'zod';
import { fields } from '../api';
import { addMonths, isIsoDate, type IsoDate } from '../dates';
import type { Language } from '../language';

/** A calendar month as `YYYY-MM`. */
export type YearMonth = string;

export interface MonthRange {
  from: YearMonth;
  to: YearMonth;
}

export const yearMonthOf = (date: IsoDate): YearMonth => date.slice(0, 7);
export const firstDayOf = (month: YearMonth): IsoDate => `${month}-01`;
export const monthsAfter = (month: YearMonth, count: number): YearMonth =>
  yearMonthOf(addMonths(firstDayOf(month), count));

export const yearMonthField = z.string().refine((text) => isIsoDate(firstDayOf(text)), fields.reports('invalid_month'));

export function halfYearOf(month: YearMonth): MonthRange {
  const from = `${month.slice(0, 4)}-${month.slice(5, 7) <= '06' ? '01' : '07'}`;
  return { from, to: monthsAfter(from, 5) };
}

export const monthsOfYear = (year: number): MonthRange => ({ from: `${year}-01`, to: `${year}-12` });

export const monthNames: Record<Language, string[]> = {
  en: 'January February March April May June July August September October November December'.split(' '),
  nb: 'januar februar mars april mai juni juli august september oktober november desember'.split(' '),
};

/** `month` is 1 to 12. Lower case in Norwegian. */
export const monthName = (month: number, language: Language): string => monthNames[language][month - 1] ?? '';

const nameOf = (month: YearMonth, language: Language) => monthName(Number(month.slice(5, 7)), language);
const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** `August 2026`, `January–June 2026` or `November 2025–February 2026`. Lower case in Norwegian. */
export function monthsInText({ from, to }: MonthRange, language: Language): string {
  const last = `${nameOf(to, language)} ${to.slice(0, 4)}`;
  if (from === to) return last;
  const year = from.slice(0, 4) === to.slice(0, 4) ? '' : ` ${from.slice(0, 4)}`;
  return `${nameOf(from, language)}${year}–${last}`;
}

/** For a title or a label. */
export const formatMonths = (months: MonthRange, language: Language): string =>
  capitalised(monthsInText(months, language));

export const formatMonth = (month: YearMonth, language: Language): string =>
  formatMonths({ from: month, to: month }, language);
