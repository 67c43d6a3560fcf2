import { formatTimestamp, noticeKinds, noticePath } from '@laeretid/domain';
import type { Href } from 'expo-router';
import { ActionButton, ListPage, ListRow } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { useUnread } from '@/services/home';
import { markNoticesRead, useNotices } from '@/services/notices';

export default function NoticesScreen() {
  const { t, say } = useWords();
  const { role } = useMe();
  const notices = useNotices();
  const hasUnread = !!useUnread().data?.unreadNotices || notices.data?.some(({ readAt }) => !readAt);

  return (
    <ListPage
      title={t('shell.notices')}
      actions={
        hasUnread && (
          <ActionButton
            compact
            variant="outlined"
            icon="check"
            label={t('notices.markAll')}
            onPress={() => markNoticesRead()}
          />
        )
      }
      list={notices}
      empty={{ icon: 'notice', title: t('notices.empty.title'), message: t('notices.empty.message') }}
      renderRow={(notice) => (
        <ListRow
          title={say(noticeKinds[notice.kind])}
          subtitle={role === 'apprentice' ? null : notice.apprenticeName}
          detail={formatTimestamp(notice.createdAt)}
          bold={!notice.readAt}
          pills={[!notice.readAt && { label: t('notices.new'), tone: 'info' }]}
          href={noticePath(notice) as Href}
          // Offline the record still opens, and the notice stays new.
          onPress={() => void (notice.readAt ?? markNoticesRead(notice.id).catch(() => {}))}
        />
      )}
    />
  );
}
