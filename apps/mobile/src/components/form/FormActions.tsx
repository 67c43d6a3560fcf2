import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { ActionButton, ButtonGroup, Callout, confirmDiscard, Dialog, Pile, type ButtonLook } from '@/components/ui';
import { useWords } from '@/i18n';
import type { SchemaForm } from './useSchemaForm';

type Props<Values extends FieldValues, Body> = {
  form: SchemaForm<Values, Body>;
  /** The main button's text; Save by default. */
  label?: string;
  variant?: ButtonLook;
  children?: ReactNode;
};

/** The error that belongs to no field. `FormActions` includes it. */
export function FormFailure<Values extends FieldValues, Body>({ form }: { form: SchemaForm<Values, Body> }) {
  const { t } = useWords();
  if (!form.failure) return null;
  const reload = (
    <ActionButton compact variant="outlined" icon="refresh" label={t('common.reload')} onPress={form.reload} />
  );
  return <Callout tone="wrong" message={form.failure.message} action={form.failure.isConflict && reload} />;
}

/** The form's error, its main button, and any other buttons as children. */
export function FormActions<Values extends FieldValues, Body>({
  form,
  label,
  variant,
  children,
  wide,
}: Props<Values, Body> & { wide?: boolean }) {
  const { t } = useWords();
  const Group = wide ? Pile : ButtonGroup;
  return (
    <Pile gap="md">
      <FormFailure form={form} />
      <Group gap="sm">
        <ActionButton
          label={label ?? t('common.save')}
          variant={variant}
          working={form.isSubmitting}
          onPress={form.submit}
        />
        {children}
      </Group>
    </Pile>
  );
}

/** A form in a dialog, with its fields as children. Closing it with unsaved text asks first. */
export function FormDialog<Values extends FieldValues, Body>({
  title,
  onClose,
  cancelLabel,
  children,
  ...actions
}: Props<Values, Body> & { title: string; onClose: () => void; cancelLabel?: string }) {
  const { t } = useWords();
  const close = async () => {
    if (actions.form.isDirty && !(await confirmDiscard())) return;
    actions.form.reset();
    onClose();
  };
  const buttons = (
    <View style={{ width: '100%' }}>
      <FormActions {...actions}>
        <ActionButton variant="text" label={cancelLabel ?? t('common.cancel')} onPress={() => void close()} />
      </FormActions>
    </View>
  );
  return (
    <Dialog title={title} onClose={close} actions={buttons}>
      {children}
    </Dialog>
  );
}
