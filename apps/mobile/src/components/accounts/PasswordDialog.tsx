import { accountsApi } from '@laeretid/domain';
import { FormDialog, TextField, useSchemaForm } from '@/components/form';
import { Txt } from '@/components/ui';
import { useWords } from '@/i18n';
import { changePassword } from '@/services/accounts';
import { toast } from '@/services/device';
import { NewPasswordField } from './NewPasswordField';

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: accountsApi.changePassword.body,
    defaults: { currentPassword: '', password: '' },
    save: changePassword,
    onSaved: () => {
      toast.done(t('accounts.password.changed'));
      onClose();
    },
  });
  return (
    <FormDialog form={form} title={t('accounts.password.change')} onClose={onClose}>
      <Txt>{t('accounts.password.endsOthers')}</Txt>
      <TextField form={form} name="currentPassword" kind="password" label={t('accounts.password.current')} />
      <NewPasswordField form={form} name="password" />
    </FormDialog>
  );
}
