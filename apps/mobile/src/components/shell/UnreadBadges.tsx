import { CountBadge } from '@/components/ui';
import { useUnread } from '@/services/home';

export function MessagesBadge() {
  return <CountBadge count={useUnread().data?.unreadMessages} />;
}

export function NoticesBadge() {
  return <CountBadge count={useUnread().data?.unreadNotices} />;
}

export function UnreadBadge() {
  const { data } = useUnread();
  return <CountBadge count={data && data.unreadMessages + data.unreadNotices} />;
}
