import { formatTimestamp, mayTickOff, roleWords, type NextStep, type Note } from '@laeretid/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, confirm, Inline, Pill, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { withdrawNote } from '@/services/follow-up';
import { corners, palette, space } from '@/theme';
import { CorrectNoteDialog } from './CorrectNoteDialog';
import { Audience, NoteBody, NoteHeading, StepText } from './NoteParts';
import { StepTick, useStepPill } from './StepControls';
import { VersionsDialog } from './VersionsDialog';

function Step({ note, step }: { note: Note; step: NextStep }) {
  const me = useMe();
  const pill = useStepPill()(step);
  const tickable = !note.readOnly && step.status !== 'followed_up' && mayTickOff(me, note);
  return (
    <View style={[styles.step, tickable && styles.tickable]}>
      {tickable && <StepTick noteId={note.id} step={step} />}
      <View style={styles.stepText}>
        <StepText step={step} />
        {pill && <Pill {...pill} />}
      </View>
    </View>
  );
}

export function NoteCard({ note }: { note: Note }) {
  const { t, say } = useWords();
  const me = useMe();
  const [dialog, setDialog] = useState<'correct' | 'versions'>();
  const close = () => setDialog(undefined);
  const changed = note.updatedAt > note.createdAt;
  const editable = note.authorId === me.id && !note.readOnly && !note.withdrawnAt;
  const hasVersions = changed && me.role === 'admin';
  const when = formatTimestamp(note.updatedAt);
  const byline = [
    `${note.authorName} (${say(roleWords[note.authorRole]).toLowerCase()})`,
    changed && !note.withdrawnAt && t('followUp.corrected', { when }),
  ];

  const withdraw = async () => {
    const agreed = await confirm({
      title: t('followUp.withdrawTitle'),
      message: t('followUp.withdrawMessage'),
      confirmLabel: t('followUp.withdraw'),
      destructive: true,
    });
    if (agreed) await withdrawNote(note.id);
  };

  return (
    <View role="article" style={styles.note}>
      <NoteHeading note={note} byline={byline.filter(Boolean).join(' · ')} />
      {note.withdrawnAt ? (
        <Txt variant="supporting">{t('followUp.withdrawn', { when })}</Txt>
      ) : (
        <NoteBody note={note} />
      )}
      {note.nextStep && <Step note={note} step={note.nextStep} />}
      <View style={styles.foot}>
        <View style={styles.audience}>{!note.withdrawnAt && <Audience note={note} />}</View>
        {(editable || hasVersions) && (
          <View style={styles.actions}>
            <Inline gap="xs">
              {editable && (
                <ActionButton
                  compact
                  variant="text"
                  icon="edit"
                  label={t('followUp.correct')}
                  onPress={() => setDialog('correct')}
                />
              )}
              {editable && (
                <ActionButton compact variant="text" icon="undo" label={t('followUp.withdraw')} onPress={withdraw} />
              )}
              {hasVersions && (
                <ActionButton
                  compact
                  variant="text"
                  icon="history"
                  label={t('followUp.versions')}
                  onPress={() => setDialog('versions')}
                />
              )}
            </Inline>
          </View>
        )}
      </View>
      {dialog === 'correct' && <CorrectNoteDialog note={note} onClose={close} />}
      {dialog === 'versions' && <VersionsDialog noteId={note.id} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { padding: space.lg, gap: space.md },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.md,
    borderRadius: corners.control,
    backgroundColor: palette.caution,
  },
  tickable: { paddingLeft: space.xs, paddingVertical: space.sm },
  stepText: { flex: 1, alignItems: 'flex-start', gap: space.xs },
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  audience: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  actions: { maxWidth: '100%', marginHorizontal: -space.md, marginBottom: -space.sm },
});
