import { formatTimestamp, type Thread } from '@laeretid/domain';
import { ListRow } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';

export const namesOfOthers = ({ participants }: Thread, myId: string) =>
  participants.flatMap(({ id, name }) => (id === myId ? [] : name)).join(', ');

export function ThreadRow({ thread }: { thread: Thread }) {
  const { t } = useWords();
  const me = useMe();
  const count = thread.unreadCount;
  return (
    <ListRow
      title={thread.subject}
      subtitle={namesOfOthers(thread, me.id)}
      detail={formatTimestamp(thread.lastMessageAt)}
      bold={count > 0}
      pills={[count > 0 && { label: t('messages.unread', { count }), tone: 'info' }]}
      href={`/messages/${thread.id}`}
    />
  );
}
