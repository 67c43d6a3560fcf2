import { describeRejection, describeWorking, formatDate, formatNok, type GrantPeriod } from '@laeretid/domain';
import type { Words } from '@/i18n';
import { kroner, signed } from './amounts';

export const datesOf = ({ periodStart, periodEnd }: GrantPeriod) =>
  `${formatDate(periodStart)}–${formatDate(periodEnd)}`;

/** What has happened to a period, in the order that it happened. */
export function storyOf(period: GrantPeriod, { t, language }: Words): string[] {
  const { claimedAt, paidAt, receivedNok, settled } = period;
  const reason = describeRejection(period, language);
  const settlement =
    settled && t('grants.period.settledOn', { amount: kroner(settled.amountNok), date: formatDate(settled.date) });
  return [
    claimedAt && t('grants.period.claimedOn', { date: formatDate(claimedAt) }),
    paidAt && receivedNok && t('grants.period.paidOn', { amount: kroner(receivedNok), date: formatDate(paidAt) }),
    reason && t('grants.period.rejectedFor', { reason }),
    period.reopened && t('grants.period.reopened'),
    settled?.note ? `${settlement}: ${settled.note}` : settlement,
  ].filter((line): line is string => !!line);
}

export function differenceOf({ toSettle }: GrantPeriod, { t }: Words): string | null {
  if (!toSettle) return null;
  const { dueNok, differenceNok, working } = toSettle;
  if (dueNok === null || differenceNok === null) return t('grants.period.nowNoRate');
  return t('grants.period.nowGives', {
    working: describeWorking(working) ?? formatNok(dueNok),
    difference: signed(differenceNok),
  });
}
