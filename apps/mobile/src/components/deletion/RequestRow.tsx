import { roleWords, type DeletionRequest } from '@laeretid/domain';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui';
import { useWords } from '@/i18n';
import { deadlinePill, statusPill } from './requestPills';
import { dayOf } from './RequestState';

type Props = { request: DeletionRequest; title?: string; trailing?: ReactNode };

export function RequestRow({ request, title, trailing }: Props) {
  const words = useWords();
  const { t, say } = words;
  const { id, personRole, requestedAt, decidedAt } = request;
  const facts = [
    say(roleWords[personRole]),
    t('deletion.receivedOn', { date: dayOf(requestedAt) }),
    decidedAt && t('deletion.answeredOn', { date: dayOf(decidedAt) }),
  ];
  return (
    <ListRow
      title={title ?? request.personName}
      subtitle={facts.filter(Boolean).join(' · ')}
      pills={[!!decidedAt && statusPill(request, words), deadlinePill(request, words)]}
      href={`/deletion-requests/${id}`}
      trailing={trailing}
    />
  );
}
