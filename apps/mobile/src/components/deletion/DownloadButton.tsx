import { ActionButton } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { downloadData } from '@/services/deletion';

export function DownloadButton({ personId }: { personId: string }) {
  const { t } = useWords();
  const label = useMe().id === personId ? t('deletion.download.mine') : t('deletion.download.theirs');
  return <ActionButton variant="outlined" icon="download" label={label} onPress={() => downloadData(personId)} />;
}
