import { compareNames, starterTrades } from '@laeretid/domain';
import type { FieldValues, Path } from 'react-hook-form';
import { Bound, type SchemaForm } from '@/components/form';
import { SelectBox, type SelectBoxProps } from '@/components/ui';
import { useWords } from '@/i18n';
import { useOffice } from '@/services/offices';

type BoxProps = Omit<SelectBoxProps<string>, 'options' | 'label'> & { label?: string };

/** The office's trades. A stored trade that is not among them stays on offer. */
export function TradeBox({ label, ...select }: BoxProps) {
  const { t } = useWords();
  const trades = useOffice().data?.trades ?? starterTrades;
  const offered = [...new Set([...trades, select.value])].filter(Boolean).sort(compareNames);
  return (
    <SelectBox
      {...select}
      label={label ?? t('offices.trade')}
      options={offered.map((trade) => ({ value: trade, label: trade }))}
    />
  );
}

type FieldProps<Values extends FieldValues, Body> = Omit<BoxProps, 'value' | 'onChange'> & {
  form: SchemaForm<Values, Body>;
  name: Path<Values>;
};

export function TradeField<Values extends FieldValues, Body>({ form, name, ...props }: FieldProps<Values, Body>) {
  return (
    <Bound form={form} name={name} blank="">
      {(wiring) => <TradeBox {...props} {...wiring} />}
    </Bound>
  );
}
