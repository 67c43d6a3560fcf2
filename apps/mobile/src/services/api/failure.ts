import { currentWords, type Words } from '@/i18n';
import { toast } from '../device';
import { ApiFailure } from './apiFailure';

export { ApiFailure, toFailure } from './apiFailure';

export function describeFailure(error: unknown, { t, explain }: Words): string {
  if (!(error instanceof ApiFailure)) return t('common.failure.unexpected');
  if (error.kind === 'offline') return t('common.failure.offline');
  if (error.kind === 'timeout') return t('common.failure.timeout');
  return explain(error.reply ?? { code: 'server_fault' });
}

/** Tells of a failure that no form shows. */
export function reportFailure(error: unknown) {
  // eslint-disable-next-line no-console -- a fault in the app itself must reach a developer
  if (!(error instanceof ApiFailure)) console.error(error);
  else if (error.kind === 'signedOut') return;
  toast.failed(describeFailure(error, currentWords()));
}
