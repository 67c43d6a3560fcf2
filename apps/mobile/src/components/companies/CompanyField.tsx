import { formatOrgNumber } from '@laeretid/domain';
import { useState } from 'react';
import { useWatch, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import { RecordField, type SchemaForm } from '@/components/form';
import { ActionButton, Inline, Pile, RecordBox } from '@/components/ui';
import { useWords } from '@/i18n';
import { searchCompanies, useCompany } from '@/services/companies';
import { AddCompanyDialog } from './CompanyDialog';

/** Narrows a list to one company. */
export function CompanyFilter({ value = '', onChange }: { value?: string; onChange: (id: string) => void }) {
  const { t } = useWords();
  return (
    <RecordBox
      label={t('companies.one')}
      emptyLabel={t('common.all')}
      search={searchCompanies}
      value={value}
      valueName={useCompany(value).data?.name}
      onChange={onChange}
    />
  );
}

type Props<Values extends FieldValues, Body> = {
  form: SchemaForm<Values, Body>;
  label: string;
  storedName?: string;
  disabled?: boolean;
};

/** A form's `companyId`. A company that is not a member yet can be added without leaving the form. */
export function CompanyField<Values extends FieldValues, Body>({ storedName, ...field }: Props<Values, Body>) {
  const { t } = useWords();
  const { form } = field;
  const name = 'companyId' as Path<Values>;
  const chosen: string = useWatch({ control: form.control, name });
  const [adding, setAdding] = useState(false);
  return (
    <Pile gap="xs">
      <RecordField
        {...field}
        name={name}
        search={searchCompanies}
        valueName={useCompany(chosen).data?.name ?? storedName}
        describe={({ orgNumber }) => formatOrgNumber(orgNumber)}
      />
      {!field.disabled && (
        <Inline>
          <ActionButton compact variant="text" icon="add" label={t('companies.add')} onPress={() => setAdding(true)} />
        </Inline>
      )}
      {adding && (
        <AddCompanyDialog
          onAdded={({ id }) =>
            form.setValue(name, id as PathValue<Values, Path<Values>>, { shouldDirty: true, shouldValidate: true })
          }
          onClose={() => setAdding(false)}
        />
      )}
    </Pile>
  );
}
