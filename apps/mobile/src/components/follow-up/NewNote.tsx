import { sharingOf, todayInOslo, type Contract, type Note } from '@laeretid/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { AttachmentField } from '@/components/files';
import { FormActions, useSchemaForm } from '@/components/form';
import { ActionButton, confirmDiscard, Panel, Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import { toast } from '@/services/device';
import { createNote, useFollowUpPeople } from '@/services/follow-up';
import { NoteFields } from './NoteFields';
import { blankStep, noteFormSchema } from './noteForm';

type Props = { contract: Contract; earlierNotes: readonly Note[]; onClose: () => void };

export function NewNote({ contract, earlierNotes, onClose }: Props) {
  const { t } = useWords();
  const me = useMe();
  const people = useFollowUpPeople(contract.id).data?.items ?? [];
  const [id] = useState(randomUUID);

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
    save: (body) => createNote({ ...body, id }),
    onSaved: () => {
      toast.done(t('common.saved'));
      onClose();
    },
  });

  const cancel = async () => {
    if (form.isDirty && !(await confirmDiscard())) return;
    form.reset();
    onClose();
  };
  const closing = earlierNotes.flatMap(({ id, nextStep }) =>
    nextStep?.status === 'open' && nextStep.responsibleId === me.id ? [{ id, text: nextStep.text }] : [],
  );

  return (
    <Panel title={t(me.role === 'apprentice' ? 'followUp.newComment' : 'followUp.newNote')}>
      <NoteFields
        form={form}
        people={people}
        attachment={<AttachmentField form={form} name="attachmentUrl" label={t('followUp.attachment')} />}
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
