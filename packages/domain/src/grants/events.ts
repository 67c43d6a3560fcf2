import type { HistoryField } from '../history/field';
import type { Phrase } from '../language';

export const grantHistoryActions = {
  grant_claimed: { en: 'Grant claimed', nb: 'Tilskudd krevd' },
  grant_paid: { en: 'Grant paid', nb: 'Tilskudd mottatt' },
  grant_rejected: { en: 'Grant rejected', nb: 'Tilskudd avslått' },
  grant_reopened: { en: 'Grant set to expected again', nb: 'Tilskudd satt til forventet igjen' },
  grant_settled: { en: 'Grant difference settled', nb: 'Differanse i tilskudd gjort opp' },
  grant_rate_changed: { en: 'Grants worked out with a changed rate', nb: 'Tilskudd beregnet med endret sats' },
  grant_share_changed: { en: "The company's share changed", nb: 'Bedriftens andel endret' },
} as const satisfies Record<string, Phrase>;

export const grantHistoryFields = {
  grantClaimNumber: { kind: 'text', en: 'Claim number', nb: 'Kravnummer' },
  grantFrom: { kind: 'date', en: 'From', nb: 'Fra' },
  grantTo: { kind: 'date', en: 'To', nb: 'Til' },
  grantSharePct: { kind: 'percent', en: "Company's share", nb: 'Bedriftens andel' },
  grantAmount: { kind: 'money', en: 'Amount', nb: 'Beløp' },
  grantReceived: { kind: 'money', en: 'Received', nb: 'Mottatt beløp' },
  grantDifference: { kind: 'money', en: 'Difference', nb: 'Differanse' },
  grantDate: { kind: 'date', en: 'Date', nb: 'Dato' },
} as const satisfies Record<string, HistoryField>;
