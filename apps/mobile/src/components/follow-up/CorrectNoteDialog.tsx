import type { Note, NoteInput } from '@laeretid/domain';
import { AttachmentField } from '@/components/files';
import { FormDialog, useSchemaForm } from '@/components/form';
import { Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { toast } from '@/services/device';
import { correctNote, useFollowUpPeople } from '@/services/follow-up';
import { NoteFields } from './NoteFields';
import { blankStep, noteFormSchema, type NoteForm } from './noteForm';

export function CorrectNoteDialog({ note, onClose }: { note: Note; onClose: () => void }) {
  const { t } = useWords();
  const me = useMe();
  const people = useFollowUpPeople(note.contractId).data?.items ?? [];
  const { contractId, date, type, text, visibleToApprentice, officeOnly, nextStep, updatedAt } = note;

  const form: NoteForm = useSchemaForm({
    schema: noteFormSchema(me.role, people),
    defaults: {
      contractId,
      date,
      type,
      text,
      visibleToApprentice,
      officeOnly,
      attachmentUrl: note.attachmentUrl ?? '',
      hasStep: nextStep !== null,
      nextStep: nextStep ?? blankStep(me.id),
      updatedAt,
    },
    save: (body: NoteInput) => correctNote(note.id, { ...body, updatedAt: form.getValues('updatedAt') ?? updatedAt }),
    onSaved: () => {
      toast.done(t('common.saved'));
      onClose();
    },
  });

  return (
    <FormDialog form={form} title={t('followUp.correctTitle')} onClose={onClose}>
      <Txt variant="supporting">{t('followUp.correctHelp')}</Txt>
      <NoteFields
        form={form}
        people={people}
        savedStep={nextStep}
        attachment={<AttachmentField form={form} name="attachmentUrl" label={t('followUp.attachment')} />}
      />
    </FormDialog>
  );
}
