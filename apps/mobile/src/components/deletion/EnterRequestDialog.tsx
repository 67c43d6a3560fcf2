import { deletionApi, fields, roleWords, todayInOslo, type Person } from '@laeretid/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { DateField, FormDialog, RecordField, useSchemaForm } from '@/components/form';
import { Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { requestDeletion } from '@/services/deletion';
import { searchPeople } from '@/services/people';

const schema = deletionApi.create.body.extend({ personId: fields.id });

/** For someone who asked by letter, or has left. */
export function EnterRequestDialog({ person, onClose }: { person?: Pick<Person, 'id'>; onClose: () => void }) {
  const { t, say } = useWords();
  const [today] = useState(() => todayInOslo());
  const form = useSchemaForm({
    schema,
    defaults: { personId: person?.id ?? '', receivedOn: today },
    save: requestDeletion,
    onSaved: ({ id }) => {
      onClose();
      router.push(`/deletion-requests/${id}`);
    },
  });
  return (
    <FormDialog form={form} title={t('deletion.enter')} label={t('deletion.enter.save')} onClose={onClose}>
      <Txt>{t('deletion.enter.intro')}</Txt>
      {!person && (
        <RecordField
          form={form}
          name="personId"
          label={t('deletion.person')}
          search={(q) => searchPeople({ q })}
          describe={({ role, email }) => [say(roleWords[role]), email].filter(Boolean).join(' · ')}
        />
      )}
      <DateField form={form} name="receivedOn" label={t('deletion.received')} />
    </FormDialog>
  );
}
