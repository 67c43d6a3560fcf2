import { formatDate, type AttentionGroup, type AttentionItem } from '@laeretid/domain';
import type { Href } from 'expo-router';
import { ListRow } from '@/components/ui';
import { useWords } from '@/i18n';

function recordOf(group: AttentionGroup, id: string): Href {
  if (group === 'overdueEvaluations') return `/evaluations?due=overdue&companyId=${id}`;
  if (group === 'noContact') return `/companies/${id}`;
  return group === 'unacknowledged' ? `/evaluations/${id}` : `/contracts/${id}`;
}

export function AttentionRow({ group, item }: { group: AttentionGroup; item: AttentionItem }) {
  const { t } = useWords();
  const why = t(`contracts.attention.${group}.row`, { date: formatDate(item.date ?? ''), count: item.count ?? 0 });
  return (
    <ListRow
      title={item.name}
      subtitle={item.companyName ? `${why} · ${item.companyName}` : why}
      href={recordOf(group, item.id)}
    />
  );
}
