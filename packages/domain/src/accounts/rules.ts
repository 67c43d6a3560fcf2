const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

export type CodePurpose = 'invite' | 'reset' | 'setup';

export const codeLifetimeMs: Record<CodePurpose, number> = {
  invite: 14 * DAY_MS,
  reset: 60 * MINUTE_MS,
  setup: DAY_MS,
};

/** A sign-in ends after this long without use. */
export const signInIdleMs = 30 * DAY_MS;

/** However much it is used, so that a stolen token does not work for ever. */
export const signInLifetimeMs = 365 * DAY_MS;

/** `acrossAccounts` is for one network address, which a whole school may share. */
export const failedTries = { allowed: 10, acrossAccounts: 200, windowMs: 15 * MINUTE_MS } as const;

/** Crockford's base 32: no letters that pass for digits. */
export const codeAlphabet = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** A code as typed or pasted (any case, with spaces or dashes, or the whole link) in its one stored form. */
export function normaliseCode(typed: string): string {
  const [withoutQuery = ''] = typed.trim().split(/[?#]/);
  const lastSegment = withoutQuery.split('/').filter(Boolean).pop() ?? '';
  return lastSegment.toUpperCase().replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
}
