import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import { forgetText, keepText, keptText } from '@/services/offline';

/**
 * Gives one id for as long as the form is unchanged, so that trying again after a lost reply sends nothing twice.
 * With `keptAs` the id survives a reload, as the form's text then does.
 */
export function useAttemptId<Values extends FieldValues, Body>(
  control: Control<Values, unknown, Body>,
  keptAs?: string,
) {
  const content = JSON.stringify(useWatch({ control }));
  const attempt = useRef(keptAs ? keptText<{ content: string; id: string }>(keptAs) : undefined);
  const lastContent = useRef(content);
  useEffect(() => {
    if (lastContent.current !== content && lastContent.current === attempt.current?.content) {
      attempt.current = undefined;
      if (keptAs) forgetText(keptAs);
    }
    lastContent.current = content;
  }, [content, keptAs]);
  return () => {
    if (attempt.current?.content !== content) attempt.current = { content, id: randomUUID() };
    if (keptAs) keepText(keptAs, attempt.current);
    return attempt.current.id;
  };
}
