import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

const steps: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function moveFocus(event: KeyboardEvent) {
  const step = steps[event.key];
  if (!step || event.altKey || event.metaKey) return;
  event.preventDefault();
  const members = [...event.currentTarget.children] as HTMLElement[];
  const next = members.at((members.indexOf(event.target as HTMLElement) + step) % members.length);
  next?.focus();
  if (next?.role === 'radio') next.click();
}

/** For a row of radios or tabs: the arrow keys move among its children, and choose the radio that they reach. */
export const arrowKeys = Platform.OS === 'web' && { onKeyDown: moveFocus };

/** Such a row is one stop for the Tab key: its chosen member, or else its first. */
export const tabStop = (index: number, chosenIndex: number) =>
  Platform.OS === 'web' && ({ tabIndex: index === Math.max(chosenIndex, 0) ? 0 : -1 } as const);

/** Lets the keyboard reach, and so scroll, something that holds no control. */
export const keyboardStop = Platform.OS === 'web' && ({ tabIndex: 0 } as const);
