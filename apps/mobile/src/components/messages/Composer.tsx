import { messageInput, type Message, type MessageInput } from '@laeretid/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { AttachmentField } from '@/components/files';
import { Bound, FormFailure, useSchemaForm } from '@/components/form';
import { useKeptForm } from '@/components/offline';
import { ActionButton, Pile, Txt } from '@/components/ui';
import { inputStyles } from '@/components/ui/inputs/Labelled';
import { useWords } from '@/i18n';
import { sendMessage } from '@/services/messages';
import { lettering, palette, space } from '@/theme';
import { useAttemptId } from './useAttemptId';

/** One line until the text needs more, so that the thread stays in sight above the keyboard. */
export function Composer({ threadId, onSent }: { threadId: string; onSent: () => void }) {
  const { t } = useWords();
  const [attaching, setAttaching] = useState(false);
  const blank = { threadId, body: '', imageUrl: '' };

  const form = useSchemaForm({
    schema: messageInput,
    defaults: blank,
    guarded: false,
    save: (message: MessageInput): Promise<Message> => sendMessage({ ...message, id: attemptId() }),
    onSaved: (sent): void => {
      const typed = form.getValues('body') ?? '';
      const typedMeanwhile = typed.startsWith(sent.body) ? typed.slice(sent.body.length) : typed;
      form.reset(blank);
      if (typedMeanwhile) form.setValue('body', typedMeanwhile, { shouldDirty: true });
      setAttaching(false);
      onSent();
    },
  });
  const attemptId = useAttemptId(form.control, `message-attempt:${threadId}`);
  useKeptForm(form, `message:${threadId}`);
  const imageUrl = useWatch({ control: form.control, name: 'imageUrl' });

  return (
    <Pile gap="sm">
      <FormFailure form={form} />
      {(attaching || !!imageUrl) && (
        <AttachmentField form={form} name="imageUrl" label={t('messages.image')} imagesOnly />
      )}
      <Bound form={form} name="body" blank="">
        {({ value, onChange, focusRef, error }) => (
          <Pile gap="xs">
            {!!error && (
              <Txt role="alert" variant="label" tone="wrong">
                {error}
              </Txt>
            )}
            <View style={styles.line}>
              <ActionButton
                iconOnly
                variant="text"
                icon="image"
                label={t('messages.addImage')}
                onPress={() => setAttaching(!attaching)}
              />
              <TextInput
                ref={focusRef}
                multiline
                aria-label={t('messages.message')}
                placeholder={t('messages.message')}
                placeholderTextColor={palette.supporting}
                value={value}
                onChangeText={onChange}
                style={[inputStyles.box, inputStyles.text, styles.input]}
              />
              <ActionButton
                iconOnly
                icon="send"
                label={t('messages.send')}
                working={form.isSubmitting}
                onPress={form.submit}
              />
            </View>
          </Pile>
        )}
      </Bound>
    </Pile>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: { flex: 1, minWidth: 0, maxHeight: 140, paddingVertical: space.md, lineHeight: lettering.body.lineHeight },
});
