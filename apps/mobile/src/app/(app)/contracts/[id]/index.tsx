import { useLocalSearchParams } from 'expo-router';
import { ContractLinks } from '@/components/contracts/ContractLinks';
import { ContractHistory, ContractOverview } from '@/components/contracts/ContractOverview';
import { PageFrame, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { useContract } from '@/services/contracts';

export default function ContractScreen() {
  const { t } = useWords();
  const isAdmin = useMe().role === 'admin';
  const contract = useContract(useLocalSearchParams<{ id: string }>().id);
  return (
    <PageFrame
      title={contract.data?.apprenticeName ?? t('contracts.one')}
      subtitle={contract.data && t('contracts.one')}
      back={isAdmin ? '/contracts' : '/'}
    >
      <QueryGate query={contract}>
        {(loaded) => (
          <>
            <ContractOverview contract={loaded} />
            <ContractLinks contract={loaded} />
            <ContractHistory contract={loaded} />
          </>
        )}
      </QueryGate>
    </PageFrame>
  );
}
