import {
  formatNok,
  grantStatuses,
  nokToOre,
  oreToNok,
  type GrantStatus,
  type GrantTotals,
  type Nok,
} from '@laeretid/domain';
import type { Tone } from '@/theme';

export const kroner = (nok: Nok) => `kr\u00a0${formatNok(nok)}`;

export const isZero = (nok: Nok) => nokToOre(nok) === 0;

export const hasAmounts = (totals: GrantTotals) => grantStatuses.some((status) => !isZero(totals[status]));

/** A difference, with its sign. */
export const signed = (nok: Nok) => (isZero(nok) || nok.startsWith('-') ? '' : '+') + formatNok(nok).replace('-', '−');

export const totalOf = (amounts: Nok[]) => oreToNok(amounts.reduce((sum, nok) => sum + nokToOre(nok), 0));

export const statusTones: Record<GrantStatus, Tone> = {
  expected: 'neutral',
  claimed: 'info',
  paid: 'good',
  rejected: 'wrong',
};
