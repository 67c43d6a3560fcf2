import {
  describeAudience,
  limits,
  noteTypes,
  noteTypeWords,
  roleWords,
  sharingOf,
  type FollowUpPerson,
  type NextStep,
} from '@laeretid/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Bound, CheckField, DateField, SelectField, SwitchField, TextField } from '@/components/form';
import { Callout, Columns, Pile, SwitchBox } from '@/components/ui';
import { useWords } from '@/i18n';
import { useMe } from '@/services/api';
import type { NoteForm } from './noteForm';

type StepProps = { form: NoteForm; people: readonly FollowUpPerson[]; savedStep?: NextStep | null };

export function useNoteTypeOptions() {
  const { say } = useWords();
  return noteTypes.map((type) => ({ value: type, label: say(noteTypeWords[type]) }));
}

function SharingFields({ form }: { form: NoteForm }) {
  const { t, say } = useWords();
  const { role } = useMe();
  const [visibleToApprentice, officeOnly] = useWatch({
    control: form.control,
    name: ['visibleToApprentice', 'officeOnly'],
  });
  return (
    <Pile gap="xs">
      {role === 'apprentice' ? (
        <Bound form={form} name="officeOnly" blank={true as boolean}>
          {({ value, onChange }) => (
            <SwitchBox label={t('followUp.shareWithCompany')} value={!value} onChange={(shared) => onChange(!shared)} />
          )}
        </Bound>
      ) : (
        <SwitchField form={form} name="visibleToApprentice" label={t('followUp.visibleToApprentice')} />
      )}
      {role === 'admin' && <SwitchField form={form} name="officeOnly" label={t('followUp.officeOnly')} />}
      <View aria-live="polite">
        <Callout icon="visible" message={say(describeAudience(sharingOf(role, { visibleToApprentice, officeOnly })))} />
      </View>
    </Pile>
  );
}

function StepFields({ form, people, savedStep }: StepProps) {
  const { t, say } = useWords();
  const me = useMe();
  const hasStep = useWatch({ control: form.control, name: 'hasStep' });
  const labels = new Map<string, string>(savedStep ? [[savedStep.responsibleId, savedStep.responsibleName]] : []);
  for (const { id, name, role } of [me, ...people]) labels.set(id, `${name} (${say(roleWords[role]).toLowerCase()})`);

  return (
    <Pile gap="md">
      <CheckField form={form} name="hasStep" label={t('followUp.step.add')} />
      {hasStep && (
        <>
          <TextField form={form} name="nextStep.text" label={t('followUp.step.text')} limit={limits.name} />
          <Columns>
            <DateField form={form} name="nextStep.date" label={t('followUp.step.date')} />
            <SelectField
              form={form}
              name="nextStep.responsibleId"
              label={t('followUp.step.responsible')}
              help={t('followUp.step.help')}
              options={[...labels].map(([value, label]) => ({ value, label }))}
            />
          </Columns>
        </>
      )}
    </Pile>
  );
}

/** The fields of a new note and of a correction, which differ in how they take an attachment. */
export function NoteFields({ attachment, ...step }: StepProps & { attachment: ReactNode }) {
  const { t } = useWords();
  const { role } = useMe();
  const types = useNoteTypeOptions();
  const { form } = step;
  return (
    <>
      <Columns>
        <DateField form={form} name="date" label={t('common.date')} />
        <SelectField form={form} name="type" label={t('followUp.type')} options={types} />
      </Columns>
      <TextField form={form} name="text" label={t('followUp.text')} multiline limit={limits.noteText} />
      {attachment}
      <SharingFields form={form} />
      {role !== 'apprentice' && <StepFields {...step} />}
    </>
  );
}
