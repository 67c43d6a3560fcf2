import type { IsoDate } from '../dates';
import { fractionOf, type Ore } from '../money';
import { inForceOn } from './plan';
import type { GrantShare } from './schemas';

type DatedShare = Pick<GrantShare, 'companyId' | 'validFrom' | 'sharePct'>;

/** The company's own percentage if it has one on that day, or else the office's. Null when neither is set. */
export function sharePctOn(shares: readonly DatedShare[], companyId: string, day: IsoDate): number | null {
  const pctOf = (owner: string | null) =>
    inForceOn(
      shares.filter((share) => share.companyId === owner),
      day,
    )?.sharePct;
  return pctOf(companyId) ?? pctOf(null) ?? null;
}

/** The first day of a contract on which two sets of shares give its company different percentages, if there is one. */
export function firstShareChange(
  before: readonly DatedShare[],
  after: readonly DatedShare[],
  { companyId, startDate, endDate }: { companyId: string; startDate: IsoDate; endDate: IsoDate },
): { day: IsoDate; from: number | null; to: number | null } | undefined {
  const own = (shares: readonly DatedShare[]) => shares.filter((share) => (share.companyId ?? companyId) === companyId);
  const [was, is] = [own(before), own(after)];
  return [startDate, ...[...was, ...is].map(({ validFrom }) => validFrom)]
    .filter((day) => day >= startDate && day <= endDate)
    .sort()
    .map((day) => ({ day, from: sharePctOn(was, companyId, day), to: sharePctOn(is, companyId, day) }))
    .find(({ from, to }) => from !== to);
}

/** The company's part is rounded, and the office's is the rest, so the two add up. */
export function splitGrant(receivedOre: Ore, sharePct: number): { companyOre: Ore; officeOre: Ore } {
  const companyOre = fractionOf(receivedOre, sharePct, 100);
  return { companyOre, officeOre: receivedOre - companyOre };
}
