import { GrantsPage } from '@/components/grants/GrantsPage';
import { YearSummary } from '@/components/grants/YearSummary';

export default function GrantsScreen() {
  return (
    <GrantsPage>
      <YearSummary />
    </GrantsPage>
  );
}
