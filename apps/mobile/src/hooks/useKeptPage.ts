import { createContext, useContext, useEffect } from 'react';

// In a browser, a page that is left stays mounted and hidden: see `shell/Pages.web.tsx`. Elsewhere the defaults hold.

export const PageShownContext = createContext(true);

/** Registers a reason not to keep the page, and returns the undo. */
export const PageUnsettledContext = createContext<() => (() => void) | undefined>(() => undefined);

export const useIsPageShown = () => useContext(PageShownContext);

/** A page that is left while this holds is thrown away, so that no dialog or discarded text comes back with it. */
export function useUnsettledPage(unsettled = true) {
  const register = useContext(PageUnsettledContext);
  useEffect(() => (unsettled ? register() : undefined), [unsettled, register]);
}
