import type { Language, Phrase } from '../language';
import type { Ore } from '../money';
import { refuse } from '../problems';

export const grantStatuses = ['expected', 'claimed', 'paid', 'rejected'] as const;
export type GrantStatus = (typeof grantStatuses)[number];

export const grantStatusWords: Record<GrantStatus, Phrase> = {
  expected: { en: 'Expected', nb: 'Forventet' },
  claimed: { en: 'Claimed', nb: 'Krevd' },
  paid: { en: 'Paid', nb: 'Mottatt' },
  rejected: { en: 'Rejected', nb: 'Avslått' },
};

/** Why a period has no covered day. */
export const uncoveredCauses = ['suspended', 'cancelled', 'completed', 'overlap'] as const;
export type UncoveredCause = (typeof uncoveredCauses)[number];

const uncoveredWords: Record<UncoveredCause, Phrase> = {
  suspended: { en: 'contract suspended', nb: 'lærekontrakten er i avbrudd' },
  cancelled: { en: 'contract cancelled', nb: 'lærekontrakten er hevet' },
  completed: { en: 'contract completed', nb: 'lærekontrakten er fullført' },
  overlap: { en: 'covered by another contract', nb: 'dekket av en annen lærekontrakt' },
};

export const noRateWords: Phrase = { en: 'No rate set', nb: 'Ingen sats satt' };

export interface GrantStanding {
  status: GrantStatus;
  /** Set when the contract, and not the county, is why the period is rejected. */
  uncovered: UncoveredCause | null;
}

export const describeRejection = (
  { uncovered, rejectReason }: Pick<GrantStanding, 'uncovered'> & { rejectReason: string | null },
  language: Language,
): string | null => (uncovered ? uncoveredWords[uncovered][language] : rejectReason);

/** Such a period is worked out again at every change. Any other has been before the county, and keeps its amount. */
export const followsContract = ({ status, uncovered }: GrantStanding): boolean =>
  status === 'expected' || uncovered !== null;

const allowedFrom = { claim: 'expected', pay: 'claimed', reject: 'claimed', reopen: 'rejected' } as const;
export type GrantAction = keyof typeof allowedFrom;

export const allowsGrantAction = ({ status, uncovered }: GrantStanding, action: GrantAction): boolean =>
  status === allowedFrom[action] && uncovered === null;

export function assertGrantAction(period: GrantStanding & { amountOre: Ore | null }, action: GrantAction): void {
  if (period.status === 'paid') refuse('grant_paid_is_final');
  if (period.uncovered) refuse('grant_has_no_days');
  if (!allowsGrantAction(period, action)) refuse(`grant_cannot_${action}`);
  if (period.amountOre === null) refuse('grant_has_no_rate');
}
