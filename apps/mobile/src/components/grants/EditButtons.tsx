import { ActionButton } from '@/components/ui';
import { useWords } from '@/i18n';

type Props = { kind: 'rate' | 'share'; row: string; onCorrect: () => void; onRemove: () => unknown };

export function EditButtons({ kind, row, onCorrect, onRemove }: Props) {
  const { t } = useWords();
  const label = (action: 'correct' | 'remove') => t('grants.rowAction', { action: t(`grants.${kind}.${action}`), row });
  return (
    <>
      <ActionButton compact iconOnly variant="text" icon="edit" label={label('correct')} onPress={onCorrect} />
      <ActionButton compact iconOnly variant="text" icon="delete" label={label('remove')} onPress={onRemove} />
    </>
  );
}
