import { halfYearOf, monthsAfter, todayInOslo, yearMonthOf, type MonthRange } from '@laeretid/domain';

const OFFERED = 12;

/** This half-year at 0, the one before it at 1, and so on. */
export const halfYearsAgo = (count: number): MonthRange =>
  halfYearOf(monthsAfter(yearMonthOf(todayInOslo()), -6 * count));

/** The latest half-years and any others that are given, newest first. */
export function halfYearsWith(others: MonthRange[]): MonthRange[] {
  const recent = Array.from({ length: OFFERED }, (_, index) => halfYearsAgo(index));
  return [...new Set([...recent, ...others].map(({ from }) => halfYearOf(from).from))].sort().reverse().map(halfYearOf);
}
