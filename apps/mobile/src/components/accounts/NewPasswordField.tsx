import { limits } from '@laeretid/domain';
import type { FieldValues, Path } from 'react-hook-form';
import { TextField, type SchemaForm } from '@/components/form';
import { useWords } from '@/i18n';

export function NewPasswordField<Values extends FieldValues, Body>(binding: {
  form: SchemaForm<Values, Body>;
  name: Path<Values>;
}) {
  const { t } = useWords();
  return (
    <TextField
      {...binding}
      kind="newPassword"
      label={t('accounts.newPassword')}
      help={t('accounts.newPassword.help', { min: limits.passwordMin })}
    />
  );
}
