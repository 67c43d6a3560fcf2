import type { Organisation } from '@laeretid/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { ActionButton, confirm } from '@/components/ui';
import { useWords } from '@/i18n';
import { deleteCompany } from '@/services/companies';
import { toast } from '@/services/device';
import { EditCompanyDialog } from './CompanyDialog';

export function CompanyActions({ company }: { company: Organisation }) {
  const { t } = useWords();
  const [editing, setEditing] = useState(false);
  const { id, name } = company;

  const remove = async () => {
    const agreed = await confirm({
      title: t('companies.delete.title', { name }),
      message: t('companies.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    await deleteCompany(id);
    toast.done(t('companies.deleted', { name }));
    router.replace('/companies');
  };

  return (
    <>
      <ActionButton compact variant="outlined" icon="edit" label={t('common.edit')} onPress={() => setEditing(true)} />
      <ActionButton compact variant="text" icon="delete" label={t('common.delete')} onPress={remove} />
      {editing && <EditCompanyDialog company={company} onClose={() => setEditing(false)} />}
    </>
  );
}
