import { adminOnly } from '@laeretid/domain';
import { ImportPage } from '@/components/imports/ImportPage';
import { OnlyFor } from '@/components/shell';

export default function ImportScreen() {
  return (
    <OnlyFor roles={adminOnly}>
      <ImportPage />
    </OnlyFor>
  );
}
