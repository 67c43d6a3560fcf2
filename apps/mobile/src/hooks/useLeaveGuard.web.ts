import { useEffect, useEffectEvent } from 'react';
import { hasUnsavedText, mayLeave, watchUnsavedText } from '@/components/ui';

function askBeforeUnload(event: BeforeUnloadEvent) {
  if (hasUnsavedText()) event.preventDefault();
}

// The router cannot stop the browser's Back. The Navigation API can, in the browsers that have it.
function askBeforeBack(event: NavigateEvent) {
  if (event.navigationType !== 'traverse' || !event.cancelable || !hasUnsavedText()) return;
  event.preventDefault();
  void mayLeave(() => window.navigation.traverseTo(event.destination.key));
}

window.addEventListener('beforeunload', askBeforeUnload);
window.navigation?.addEventListener('navigate', askBeforeBack);

/** Asks before a link, Back or a reload throws away what `isUnsaved` reports. */
export function useLeaveGuard(isUnsaved: () => boolean) {
  const check = useEffectEvent(isUnsaved);
  useEffect(() => watchUnsavedText(() => check()), []);
}
