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

type Props = {
  page: KeptPage;
  /** The visit that the page is in sight for. */
  shownFor: string | undefined;
  /** Whether the router is at this page, which it may reach a frame after the page is in sight. */
  isCurrent: boolean;
  onDrop: (id: number) => void;
};

/** Holds one mounted page. Back finds it as it was left, and a new visit starts at its top. */
export const PageLayer = memo(function PageLayer({ page: { id, route, content }, shownFor, isCurrent, onDrop }: Props) {
  const shown = shownFor !== undefined;
  const box = useRef<HTMLDivElement>(null);
  const left = useRef({ visit: route.key, scrolled: new Set<Element>(), focused: null as HTMLElement | null });
  const unsettled = useRef(0);
  const [unsettle] = useState(() => () => {
    unsettled.current++;
    return () => void unsettled.current--;
  });

  useLayoutEffect(() => {
    if (!isCurrent && unsettled.current > 0) onDrop(id);
  }, [isCurrent, id, onDrop]);

  useLayoutEffect(() => {
    if (shownFor === undefined) return;
    if (left.current.visit !== shownFor) {
      for (const scroller of left.current.scrolled) scroller.scrollTop = 0;
      left.current = { visit: shownFor, scrolled: new Set(), focused: null };
    }
    if (box.current?.contains(document.activeElement) || unsettled.current > 0) return;
    const { focused } = left.current;
    (focused?.isConnected ? focused : box.current)?.focus({ preventScroll: true });
  }, [shownFor]);

  useFocusPlace(box, shown);

  // The page is drawn as it was before it starts reading again.
  const reads = useDeferredValue(isCurrent);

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
