import { currentWords } from '@/i18n';
import { confirm } from './question';

const checks = new Set<() => boolean>();
let agreedToLeave = false;

export function watchUnsavedText(check: () => boolean) {
  checks.add(check);
  return () => void checks.delete(check);
}

export const hasUnsavedText = () => !agreedToLeave && [...checks].some((check) => check());

export function confirmDiscard() {
  const { t } = currentWords();
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    destructive: true,
  });
}

/** Runs `leave` at once, or after a question when a form on the page has unsaved text. */
export async function mayLeave(leave: () => void) {
  if (!hasUnsavedText()) return leave();
  if (!(await confirmDiscard())) return;
  // The router acts a moment later, and must not ask the same question again.
  agreedToLeave = true;
  setTimeout(() => (agreedToLeave = false), 500);
  leave();
}
