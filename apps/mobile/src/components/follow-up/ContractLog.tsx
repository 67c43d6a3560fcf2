import { hasEnded, type Contract } from '@laeretid/domain';
import { useState } from 'react';
import { WaitingPanel } from '@/components/offline';
import { ActionButton, Blank, ButtonGroup, Callout, PagedRows, Pile, SelectBox } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { saveLogPdf, useFollowUpPeople, useNotes } from '@/services/follow-up';
import { keptText } from '@/services/offline';
import { NewNote, newNoteKey } from './NewNote';
import { NoteCard } from './NoteCard';
import { NoteFilters, useNoteFilter } from './NoteFilters';

function Log({ contract }: { contract: Contract }) {
  const { t } = useWords();
  const { role } = useMe();
  const { filter, filtered } = useNoteFilter();
  const notes = useNotes({ ...filter, contractId: contract.id });
  const people = useFollowUpPeople(contract.id).data?.items ?? [];
  const [writing, setWriting] = useState(() => keptText(newNoteKey(contract.id)) !== undefined);
  const closed = hasEnded(contract.status) || contract.apprenticeDeleted;
  const shown = notes.data ?? [];
  // Someone who has left is still the author of their notes.
  const authors = new Map([
    ...people.map(({ id, name }) => [id, name] as const),
    ...shown.map(({ authorId, authorName }) => [authorId, authorName] as const),
  ]);

  return (
    <Pile>
      {closed && <Callout tone="neutral" icon="lock" message={t('followUp.readOnly')} />}
      {writing ? (
        <NewNote contract={contract} earlierNotes={shown} onClose={() => setWriting(false)} />
      ) : (
        <ButtonGroup>
          {!closed && (
            <ActionButton
              icon="add"
              label={t(role === 'apprentice' ? 'followUp.newComment' : 'followUp.newNote')}
              onPress={() => setWriting(true)}
            />
          )}
          {shown.length > 0 && (
            <ActionButton
              variant="outlined"
              icon="pdf"
              label={t('followUp.pdf')}
              onPress={() => saveLogPdf(contract.id)}
            />
          )}
        </ButtonGroup>
      )}
      <WaitingPanel contractId={contract.id} />
      <NoteFilters
        authorBox={(box) => <SelectBox {...box} options={[...authors].map(([value, label]) => ({ value, label }))} />}
      />
      <PagedRows
        list={notes}
        renderRow={(note) => <NoteCard note={note} />}
        empty={
          filtered
            ? { icon: 'search', title: t('common.noMatches.title'), message: t('common.noMatches.message') }
            : { icon: 'followUp', title: t('followUp.empty.title'), message: t('followUp.empty.message') }
        }
      />
    </Pile>
  );
}

export function ContractLog({ contract }: { contract: Contract | undefined }) {
  const { t } = useWords();
  return contract ? (
    <Log key={contract.id} contract={contract} />
  ) : (
    <Blank icon="contract" title={t('followUp.noContract.title')} message={t('followUp.noContract.message')} />
  );
}
