import { accountsApi } from '@laeretid/domain';
import { FormActions, TextField, useSchemaForm } from '@/components/form';
import { Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import { signIn } from '@/services/accounts';

export function SignInForm() {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: accountsApi.login.body,
    defaults: { email: '', password: '' },
    save: signIn,
    guarded: false,
  });
  return (
    <Panel>
      <TextField form={form} name="email" kind="email" autoComplete="username" label={t('common.email')} />
      <TextField form={form} name="password" kind="password" label={t('accounts.password')} />
      <FormActions wide form={form} label={t('accounts.signIn')} />
    </Panel>
  );
}
