import type { ProblemWording } from '../problems/wording';

export const grantProblems = {
  invalid_month: { en: 'Enter a month, such as 2026-08.', nb: 'Oppgi en måned, for eksempel 2026-08.' },
  months_out_of_order: {
    en: 'The last month cannot be before the first.',
    nb: 'Siste måned kan ikke være før den første.',
  },
  grant_cannot_claim: { en: 'Only an expected period can be claimed.', nb: 'Bare en forventet periode kan kreves.' },
  grant_cannot_pay: {
    en: 'Only a claimed period can be marked paid.',
    nb: 'Bare en krevd periode kan merkes som mottatt.',
  },
  grant_cannot_reject: { en: 'Only a claimed period can be rejected.', nb: 'Bare en krevd periode kan avslås.' },
  grant_cannot_reopen: {
    en: 'Only a period that the county rejected can be set to expected again.',
    nb: 'Bare en periode som fylket har avslått, kan settes til forventet igjen.',
  },
  grant_paid_is_final: { en: 'The period is paid, and paid is final.', nb: 'Perioden er mottatt, og det er endelig.' },
  grant_has_no_days: {
    en: 'The contract covers no day of this period, so there is nothing to claim.',
    nb: 'Lærekontrakten dekker ingen dager i perioden, så det er ingenting å kreve.',
  },
  grant_has_no_rate: {
    en: "No rate set for this period. Add a rate for the contract's scheme first.",
    nb: 'Ingen sats er satt for perioden. Legg først inn en sats for tilskuddsordningen.',
  },
  grant_nothing_to_settle: {
    en: 'This period has no difference to settle.',
    nb: 'Perioden har ingen differanse å gjøre opp.',
  },
  grant_difference_changed: {
    en: 'The difference has changed since it was shown. Look at it again.',
    nb: 'Differansen er endret siden den ble vist. Se over den på nytt.',
  },
  rate_exists: {
    en: '{scheme} already has a rate from {date}. Correct that one.',
    nb: '{scheme} har allerede en sats fra {date}. Rett den i stedet.',
  },
  share_exists: {
    en: 'A share is already set from {date}. Correct that one.',
    nb: 'Det er allerede satt en andel fra {date}. Rett den i stedet.',
  },
  share_missing: {
    en: "No share is set for {date}. Set the companies' share first.",
    nb: 'Ingen andel er satt for {date}. Sett bedriftenes andel først.',
  },
  claim_is_empty: {
    en: 'Nothing is left to claim for these months. Someone else may have claimed it.',
    nb: 'Det er ingenting igjen å kreve for disse månedene. Noen andre kan ha krevd det.',
  },
  claim_changed: {
    en: 'The periods have changed since you reviewed them, so nothing was claimed. Review them again.',
    nb: 'Periodene er endret siden du så over dem, så ingenting ble krevd. Se over dem på nytt.',
  },
  claim_is_answered: {
    en: 'Every row of this claim is already paid or rejected.',
    nb: 'Alle radene i kravet er allerede mottatt eller avslått.',
  },
} as const satisfies Record<string, ProblemWording>;
