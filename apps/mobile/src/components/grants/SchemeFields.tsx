import type { FieldValues, Path } from 'react-hook-form';
import { SelectField, type SchemaForm } from '@/components/form';
import { Columns } from '@/components/ui';
import { useWords } from '@/i18n';
import { useChoiceOptions } from './choices';

/** A contract's `scheme` and `county`. */
export function SchemeFields<Values extends FieldValues, Body>({ form }: { form: SchemaForm<Values, Body> }) {
  const { t } = useWords();
  const { schemes, counties } = useChoiceOptions();
  return (
    <Columns>
      <SelectField
        form={form}
        name={'scheme' as Path<Values>}
        label={t('grants.scheme')}
        help={t('grants.schemeHelp')}
        options={schemes}
      />
      <SelectField
        form={form}
        name={'county' as Path<Values>}
        label={t('grants.county')}
        emptyLabel={t('grants.noCounty')}
        options={counties}
        optional
      />
    </Columns>
  );
}
