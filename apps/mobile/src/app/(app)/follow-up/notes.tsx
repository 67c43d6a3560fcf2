import { adminOnly, excerptAround, formatDate, formatTimestamp, noteTypeWords } from '@laeretid/domain';
import { NoteFilters, useNoteFilter } from '@/components/follow-up/NoteFilters';
import { noteIcons } from '@/components/follow-up/NoteParts';
import { OfficeTabs } from '@/components/follow-up/OfficeTabs';
import { OnlyFor } from '@/components/shell';
import { ListPage, ListRow, RecordBox } from '@/components/ui';
import { useWords } from '@/i18n';
import { useNotes } from '@/services/follow-up';
import { searchPeople, usePerson } from '@/services/people';

function OfficeNotes() {
  const { t, say } = useWords();
  const { filter, filtered } = useNoteFilter();
  const notes = useNotes(filter);
  const author = usePerson(filter.authorId).data;
  return (
    <ListPage
      title={t('followUp.title')}
      subtitle={t('followUp.notesSubtitle')}
      list={notes}
      filtered={filtered}
      empty={{ icon: 'followUp', title: t('followUp.empty.title'), message: t('followUp.empty.message') }}
      renderRow={(note) => (
        <ListRow
          icon={noteIcons[note.type]}
          title={`${note.apprenticeName} · ${say(noteTypeWords[note.type])}`}
          subtitle={
            note.withdrawnAt
              ? t('followUp.withdrawn', { when: formatTimestamp(note.withdrawnAt) })
              : excerptAround(note.text, filter.q)
          }
          detail={`${note.authorName} · ${formatDate(note.date)}`}
          href={`/follow-up/${note.id}`}
        />
      )}
    >
      <OfficeTabs />
      <NoteFilters
        offerMine
        authorBox={(box) => <RecordBox {...box} valueName={author?.name} search={(q) => searchPeople({ q })} />}
      />
    </ListPage>
  );
}

export default function OfficeNotesScreen() {
  return (
    <OnlyFor roles={adminOnly}>
      <OfficeNotes />
    </OnlyFor>
  );
}
