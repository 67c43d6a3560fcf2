import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';

/** Gives one id for as long as the form is unchanged, so that trying again after a lost reply sends nothing twice. */
export function useAttemptId<Values extends FieldValues, Body>(control: Control<Values, unknown, Body>) {
  const content = JSON.stringify(useWatch({ control }));
  const id = useRef<string>(undefined);
  useEffect(() => {
    id.current = undefined;
  }, [content]);
  return () => {
    id.current = id.current ?? randomUUID();
    return id.current;
  };
}
