import { failedTries, refuse } from '@laeretid/domain';
import { newId, type Services } from '../core';
import { digest } from './credentials';

/**
 * Refuses `attempt` once its subject has failed too often. The try is counted before it is made and given back
 * if it succeeds, so that parallel tries cannot slip past. The count is in the database, which all processes share.
 */
export async function throttled<T>(
  { database, clock }: Services,
  subjectParts: string[],
  attempt: () => Promise<T>,
): Promise<T> {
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
    if (recent.length >= failedTries.allowed) refuse('too_many_requests');
    await db.insertInto('failed_tries').values({ id, subject, at: now.toISOString() }).execute();
  });
  const result = await attempt();
  await database.transaction(subject, (db) => db.deleteFrom('failed_tries').where('id', '=', id).execute());
  return result;
}
