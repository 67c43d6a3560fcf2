import { firstMessageInput, limits, type OpenedThread, type Person, type ThreadInput } from '@laeretid/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { AttachmentField } from '@/components/files';
import { Bound, FormActions, TextField, useSchemaForm } from '@/components/form';
import { Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import { startThread } from '@/services/messages';
import { RecipientsBox } from './RecipientsBox';
import { useAttemptId } from './useAttemptId';

const idsOf = (people: readonly Person[]) => people.map(({ id }) => id);

export function NewThread({ suggested }: { suggested: Person[] }) {
  const { t } = useWords();
  const [initial] = useState(suggested);
  const [chosen, setChosen] = useState(initial);
  const form = useSchemaForm({
    schema: firstMessageInput,
    defaults: { participantIds: idsOf(initial), subject: '', body: '', imageUrl: '' },
    save: (body: ThreadInput): Promise<OpenedThread> => startThread({ ...body, id: attemptId() }),
    onSaved: ({ id }) => router.replace(`/messages/${id}`),
  });
  const attemptId = useAttemptId(form.control);

  return (
    <Panel>
      <Bound form={form} name="participantIds" blank={idsOf([])}>
        {({ onChange, error, focusRef }) => (
          <RecipientsBox
            chosen={chosen}
            error={error}
            focusRef={focusRef}
            onChange={(people) => {
              setChosen(people);
              onChange(idsOf(people));
            }}
          />
        )}
      </Bound>
      <TextField form={form} name="subject" label={t('messages.subject')} limit={limits.name} />
      <TextField form={form} name="body" label={t('messages.message')} multiline limit={limits.messageBody} />
      <AttachmentField form={form} name="imageUrl" label={t('messages.image')} imagesOnly />
      <FormActions form={form} label={t('messages.send')} />
    </Panel>
  );
}
