import { adminOnly } from '@laeretid/domain';
import { ContractGrants } from '@/components/grants/ContractGrants';
import { useApprenticeship } from '@/components/people/apprenticeship';
import { OnlyFor } from '@/components/shell';
import { Blank } from '@/components/ui';
import { useWords } from '@/i18n';

export default function GrantsTab() {
  const { t } = useWords();
  const { contract } = useApprenticeship();
  return (
    <OnlyFor roles={adminOnly}>
      {contract ? (
        <ContractGrants contract={contract} />
      ) : (
        <Blank icon="grant" title={t('grants.tab.empty')} message={t('grants.tab.emptyMessage')} />
      )}
    </OnlyFor>
  );
}
