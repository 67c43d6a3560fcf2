import { adminOnly, attentionGroups, attentionThresholds, type AttentionGroup } from '@laeretid/domain';
import { useLocalSearchParams } from 'expo-router';
import { AttentionRow } from '@/components/contracts/AttentionRow';
import { DeadEnd, OnlyFor } from '@/components/shell';
import { ListPage } from '@/components/ui';
import { useWords } from '@/i18n';
import { useAttentionGroup } from '@/services/contracts';

function GroupPage({ group }: { group: AttentionGroup }) {
  const { t } = useWords();
  return (
    <ListPage
      title={t('contracts.attention.title')}
      subtitle={t(`contracts.attention.${group}`, attentionThresholds)}
      back="/"
      list={useAttentionGroup(group)}
      empty={{ icon: 'done', title: t('contracts.attention.nothing') }}
      renderRow={(item) => <AttentionRow group={group} item={item} />}
    />
  );
}

export default function AttentionScreen() {
  const params = useLocalSearchParams<{ group?: string }>();
  const group = attentionGroups.find((known) => known === params.group);
  return <OnlyFor roles={adminOnly}>{group ? <GroupPage group={group} /> : <DeadEnd reason="notFound" />}</OnlyFor>;
}
