import { adminOnly } from '@laeretid/domain';
import { CompanyApprentices } from '@/components/people/CompanyApprentices';
import { OfficeApprentices } from '@/components/people/OfficeApprentices';
import { OnlyFor } from '@/components/shell';
import { useMe } from '@/services/api';

export default function ApprenticesScreen() {
  if (useMe().role === 'company_contact') return <CompanyApprentices />;
  return (
    <OnlyFor roles={adminOnly}>
      <OfficeApprentices />
    </OnlyFor>
  );
}
