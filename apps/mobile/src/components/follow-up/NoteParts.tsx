import { describeAudience, formatDate, noteTypeWords, type NoteType, type NoteVersion } from '@laeretid/domain';
import { StyleSheet, View } from 'react-native';
import { AttachmentView } from '@/components/files';
import { Glyph, Txt, type GlyphName } from '@/components/ui';
import { useWords } from '@/i18n';
import { palette, space } from '@/theme';

type Content = Omit<NoteVersion, 'id' | 'writtenAt' | 'replacedAt'>;

export const noteIcons: Record<NoteType, GlyphName> = {
  visit: 'visit',
  call: 'phone',
  meeting: 'people',
  other: 'followUp',
};

export function NoteHeading({ note, byline }: { note: Content; byline: string }) {
  const { say } = useWords();
  return (
    <View style={styles.line}>
      <Glyph name={noteIcons[note.type]} />
      <View style={styles.text}>
        <Txt variant="strong">{`${formatDate(note.date)} · ${say(noteTypeWords[note.type])}`}</Txt>
        <Txt variant="supporting">{byline}</Txt>
      </View>
    </View>
  );
}

export function NoteBody({ note }: { note: Content }) {
  const { t } = useWords();
  return (
    <>
      <Txt selectable>{note.text}</Txt>
      {note.attachmentUrl && <AttachmentView url={note.attachmentUrl} label={t('followUp.attachment')} />}
    </>
  );
}

export function StepText({ step }: { step: NonNullable<Content['nextStep']> }) {
  const { t } = useWords();
  return (
    <View>
      <Txt variant="label">{t('followUp.step.line', { text: step.text })}</Txt>
      <Txt variant="supporting">
        {t('followUp.step.byWhom', { name: step.responsibleName, date: formatDate(step.date) })}
      </Txt>
    </View>
  );
}

export function Audience({ note }: { note: Content }) {
  const { say } = useWords();
  return (
    <View style={styles.line}>
      <Glyph
        name={note.officeOnly ? 'lock' : note.visibleToApprentice ? 'visible' : 'hidden'}
        size={18}
        color={palette.supporting}
      />
      <Txt variant="supporting" style={styles.text}>
        {say(describeAudience(note))}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
