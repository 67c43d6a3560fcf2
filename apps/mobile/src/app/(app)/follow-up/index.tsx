import { ContractLog } from '@/components/follow-up/ContractLog';
import { StandingsPage } from '@/components/follow-up/StandingsPage';
import { useLoadedApprenticeship } from '@/components/people/apprenticeship';
import { PageFrame, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';

function OwnLog() {
  const { t } = useWords();
  const apprenticeship = useLoadedApprenticeship(useMe().id);
  return (
    <PageFrame title={t('followUp.title')} subtitle={apprenticeship.data?.contract?.companyName}>
      <QueryGate query={apprenticeship}>{({ contract }) => <ContractLog contract={contract} />}</QueryGate>
    </PageFrame>
  );
}

export default function FollowUpScreen() {
  return useMe().role === 'apprentice' ? <OwnLog /> : <StandingsPage />;
}
