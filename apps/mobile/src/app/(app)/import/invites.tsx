import { adminOnly } from '@laeretid/domain';
import { InvitesPage } from '@/components/imports/InvitesPage';
import { OnlyFor } from '@/components/shell';

export default function InvitesScreen() {
  return (
    <OnlyFor roles={adminOnly}>
      <InvitesPage />
    </OnlyFor>
  );
}
