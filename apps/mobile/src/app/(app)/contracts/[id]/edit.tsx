import { adminOnly, hasEnded } from '@laeretid/domain';
import { useLocalSearchParams } from 'expo-router';
import { ContractForm } from '@/components/contracts/ContractForm';
import { OnlyFor } from '@/components/shell';
import { Blank, PageFrame, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { useContract } from '@/services/contracts';

export default function EditContractScreen() {
  const { t, explain } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const contract = useContract(id);
  return (
    <OnlyFor roles={adminOnly}>
      <PageFrame
        width="form"
        title={t('contracts.edit')}
        subtitle={contract.data?.apprenticeName}
        back={`/contracts/${id}`}
      >
        <QueryGate query={contract}>
          {(stored) =>
            hasEnded(stored.status) ? (
              <Blank icon="lock" title={explain({ code: 'contract_read_only' })} />
            ) : (
              <ContractForm stored={stored} />
            )
          }
        </QueryGate>
      </PageFrame>
    </OnlyFor>
  );
}
