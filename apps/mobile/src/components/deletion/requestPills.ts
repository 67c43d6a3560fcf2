import { answeredInTime, daysBetween, deletionStatusWords, todayInOslo, type DeletionRequest } from '@laeretid/domain';
import type { PillProps } from '@/components/ui';
import type { Words } from '@/i18n';

const statusTones = { pending: 'attention', approved: 'good', declined: 'neutral' } as const;

export const statusPill = ({ status }: DeletionRequest, { say }: Words): PillProps => ({
  label: say(deletionStatusWords[status]),
  tone: statusTones[status],
});

/** The days left to answer, or whether the answer came in time. */
export function deadlinePill({ dueDate, decidedAt }: DeletionRequest, { t }: Words): PillProps {
  if (decidedAt) {
    return answeredInTime({ dueDate, decidedAt })
      ? { label: t('deletion.inTime'), tone: 'info' }
      : { label: t('deletion.late'), tone: 'wrong' };
  }
  const days = daysBetween(todayInOslo(), dueDate);
  if (days < 0) return { label: t('deletion.daysOver', { count: -days }), tone: 'wrong' };
  if (days === 0) return { label: t('deletion.dueToday'), tone: 'wrong' };
  return { label: t('deletion.daysLeft', { count: days }), tone: days <= 7 ? 'attention' : 'info' };
}
