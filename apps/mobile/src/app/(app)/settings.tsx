import { adminOnly } from '@laeretid/domain';
import { SettingsForm } from '@/components/offices/SettingsForm';
import { OnlyFor } from '@/components/shell';
import { PageFrame, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { useOffice } from '@/services/offices';

export default function SettingsScreen() {
  const { t } = useWords();
  const office = useOffice();
  return (
    <OnlyFor roles={adminOnly}>
      <PageFrame width="form" title={t('shell.settings')}>
        <QueryGate query={office}>{(loaded) => <SettingsForm office={loaded} />}</QueryGate>
      </PageFrame>
    </OnlyFor>
  );
}
