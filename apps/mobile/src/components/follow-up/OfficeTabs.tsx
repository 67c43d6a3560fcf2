import { TabStrip } from '@/components/ui';
import { useWords } from '@/i18n';

export function OfficeTabs() {
  const { t } = useWords();
  return (
    <TabStrip
      label={t('followUp.title')}
      tabs={[
        { label: t('followUp.tab.apprentices'), href: '/follow-up' },
        { label: t('followUp.tab.notes'), href: '/follow-up/notes' },
      ]}
    />
  );
}
