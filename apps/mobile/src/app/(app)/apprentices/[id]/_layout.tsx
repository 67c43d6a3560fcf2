import { useLocalSearchParams } from 'expo-router';
import { ApprenticeTabs } from '@/components/people/ApprenticeTabs';
import { ApprenticeshipContext, useLoadedApprenticeship } from '@/components/people/apprenticeship';
import { CurrentTab } from '@/components/shell';
import { PageFrame, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';

export default function ApprenticeLayout() {
  const { t } = useWords();
  const { role } = useMe();
  const { id } = useLocalSearchParams<{ id: string }>();
  const apprenticeship = useLoadedApprenticeship(id);
  const { name, person, contract } = apprenticeship.data ?? {};

  return (
    <PageFrame
      title={name ?? t('people.apprentice')}
      subtitle={[contract?.trade ?? person?.trade, contract?.companyName].filter(Boolean).join(' · ')}
      back={role === 'apprentice' ? '/' : '/apprentices'}
    >
      <QueryGate query={apprenticeship}>
        {(loaded) => (
          <ApprenticeshipContext value={loaded}>
            <ApprenticeTabs />
            <CurrentTab />
          </ApprenticeshipContext>
        )}
      </QueryGate>
    </PageFrame>
  );
}
