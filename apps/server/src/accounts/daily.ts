import { failedTries, signInIdleMs } from '@laeretid/domain';
import type { Services } from '../core';

export function clearExpiredAccess({ database, clock }: Services): Promise<void> {
  const ago = (ms: number) => new Date(clock().getTime() - ms).toISOString();
  return database.transaction('expired access', async (db) => {
    await db.deleteFrom('sign_ins').where('lastUsedAt', '<', ago(signInIdleMs)).execute();
    await db.deleteFrom('codes').where('expiresAt', '<', ago(0)).execute();
    await db.deleteFrom('failed_tries').where('at', '<', ago(failedTries.windowMs)).execute();
  });
}
