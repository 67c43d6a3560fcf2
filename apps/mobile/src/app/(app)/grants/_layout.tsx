import { adminOnly } from '@laeretid/domain';
import { OnlyFor, Pages } from '@/components/shell';

export default function GrantsLayout() {
  return (
    <OnlyFor roles={adminOnly}>
      <Pages />
    </OnlyFor>
  );
}
