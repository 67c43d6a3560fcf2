import type { Contract } from '@laeretid/domain';
import { useLocalSearchParams } from 'expo-router';
import { ContractHistory, ContractOverview } from '@/components/contracts/ContractOverview';
import { ActionButton, Inline, PageFrame, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { useContract } from '@/services/contracts';

function Shortcuts({ contract, isAdmin }: { contract: Contract; isAdmin: boolean }) {
  const { t } = useWords();
  const { id, apprenticeId, companyId, activatedAt } = contract;
  const tab = (path: '' | '/evaluations' | '/follow-up' | '/grants') =>
    `/apprentices/${apprenticeId}${path}?contract=${id}` as const;
  return (
    <Inline gap="xs">
      <ActionButton variant="text" icon="apprentice" label={t('contracts.apprentice')} href={tab('')} />
      {isAdmin && (
        <ActionButton variant="text" icon="company" label={t('contracts.company')} href={`/companies/${companyId}`} />
      )}
      {activatedAt && (
        <ActionButton variant="text" icon="evaluation" label={t('shell.evaluations')} href={tab('/evaluations')} />
      )}
      {activatedAt && (
        <ActionButton variant="text" icon="followUp" label={t('shell.followUp')} href={tab('/follow-up')} />
      )}
      {activatedAt && isAdmin && (
        <ActionButton variant="text" icon="grant" label={t('shell.grants')} href={tab('/grants')} />
      )}
    </Inline>
  );
}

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
            <Shortcuts contract={loaded} isAdmin={isAdmin} />
            <ContractHistory contract={loaded} />
          </>
        )}
      </QueryGate>
    </PageFrame>
  );
}
