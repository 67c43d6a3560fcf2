import type { GrantDocumentFormat } from '@laeretid/domain';
import { ActionButton } from '@/components/ui';
import { useWords } from '@/i18n';

type Props = { of: string; save: (format: GrantDocumentFormat) => Promise<void>; compact?: boolean };

export function DownloadButtons({ of, save, compact }: Props) {
  const { t } = useWords();
  const button = (format: GrantDocumentFormat, icon: 'pdf' | 'table', label: string) => (
    <ActionButton
      compact={compact}
      variant="outlined"
      icon={icon}
      label={label}
      spokenLabel={t('grants.rowAction', { action: label, row: of })}
      onPress={() => save(format)}
    />
  );
  return (
    <>
      {button('pdf', 'pdf', t('grants.pdf'))}
      {button('xlsx', 'table', t('grants.spreadsheet'))}
    </>
  );
}
