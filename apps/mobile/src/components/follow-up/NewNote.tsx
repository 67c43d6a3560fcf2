import { sharingOf, todayInOslo, type Contract, type Note } from '@laeretid/domain';
import { useState } from 'react';
import { HeldAttachmentBox } from '@/components/files';
import { FormActions, useSchemaForm } from '@/components/form';
import { useKeptForm } from '@/components/offline';
import { ActionButton, Callout, confirmDiscard, Panel, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { toast } from '@/services/device';
import type { PickedFile } from '@/services/files';
import { useFollowUpPeople } from '@/services/follow-up';
import { forgetText, queueNote } from '@/services/offline';
import { NoteFields } from './NoteFields';
import { blankStep, noteFormSchema } from './noteForm';

export const newNoteKey = (contractId: string) => `note:${contractId}`;

type Props = { contract: Contract; earlierNotes: readonly Note[]; onClose: () => void };

export function NewNote({ contract, earlierNotes, onClose }: Props) {
  const { t } = useWords();
  const me = useMe();
  const people = useFollowUpPeople(contract.id).data?.items ?? [];
  const [file, setFile] = useState<PickedFile | null>(null);
  const key = newNoteKey(contract.id);
  const close = () => {
    forgetText(key);
    onClose();
  };

  const form = useSchemaForm({
    schema: noteFormSchema(me.role, people),
    defaults: {
      contractId: contract.id,
      date: todayInOslo(),
      type: me.role === 'admin' ? 'visit' : me.role === 'company_contact' ? 'meeting' : 'other',
      text: '',
      attachmentUrl: '',
      ...sharingOf(me.role, {}),
      hasStep: false,
      nextStep: blankStep(me.id),
    },
    // Typed text is kept on the device, so only a picked file would be lost by leaving.
    guarded: file !== null,
    save: (body) => queueNote({ body, file, apprenticeId: contract.apprenticeId, label: contract.apprenticeName }),
    onSaved: ({ sent }) => {
      toast.done(t(sent ? 'common.saved' : 'offline.savedOnDevice'));
      close();
    },
  });
  const { restored } = useKeptForm(form, key);

  const cancel = async () => {
    if ((form.isDirty || file) && !(await confirmDiscard())) return;
    close();
  };
  const closing = earlierNotes.flatMap(({ id, nextStep }) =>
    nextStep?.status === 'open' && nextStep.responsibleId === me.id ? [{ id, text: nextStep.text }] : [],
  );

  return (
    <Panel title={t(me.role === 'apprentice' ? 'followUp.newComment' : 'followUp.newNote')}>
      {restored && <Callout message={t('followUp.restored')} />}
      <NoteFields
        form={form}
        people={people}
        attachment={<HeldAttachmentBox label={t('followUp.attachment')} value={file} onChange={setFile} />}
      />
      {closing.map(({ id, text }) => (
        <Txt key={id} variant="supporting">
          {t('followUp.step.closes', { text })}
        </Txt>
      ))}
      <FormActions form={form} label={t('followUp.saveNote')}>
        <ActionButton variant="text" label={t('common.cancel')} onPress={() => void cancel()} />
      </FormActions>
    </Panel>
  );
}
