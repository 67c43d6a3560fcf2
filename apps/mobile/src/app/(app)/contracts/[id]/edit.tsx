import { adminOnly } from '@laeretid/domain';
import { useLocalSearchParams } from 'expo-router';
import { ContractForm } from '@/components/contracts/ContractForm';
import { OnlyFor } from '@/components/shell';
import { PageFrame, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { useContract } from '@/services/contracts';

export default function EditContractScreen() {
  const { t } = useWords();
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
        <QueryGate query={contract}>{(stored) => <ContractForm stored={stored} />}</QueryGate>
      </PageFrame>
    </OnlyFor>
  );
}
