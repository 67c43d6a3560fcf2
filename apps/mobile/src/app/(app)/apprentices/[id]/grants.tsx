import { ContractGrants } from '@/components/grants/ContractGrants';
import { useApprenticeship } from '@/components/people/apprenticeship';
import { Blank } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';

export default function GrantsTab() {
  const { t } = useWords();
  const { contract } = useApprenticeship();
  if (useMe().role !== 'admin')
    return <Blank icon="lock" title={t('common.notAllowed.title')} message={t('common.notAllowed.message')} />;
  if (!contract) return <Blank icon="grant" title={t('grants.tab.empty')} message={t('grants.tab.emptyMessage')} />;
  return <ContractGrants contract={contract} />;
}
