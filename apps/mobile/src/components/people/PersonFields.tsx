import type { Role } from '@laeretid/domain';
import type { FieldValues, Path } from 'react-hook-form';
import { DateField, TextField, type SchemaForm } from '@/components/form';
import { TradeField } from '@/components/offices/TradeField';
import { useWords } from '@/i18n';

type FieldName = 'name' | 'email' | 'phone' | 'birthDate' | 'trade';

type Props<Values extends FieldValues, Body> = { form: SchemaForm<Values, Body>; role: Role; emailHelp?: string };

export const blankPerson = { name: '', email: '', phone: '', birthDate: '', trade: '' };

export function PersonFields<Values extends Partial<Record<FieldName, unknown>>, Body>({
  form,
  role,
  emailHelp,
}: Props<Values, Body>) {
  const { t } = useWords();
  const field = (name: FieldName) => ({ form, name: name as Path<Values> });
  return (
    <>
      <TextField {...field('name')} kind="name" autoComplete="off" label={t('common.name')} />
      {role === 'apprentice' && <DateField {...field('birthDate')} optional label={t('people.birthDate')} />}
      <TextField {...field('email')} kind="email" autoComplete="off" label={t('common.email')} help={emailHelp} />
      <TextField {...field('phone')} kind="phone" autoComplete="off" optional label={t('common.phone')} />
      {role === 'apprentice' && <TradeField {...field('trade')} optional />}
    </>
  );
}
