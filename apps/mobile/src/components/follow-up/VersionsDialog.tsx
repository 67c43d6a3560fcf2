import { formatTimestamp } from '@laeretid/domain';
import { StyleSheet, View } from 'react-native';
import { Dialog, PagedRows } from '@/components/ui';
import { useWords } from '@/i18n';
import { useNoteVersions } from '@/services/follow-up';
import { space } from '@/theme';
import { Audience, NoteBody, NoteHeading, StepText } from './NoteParts';

export function VersionsDialog({ noteId, onClose }: { noteId: string; onClose: () => void }) {
  const { t } = useWords();
  const versions = useNoteVersions(noteId);
  return (
    <Dialog title={t('followUp.versions')} onClose={onClose}>
      <PagedRows
        bare
        list={versions}
        empty={{ title: t('followUp.empty.title') }}
        renderRow={(version) => (
          <View style={styles.version}>
            <NoteHeading
              note={version}
              byline={t('followUp.versionSpan', {
                from: formatTimestamp(version.writtenAt),
                to: formatTimestamp(version.replacedAt),
              })}
            />
            <NoteBody note={version} />
            {version.nextStep && <StepText step={version.nextStep} />}
            <Audience note={version} />
          </View>
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ version: { padding: space.lg, gap: space.md } });
