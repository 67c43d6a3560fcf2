import { accountsApi } from '@laeretid/domain';
import { useState } from 'react';
import { EntryPage } from '@/components/accounts/EntryPage';
import { FormActions, TextField, useSchemaForm } from '@/components/form';
import { ActionButton, Callout, Panel, QueryGate } from '@/components/ui';
import { useWords } from '@/i18n';
import { askForResetLink, useRecovery } from '@/services/accounts';

export default function ForgottenPasswordScreen() {
  const { t } = useWords();
  const recovery = useRecovery();
  return (
    <EntryPage title={t('accounts.forgot.title')}>
      <QueryGate query={recovery}>
        {({ byMail }) => (byMail ? <AskByMail /> : <Callout message={t('accounts.forgot.askOffice')} />)}
      </QueryGate>
      <ActionButton variant="text" label={t('accounts.toSignIn')} href="/sign-in" />
    </EntryPage>
  );
}

function AskByMail() {
  const { t } = useWords();
  const [askedFor, setAskedFor] = useState<string>();
  const form = useSchemaForm({
    schema: accountsApi.forgotPassword.body,
    defaults: { email: '' },
    save: (body) => askForResetLink(body).then(() => body.email),
    onSaved: setAskedFor,
    guarded: false,
  });
  return (
    <Panel>
      <TextField form={form} name="email" kind="email" autoComplete="username" label={t('common.email')} />
      {!!askedFor && <Callout tone="good" message={t('accounts.forgot.asked', { email: askedFor })} />}
      <FormActions wide form={form} label={t('accounts.forgot.send')} />
    </Panel>
  );
}
