import { adminOnly } from '@laeretid/domain';
import { ExpiredSection } from '@/components/deletion/ExpiredSection';
import { OnlyFor } from '@/components/shell';
import { PageFrame } from '@/components/ui';
import { useWords } from '@/i18n';

export default function RetentionScreen() {
  const { t } = useWords();
  return (
    <OnlyFor roles={adminOnly}>
      <PageFrame
        title={t('deletion.retention.title')}
        subtitle={t('deletion.retention.subtitle')}
        back="/deletion-requests"
      >
        <ExpiredSection kind="contracts" />
        <ExpiredSection kind="persons" />
      </PageFrame>
    </OnlyFor>
  );
}
