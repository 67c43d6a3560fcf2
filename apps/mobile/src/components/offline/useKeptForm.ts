import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import type { SchemaForm } from '@/components/form';
import { forgetText, keepText, keptText } from '@/services/offline';

/** Keeps a form's unsaved values on the device, and brings them back when it is next shown. */
export function useKeptForm<Values extends FieldValues, Body>(form: SchemaForm<Values, Body>, key: string) {
  const [kept] = useState(() => keptText<Values>(key));
  const values = useWatch({ control: form.control });
  const wasDirty = useRef(false);

  const restore = useEffectEvent(() => kept && form.reset(kept, { keepDefaultValues: true }));
  useEffect(() => {
    restore();
  }, []);

  useEffect(() => {
    if (form.isDirty) keepText(key, values);
    else if (wasDirty.current) forgetText(key);
    wasDirty.current = form.isDirty;
  }, [form.isDirty, key, values]);

  // A form that closes as it is saved or reset is gone before it can render as clean.
  const forgetIfClean = useEffectEvent(() =>
    form.subscribe({
      formState: { isDirty: true },
      callback: ({ isDirty }) => isDirty === false && wasDirty.current && forgetText(key),
    }),
  );
  useEffect(() => forgetIfClean(), [key]);

  return { restored: kept !== undefined };
}
