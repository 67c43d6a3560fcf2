import { accountsApi } from '@laeretid/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { EntryPage } from '@/components/accounts/EntryPage';
import { NewPasswordField } from '@/components/accounts/NewPasswordField';
import { FormActions, TextField, useSchemaForm } from '@/components/form';
import { Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import { setUpOffice } from '@/services/accounts';

export default function SetUpScreen() {
  const { t } = useWords();
  const { code } = useLocalSearchParams<{ code: string }>();
  const form = useSchemaForm({
    schema: accountsApi.setUp.body,
    defaults: { code, officeName: '', orgNumber: '', name: '', email: '', password: '' },
    save: setUpOffice,
    onSaved: () => router.replace('/'),
  });
  return (
    <EntryPage title={t('accounts.setup.title')} subtitle={t('accounts.setup.subtitle')}>
      <Panel title={t('accounts.setup.office')}>
        <TextField form={form} name="officeName" autoComplete="organization" label={t('accounts.setup.officeName')} />
        <TextField form={form} name="orgNumber" kind="integer" label={t('common.orgNumber')} />
      </Panel>
      <Panel title={t('accounts.setup.you')}>
        <TextField form={form} name="name" kind="name" autoComplete="name" label={t('accounts.yourName')} />
        <TextField form={form} name="email" kind="email" autoComplete="username" label={t('common.email')} />
        <NewPasswordField form={form} name="password" />
      </Panel>
      <FormActions wide form={form} label={t('accounts.setup.submit')} />
    </EntryPage>
  );
}
