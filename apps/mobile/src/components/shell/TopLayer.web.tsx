import type { ReactNode } from 'react';

const layer = {
  position: 'fixed',
  inset: 0,
  width: '100%',
  height: '100%',
  padding: 0,
  border: 0,
  background: 'none',
  pointerEvents: 'none',
} as const;

/** Lies over the page and any open dialog, and lets every press through. */
export function TopLayer({ children }: { children: ReactNode }) {
  return (
    <div popover="manual" ref={(element) => element?.showPopover?.()} style={layer}>
      {children}
    </div>
  );
}
