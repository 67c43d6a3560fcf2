import { adminOnly } from '@laeretid/domain';
import { ContractsPage } from '@/components/contracts/ContractsPage';
import { OnlyFor } from '@/components/shell';

export default function ContractsScreen() {
  return (
    <OnlyFor roles={adminOnly}>
      <ContractsPage />
    </OnlyFor>
  );
}
