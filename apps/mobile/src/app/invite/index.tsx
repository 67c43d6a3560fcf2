import { accountsApi, normaliseCode } from '@laeretid/domain';
import { router } from 'expo-router';
import { EntryPage } from '@/components/accounts/EntryPage';
import { FormActions, TextField, useSchemaForm } from '@/components/form';
import { ActionButton, Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import { inspectInvite } from '@/services/accounts';

export default function TypedInviteScreen() {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: accountsApi.inspectInvite.body,
    defaults: { code: '' },
    save: ({ code }) => inspectInvite(code).then(() => normaliseCode(code)),
    onSaved: (code) => router.replace({ pathname: '/invite/[code]', params: { code } }),
    guarded: false,
  });
  return (
    <EntryPage title={t('accounts.invite.title')}>
      <Panel>
        <TextField
          form={form}
          name="code"
          kind="code"
          label={t('accounts.invite.code')}
          help={t('accounts.invite.codeHelp')}
        />
        <FormActions wide form={form} label={t('common.continue')} />
      </Panel>
      <ActionButton variant="text" label={t('accounts.toSignIn')} href="/sign-in" />
    </EntryPage>
  );
}
