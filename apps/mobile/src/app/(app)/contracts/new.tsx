import { adminOnly } from '@laeretid/domain';
import { useLocalSearchParams } from 'expo-router';
import { ContractForm } from '@/components/contracts/ContractForm';
import { OnlyFor } from '@/components/shell';
import { PageFrame } from '@/components/ui';
import { useWords } from '@/i18n';
import { usePerson } from '@/services/people';

export default function NewContractScreen() {
  const { t } = useWords();
  const { apprenticeId, companyId } = useLocalSearchParams<{ apprenticeId?: string; companyId?: string }>();
  const trade = usePerson(apprenticeId).data?.trade ?? undefined;
  return (
    <OnlyFor roles={adminOnly}>
      <PageFrame width="form" title={t('contracts.new')} back="/contracts">
        <ContractForm preset={{ apprenticeId, companyId, trade }} />
      </PageFrame>
    </OnlyFor>
  );
}
