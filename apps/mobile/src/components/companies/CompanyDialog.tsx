import { companiesApi, type Organisation } from '@laeretid/domain';
import type { FieldValues, Path } from 'react-hook-form';
import { FormDialog, TextField, useSchemaForm, type SchemaForm } from '@/components/form';
import { useWords } from '@/i18n';
import { addCompany, updateCompany } from '@/services/companies';
import { toast } from '@/services/device';

const blank = { name: '', orgNumber: '', contactName: '', contactEmail: '' };

type Props<Values extends FieldValues, Body> = { form: SchemaForm<Values, Body>; title: string; onClose: () => void };

function CompanyDialog<Values extends Partial<Record<keyof typeof blank, unknown>>, Body>(props: Props<Values, Body>) {
  const { t } = useWords();
  const field = (name: keyof typeof blank) => ({
    form: props.form,
    name: name as Path<Values>,
    autoComplete: 'off' as const,
  });
  return (
    <FormDialog {...props}>
      <TextField {...field('name')} kind="name" label={t('common.name')} />
      <TextField
        {...field('orgNumber')}
        kind="integer"
        label={t('common.orgNumber')}
        help={t('companies.orgNumberHelp')}
      />
      <TextField {...field('contactName')} kind="name" optional label={t('companies.contactName')} />
      <TextField
        {...field('contactEmail')}
        kind="email"
        optional
        label={t('common.email')}
        help={t('companies.emailHelp')}
      />
    </FormDialog>
  );
}

export function AddCompanyDialog({
  onAdded,
  onClose,
}: {
  onAdded: (company: Organisation) => void;
  onClose: () => void;
}) {
  const { t } = useWords();
  const form = useSchemaForm({
    schema: companiesApi.create.body,
    defaults: blank,
    save: addCompany,
    onSaved: (company) => {
      onClose();
      onAdded(company);
    },
  });
  return <CompanyDialog form={form} title={t('companies.add')} onClose={onClose} />;
}

export function EditCompanyDialog({ company, onClose }: { company: Organisation; onClose: () => void }) {
  const { t } = useWords();
  const { id, name, orgNumber, contactName, contactEmail, updatedAt } = company;
  const form = useSchemaForm({
    schema: companiesApi.update.body,
    defaults: { name, orgNumber, contactName: contactName ?? '', contactEmail: contactEmail ?? '', updatedAt },
    save: (body) => updateCompany(id, body),
    onSaved: () => {
      toast.done(t('common.saved'));
      onClose();
    },
  });
  return <CompanyDialog form={form} title={t('companies.edit')} onClose={onClose} />;
}
