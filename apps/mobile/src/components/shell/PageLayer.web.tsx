import { cloneElement, memo, useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { PageShownContext, PageUnsettledContext } from '@/hooks/useKeptPage';
import type { KeptPage } from './keptPages';
import { useFocusPlace } from './useFocusPlace';

const layer = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  outline: 'none',
  contain: 'strict',
} as const;

// Unlike `display: none` this keeps the layout, and it too takes the page out of the tab order and of Find.
const hiddenLayer = { ...layer, contentVisibility: 'hidden', zIndex: -1 } as const;

type Props = { page: KeptPage; shown: boolean; onDrop: (id: number) => void };

/** Holds one mounted page. Back finds it as it was left, and a new visit starts at its top. */
export const PageLayer = memo(function PageLayer({ page: { id, route, content }, shown, onDrop }: Props) {
  const box = useRef<HTMLDivElement>(null);
  const left = useRef({ visit: route.key, scrolled: new Set<Element>(), focused: null as HTMLElement | null });
  const unsettled = useRef(0);
  const [unsettle] = useState(() => () => {
    unsettled.current++;
    return () => void unsettled.current--;
  });

  useLayoutEffect(() => {
    if (!shown && unsettled.current > 0) onDrop(id);
  }, [shown, id, onDrop]);

  useLayoutEffect(() => {
    if (!shown) return;
    if (left.current.visit !== route.key) {
      for (const scroller of left.current.scrolled) scroller.scrollTop = 0;
      left.current = { visit: route.key, scrolled: new Set(), focused: null };
    }
    if (box.current?.contains(document.activeElement) || unsettled.current > 0) return;
    const { focused } = left.current;
    (focused?.isConnected ? focused : box.current)?.focus({ preventScroll: true });
  }, [shown, route.key]);

  useFocusPlace(box, shown);

  // The page is drawn as it was before it starts reading again.
  const reads = useDeferredValue(shown);

  return (
    <div
      ref={box}
      tabIndex={shown ? -1 : undefined}
      aria-hidden={!shown || undefined}
      style={shown ? layer : hiddenLayer}
      onScrollCapture={({ target }) => left.current.scrolled.add(target as Element)}
      onFocus={({ target }) => (left.current.focused = target)}
    >
      <PageUnsettledContext value={unsettle}>
        {/* The router keys its content by the visit, which would mount the page anew. */}
        <PageShownContext value={reads}>{cloneElement(content, { key: 'page' })}</PageShownContext>
      </PageUnsettledContext>
    </div>
  );
});
