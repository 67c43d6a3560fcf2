import { useLocalSearchParams } from 'expo-router';
import { logHref } from '@/components/follow-up/links';
import { NoteCard } from '@/components/follow-up/NoteCard';
import { ActionButton, ButtonGroup, PageFrame, QueryGate, readableData, RowGroup } from '@/components/ui';
import { useWords } from '@/i18n';
import { useNote } from '@/services/follow-up';

export default function NoteScreen() {
  const { t } = useWords();
  const { id } = useLocalSearchParams<{ id: string }>();
  const note = useNote(id);
  const { apprenticeName, companyName } = readableData(note) ?? {};
  return (
    <PageFrame width="form" title={apprenticeName ?? t('followUp.note')} subtitle={companyName} back="/follow-up">
      <QueryGate query={note}>
        {(loaded) => (
          <>
            <RowGroup>
              <NoteCard note={loaded} />
            </RowGroup>
            <ButtonGroup>
              <ActionButton variant="outlined" label={t('followUp.openLog')} href={logHref(loaded)} />
            </ButtonGroup>
          </>
        )}
      </QueryGate>
    </PageFrame>
  );
}
