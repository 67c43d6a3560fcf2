import { useLocalSearchParams } from 'expo-router';
import { ThreadView } from '@/components/messages/ThreadView';
import { PageFrame, QueryGate, readableData } from '@/components/ui';
import { useWords } from '@/i18n';
import { useThread } from '@/services/messages';

export default function ThreadScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useThread(id);
  const thread = readableData(query);
  if (thread) return <ThreadView key={id} thread={thread} />;
  return (
    <PageFrame width="form" title={t('messages.title')} back="/messages">
      <QueryGate query={query}>{() => null}</QueryGate>
    </PageFrame>
  );
}
