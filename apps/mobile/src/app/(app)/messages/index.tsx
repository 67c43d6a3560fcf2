import { ThreadRow } from '@/components/messages/ThreadRow';
import { ActionButton, CheckBox, ListPage } from '@/components/ui';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { useThreads } from '@/services/messages';

export default function MessagesScreen() {
  const { t } = useWords();
  const me = useMe();
  const [{ own }, setFilters] = useUrlFilters<{ own: 'true' }>();
  const threads = useThreads(own && me.id);
  return (
    <ListPage
      title={t('messages.title')}
      actions={<ActionButton icon="add" label={t('messages.new')} href="/messages/new" />}
      list={threads}
      empty={{ icon: 'message', title: t('messages.empty.title'), message: t('messages.empty.message') }}
      renderRow={(thread) => <ThreadRow thread={thread} />}
    >
      {me.role === 'admin' && (
        <CheckBox label={t('messages.own')} value={!!own} onChange={(on) => setFilters({ own: on ? 'true' : '' })} />
      )}
    </ListPage>
  );
}
