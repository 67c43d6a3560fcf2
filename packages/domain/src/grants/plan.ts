import { percentageOn, type Contract } from '../contracts';
import { daysInMonth, earlierOf, endOfMonth, laterOf, type IsoDate } from '../dates';
import { formatNok, fractionOf, nokToOre, oreToNok, type Nok, type Ore } from '../money';
import { firstDayOf, monthsAfter, yearMonthOf, type YearMonth } from './months';
import type { GrantWorking } from './schemas';
import type { UncoveredCause } from './status';
import { sumOf } from './sums';

/** What a contract's grants depend on. */
export type GrantTerms = Pick<
  Contract,
  'id' | 'apprenticeId' | 'startDate' | 'endDate' | 'lastDay' | 'status' | 'breaks' | 'percentages' | 'scheme'
> & { grantsClaimedUntil: IsoDate | null };

export interface DatedRate {
  scheme: string;
  validFrom: IsoDate;
  monthlyAmountNok: Nok;
}

export interface PlannedGrant {
  contractId: string;
  month: YearMonth;
  periodStart: IsoDate;
  periodEnd: IsoDate;
  scheme: string;
  rateOre: Ore | null;
  positionPct: number;
  daysCovered: number;
  monthDays: number;
  /** Null without a rate, unless no day is covered. */
  amountOre: Ore | null;
  uncovered: UncoveredCause | null;
}

/** Of entries that each hold from a date, the one in force on `day`. */
export const inForceOn = <T extends { validFrom: IsoDate }>(entries: readonly T[], day: IsoDate): T | undefined =>
  entries.reduce<T | undefined>(
    (latest, entry) => (entry.validFrom <= day && (!latest || entry.validFrom > latest.validFrom) ? entry : latest),
    undefined,
  );

export const grantAmount = (rateOre: Ore, positionPct: number, daysCovered: number, monthDays: number): Ore =>
  fractionOf(rateOre, positionPct * daysCovered, 100 * monthDays);

/** `10 000,00 × 80 % × 15/30 = 4 000,00`, or null without a rate. */
export function describeWorking({ rateNok, positionPct, daysCovered, monthDays }: GrantWorking): string | null {
  if (rateNok === null) return null;
  const amount = oreToNok(grantAmount(nokToOre(rateNok), positionPct, daysCovered, monthDays));
  return `${formatNok(rateNok)} × ${positionPct}\u00a0% × ${daysCovered}/${monthDays} = ${formatNok(amount)}`;
}

// A set of days in one month is a number with a bit for each day, the 1st being the lowest.
const firstDays = (count: number) => 2 ** count - 1;
const countDays = (days: number): number => (days === 0 ? 0 : 1 + countDays(days & (days - 1)));

function daysBefore(date: IsoDate | null, month: YearMonth, includingIt = false): number {
  if (date === null || yearMonthOf(date) > month) return firstDays(31);
  return yearMonthOf(date) < month ? 0 : firstDays(Number(date.slice(8)) - (includingIt ? 0 : 1));
}

function coverage(contract: GrantTerms, month: YearMonth, periodStart: IsoDate, periodEnd: IsoDate, taken: number) {
  const running =
    daysBefore(periodEnd, month, true) & ~daysBefore(periodStart, month) & daysBefore(contract.lastDay, month, true);
  const present = contract.breaks.reduce(
    (days, { firstDayAway, firstDayBack }) =>
      days & (daysBefore(firstDayAway, month) | ~daysBefore(firstDayBack, month)),
    running,
  );
  const days = present & ~taken;
  const ending = contract.status === 'cancelled' ? 'cancelled' : 'completed';
  const uncovered: UncoveredCause | null = days ? null : present ? 'overlap' : running ? 'suspended' : ending;
  return { days, uncovered };
}

const byStart = (a: GrantTerms, b: GrantTerms) => (a.startDate + a.id < b.startDate + b.id ? -1 : 1);

function planEveryMonth(contracts: readonly GrantTerms[], rates: readonly DatedRate[]) {
  const taken = new Map<string, number>();
  const planned = { kept: [] as PlannedGrant[], skipped: [] as PlannedGrant[] };
  for (const contract of [...contracts].sort(byStart)) {
    const scheme = contract.scheme ?? '';
    const ownRates = rates.filter((rate) => rate.scheme === scheme);
    const lastMonth = yearMonthOf(contract.endDate);
    for (let month = yearMonthOf(contract.startDate); month <= lastMonth; month = monthsAfter(month, 1)) {
      const periodStart = laterOf(firstDayOf(month), contract.startDate);
      const periodEnd = earlierOf(endOfMonth(periodStart), contract.endDate);
      const key = contract.apprenticeId + month;
      const alreadyTaken = taken.get(key) ?? 0;
      const { days, uncovered } = coverage(contract, month, periodStart, periodEnd, alreadyTaken);
      taken.set(key, alreadyTaken | days);

      const rate = inForceOn(ownRates, periodStart);
      const rateOre = rate ? nokToOre(rate.monthlyAmountNok) : null;
      const positionPct = percentageOn(contract.percentages, periodStart);
      const daysCovered = countDays(days);
      const monthDays = daysInMonth(periodStart);
      const amountOre = uncovered ? 0 : rateOre && grantAmount(rateOre, positionPct, daysCovered, monthDays);
      planned[periodEnd <= (contract.grantsClaimedUntil ?? '') ? 'skipped' : 'kept'].push({
        contractId: contract.id,
        month,
        periodStart,
        periodEnd,
        scheme,
        rateOre,
        positionPct,
        daysCovered,
        monthDays,
        amountOre,
        uncovered,
      });
    }
  }
  return planned;
}

/** The periods of these contracts. Give all of an apprentice's activated contracts together: a day never earns twice. */
export const planGrantPeriods = (contracts: readonly GrantTerms[], rates: readonly DatedRate[]): PlannedGrant[] =>
  planEveryMonth(contracts, rates).kept;

export interface SkippedGrants {
  periods: number;
  /** Of those, the ones that are not in the amount. */
  withoutRate: number;
  amountNok: Nok;
  firstMonth: YearMonth | null;
  lastMonth: YearMonth | null;
}

/** What the contracts' "Grants claimed until" dates leave out, for any number of apprentices. */
export function skippedGrants(contracts: readonly GrantTerms[], rates: readonly DatedRate[]): SkippedGrants {
  const skipped = planEveryMonth(contracts, rates).skipped.filter(({ uncovered }) => !uncovered);
  const months = [...new Set(skipped.map(({ month }) => month))].sort();
  return {
    periods: skipped.length,
    withoutRate: skipped.filter(({ amountOre }) => amountOre === null).length,
    amountNok: oreToNok(sumOf(skipped, ({ amountOre }) => amountOre)),
    firstMonth: months[0] ?? null,
    lastMonth: months.at(-1) ?? null,
  };
}
