import { useEffect, type RefObject } from 'react';

/** For the web. When the focused button is gone, as after Suspend, Tab goes on from the nearest part that is left. */
export function useFocusPlace(page: RefObject<HTMLElement | null>, shown: boolean) {
  useEffect(() => {
    const box = page.current;
    if (!shown || !box) return;
    let outwards: EventTarget[] = [];
    const remember = (event: FocusEvent) => (outwards = event.composedPath());
    const resume = ({ key }: KeyboardEvent) => {
      if (key !== 'Tab' || document.activeElement !== document.body || box.contains((outwards[0] ?? box) as Node))
        return;
      const part = outwards.find((node) => node instanceof HTMLElement && box.contains(node)) as
        HTMLElement | undefined;
      if (part && !part.hasAttribute('tabindex')) {
        part.tabIndex = -1;
        part.addEventListener('blur', () => part.removeAttribute('tabindex'), { once: true });
      }
      part?.focus({ preventScroll: true });
    };
    box.addEventListener('focusin', remember);
    document.addEventListener('keydown', resume, { capture: true });
    return () => {
      box.removeEventListener('focusin', remember);
      document.removeEventListener('keydown', resume, { capture: true });
    };
  }, [page, shown]);
}
