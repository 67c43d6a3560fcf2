import { failedTries, refuse } from '@laeretid/domain';
import { newId, type Services } from '../core';
import { digest } from './credentials';

/**
 * Counts a try, or refuses once its subject has had too many. Returns a function that gives the try back.
 * The count is in the database, which all processes share.
 */
export async function countTry(
  { database, clock }: Services,
  subjectParts: string[],
  allowed: number = failedTries.allowed,
) {
  const subject = digest(JSON.stringify(subjectParts));
  const id = newId();
  const now = clock();
  await database.transaction(subject, async (db) => {
    const recent = await db
      .selectFrom('failed_tries')
      .select('id')
      .where('subject', '=', subject)
      .where('at', '>', new Date(now.getTime() - failedTries.windowMs).toISOString())
      .execute();
    if (recent.length >= allowed) refuse('too_many_requests');
    await db.insertInto('failed_tries').values({ id, subject, at: now.toISOString() }).execute();
  });
  return () => database.transaction(subject, (db) => db.deleteFrom('failed_tries').where('id', '=', id).execute());
}

/** Counts only failures, yet counts each try before it is made, so that parallel tries cannot slip past. */
export async function throttled<T>(
  services: Services,
  subjectParts: string[],
  attempt: () => Promise<T>,
  allowed?: number,
): Promise<T> {
  const giveBack = await countTry(services, subjectParts, allowed);
  const result = await attempt();
  await giveBack();
  return result;
}
