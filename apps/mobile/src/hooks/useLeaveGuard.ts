import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { hasUnsavedText, mayLeave, watchUnsavedText } from '@/components/ui';

/** Asks before a link or Back throws away what `isUnsaved` reports. */
export function useLeaveGuard(isUnsaved: () => boolean) {
  const navigation = useNavigation();
  const check = useEffectEvent(isUnsaved);

  // A page under the current one keeps its text, so only the focused one counts.
  useEffect(() => watchUnsavedText(() => navigation.isFocused() && check()), [navigation]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!hasUnsavedText()) return;
        event.preventDefault();
        void mayLeave(() => navigation.dispatch(event.data.action));
      }),
    [navigation],
  );
}
