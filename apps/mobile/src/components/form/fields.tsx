import { useEffect, useEffectEvent, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import { View } from 'react-native';
import {
  CheckBox,
  ChoiceBox,
  DateBox,
  RecordBox,
  SelectBox,
  SwitchBox,
  TextBox,
  useReveal,
  type ChoiceBoxProps,
  type Focusable,
  type InputProps,
  type RecordBoxProps,
  type SelectBoxProps,
  type TextBoxProps,
} from '@/components/ui';
import type { SchemaForm } from './useSchemaForm';

type Binding<Values extends FieldValues, Body> = { form: SchemaForm<Values, Body>; name: Path<Values> };

type Wiring<Value> = Required<Pick<InputProps<Value>, 'value' | 'onChange' | 'onBlur' | 'focusRef'>> & {
  error?: string;
};

type FieldProps<Values extends FieldValues, Body, Props> = Binding<Values, Body> & Omit<Props, keyof Wiring<unknown>>;

type BoundProps<Values extends FieldValues, Body, Value> = Binding<Values, Body> & {
  /** Stands in for null and undefined. */
  blank: Value;
  children: (wiring: Wiring<Value>) => ReactNode;
};

/** Ties any input to a form's field. The fields below are made with it, and so can a feature's own be. */
export function Bound<Values extends FieldValues, Body, Value>({
  form,
  name,
  blank,
  children,
}: BoundProps<Values, Body, Value>) {
  const { attach, control } = form;
  const {
    field: { value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const frame = useRef<View>(null);
  const [input, setInput] = useState<Focusable | null>(null);
  const reveal = useReveal();

  const focus = useEffectEvent(() => {
    input?.focus();
    reveal(frame.current);
  });
  useEffect(() => attach(name, () => focus()), [attach, name]);

  return (
    <View ref={frame} collapsable={false}>
      {children({ value: value ?? blank, onChange, onBlur, error: fieldState.error?.message, focusRef: setInput })}
    </View>
  );
}

/** Also for numbers and amounts (`kind="integer"` or `"decimal"`): the schemas take them as typed. */
export function TextField<Values extends FieldValues, Body>({
  form,
  name,
  ...props
}: FieldProps<Values, Body, TextBoxProps>) {
  return (
    <Bound form={form} name={name} blank="">
      {(wiring) => <TextBox onEnter={form.submit} {...props} {...wiring} value={String(wiring.value)} />}
    </Bound>
  );
}

export function DateField<Values extends FieldValues, Body>({
  form,
  name,
  ...props
}: FieldProps<Values, Body, InputProps<string>>) {
  return (
    <Bound form={form} name={name} blank="">
      {(wiring) => <DateBox onEnter={form.submit} {...props} {...wiring} />}
    </Bound>
  );
}

export function SelectField<Values extends FieldValues, Body>({
  form,
  name,
  ...props
}: FieldProps<Values, Body, SelectBoxProps<string>>) {
  return (
    <Bound form={form} name={name} blank="">
      {(wiring) => <SelectBox {...props} {...wiring} />}
    </Bound>
  );
}

export function RecordField<Values extends FieldValues, Body, Item extends { id: string; name: string }>({
  form,
  name,
  ...props
}: FieldProps<Values, Body, RecordBoxProps<Item>>) {
  return (
    <Bound form={form} name={name} blank="">
      {(wiring) => <RecordBox<Item> {...props} {...wiring} />}
    </Bound>
  );
}

export function ChoiceField<Values extends FieldValues, Body>({
  form,
  name,
  ...props
}: FieldProps<Values, Body, ChoiceBoxProps<string | number>>) {
  return (
    <Bound form={form} name={name} blank={'' as string | number}>
      {(wiring) => <ChoiceBox {...props} {...wiring} />}
    </Bound>
  );
}

export function SwitchField<Values extends FieldValues, Body>({
  form,
  name,
  ...props
}: FieldProps<Values, Body, InputProps<boolean>>) {
  return (
    <Bound form={form} name={name} blank={false as boolean}>
      {(wiring) => <SwitchBox {...props} {...wiring} />}
    </Bound>
  );
}

export function CheckField<Values extends FieldValues, Body>({
  form,
  name,
  ...props
}: FieldProps<Values, Body, ComponentProps<typeof CheckBox>>) {
  return (
    <Bound form={form} name={name} blank={false as boolean}>
      {(wiring) => <CheckBox {...props} {...wiring} />}
    </Bound>
  );
}
