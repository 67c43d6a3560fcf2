import { isIsoDate, toIsoDate, type IsoDate } from './calendar';

const osloClock = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Oslo',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

// Reads the digits out of format(), because formatToParts is unreliable on Hermes.
function inOslo(instant: Date): { date: IsoDate; time: string } {
  const [day, month, year, hour, minute] = osloClock.format(instant).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export const todayInOslo = (now: Date = new Date()): IsoDate => inOslo(now).date;

export const dayInOslo = (timestamp: string): IsoDate => inOslo(new Date(timestamp)).date;

export const formatDate = (date: IsoDate): string => `${date.slice(8, 10)}.${date.slice(5, 7)}.${date.slice(0, 4)}`;

/** `01.02.2026 14:05`, in Oslo time. */
export function formatTimestamp(timestamp: string): string {
  const { date, time } = inOslo(new Date(timestamp));
  return `${formatDate(date)} ${time}`;
}

/** Reads `1.2.2026`, `01022026` or `2026-02-01`; null for anything else, or for a day that does not exist. */
export function parseTypedDate(typed: string): IsoDate | null {
  const text = typed.trim();
  const dayFirst = /^(\d{1,2})\. ?(\d{1,2})\. ?(\d{4})$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text);
  const date = dayFirst ? toIsoDate(Number(dayFirst[3]), Number(dayFirst[2]), Number(dayFirst[1])) : text;
  return isIsoDate(date) ? date : null;
}
