import { CounterTile } from '@/components/ui';
import { useWords } from '@/i18n';

export function UnreadTile({ count }: { count: number }) {
  const { t } = useWords();
  return <CounterTile icon="message" tone="info" label={t('home.unreadMessages')} value={count} href="/messages" />;
}
