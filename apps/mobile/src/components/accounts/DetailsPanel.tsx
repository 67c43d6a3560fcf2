import { accountsApi } from '@laeretid/domain';
import { FormActions, TextField, useSchemaForm } from '@/components/form';
import { Panel } from '@/components/ui';
import { useWords } from '@/i18n';
import { updateProfile } from '@/services/accounts';
import { useMe } from '@/services/api';
import { toast } from '@/services/device';

export function DetailsPanel() {
  const { t } = useWords();
  const { name, phone, updatedAt } = useMe();
  const form = useSchemaForm({
    schema: accountsApi.updateMe.body,
    defaults: { name, phone: phone ?? '', updatedAt },
    save: updateProfile,
    onSaved: () => toast.done(t('common.saved')),
  });
  return (
    <Panel title={t('accounts.profile.details')}>
      <TextField form={form} name="name" kind="name" autoComplete="name" label={t('common.name')} />
      <TextField form={form} name="phone" kind="phone" autoComplete="tel" label={t('common.phone')} optional />
      <FormActions form={form} />
    </Panel>
  );
}
