import { adminOnly } from '@laeretid/domain';
import { RequestLists } from '@/components/deletion/RequestLists';
import { OnlyFor } from '@/components/shell';

export default function DeletionRequestsScreen() {
  return (
    <OnlyFor roles={adminOnly}>
      <RequestLists />
    </OnlyFor>
  );
}
