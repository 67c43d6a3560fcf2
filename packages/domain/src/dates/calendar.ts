/** A day as `YYYY-MM-DD`. Such strings compare in calendar order. */
export type IsoDate = string;

const DAY_MS = 86_400_000;

const pad = (value: number, width = 2) => String(value).padStart(width, '0');
export const yearOf = (date: IsoDate) => Number(date.slice(0, 4));
const monthOf = (date: IsoDate) => Number(date.slice(5, 7));
const dayOf = (date: IsoDate) => Number(date.slice(8, 10));
const utcMidnight = (date: IsoDate) => Date.UTC(yearOf(date), monthOf(date) - 1, dayOf(date));

export const toIsoDate = (year: number, month: number, day: number): IsoDate =>
  `${pad(year, 4)}-${pad(month)}-${pad(day)}`;

export const daysInMonth = (date: IsoDate): number => new Date(Date.UTC(yearOf(date), monthOf(date), 0)).getUTCDate();

/** True for a day that exists, in the years 1900 to 2199. */
export function isIsoDate(text: string): boolean {
  return /^(19|20|21)\d\d-(0[1-9]|1[0-2])-\d\d$/.test(text) && dayOf(text) >= 1 && dayOf(text) <= daysInMonth(text);
}

export const startOfMonth = (date: IsoDate): IsoDate => `${date.slice(0, 8)}01`;
export const endOfMonth = (date: IsoDate): IsoDate => `${date.slice(0, 8)}${daysInMonth(date)}`;

export const addDays = (date: IsoDate, days: number): IsoDate =>
  new Date(utcMidnight(date) + days * DAY_MS).toISOString().slice(0, 10);

/** Stops at the month's end, so always count from the original date: 31.08 + 6 is 28.02, and + 12 is 31.08. */
export function addMonths(date: IsoDate, months: number): IsoDate {
  const monthsSinceYearZero = yearOf(date) * 12 + monthOf(date) - 1 + months;
  const year = Math.floor(monthsSinceYearZero / 12);
  const month = (monthsSinceYearZero % 12) + 1;
  return toIsoDate(year, month, Math.min(dayOf(date), daysInMonth(toIsoDate(year, month, 1))));
}

export const daysBetween = (from: IsoDate, to: IsoDate): number => (utcMidnight(to) - utcMidnight(from)) / DAY_MS;

export const earlierOf = (a: IsoDate, b: IsoDate): IsoDate => (a < b ? a : b);
export const laterOf = (a: IsoDate, b: IsoDate): IsoDate => (a > b ? a : b);
