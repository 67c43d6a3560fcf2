import { fields, hasLostAccess, refuse, signInIdleMs, signInLifetimeMs, type SignedIn } from '@laeretid/domain';
import type { Actor } from '../access';
import type { Change, Services } from '../core';
import { precompiled, type Db } from '../database';
import { personColumns } from '../people/queries';
import { digest, type Credentials } from './credentials';

const RECORD_USE_EVERY_MS = 60 * 60_000;

export async function beginSignIn({ db, now }: Change, credentials: Credentials, personId: string): Promise<SignedIn> {
  // The id lets a device be told that access has ended after the sign-in itself is erased.
  const token = `${personId}.${credentials.newSecret()}`;
  await db
    .insertInto('sign_ins')
    .values({ id: digest(token), personId, startedAt: now, lastUsedAt: now })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ startedAt: now, lastUsedAt: now }))
    .execute();
  return {
    token,
    person: await db.selectFrom('persons').select(personColumns).where('id', '=', personId).executeTakeFirstOrThrow(),
  };
}

/** Ends every way in that these people have or are about to get: sign-ins, codes and unsent mail. */
export async function revokeAccess(db: Db, personIds: readonly string[]): Promise<void> {
  if (personIds.length === 0) return;
  for (const table of ['sign_ins', 'codes', 'outbox'] as const) {
    await db.deleteFrom(table).where('personId', 'in', personIds).execute();
  }
}

async function refuseToken(db: Db, token: string): Promise<never> {
  const id = fields.id.safeParse(token.split('.')[0]).data;
  const person =
    id && (await db.selectFrom('persons').select(['status', 'deactivatedAt']).where('id', '=', id).executeTakeFirst());
  return refuse(person && hasLostAccess(person) ? 'access_ended' : 'not_signed_in');
}

const findSignIn = precompiled((db, { signInId }: { signInId: string }) =>
  db
    .selectFrom('sign_ins')
    .innerJoin('persons', 'persons.id', 'sign_ins.personId')
    .innerJoin('offices', 'offices.id', 'persons.officeId')
    .select(['persons.id', 'role', 'officeId', 'orgId', 'language', 'erasureCount', 'startedAt', 'lastUsedAt'])
    .where('sign_ins.id', '=', signInId),
);

export async function actorOfToken({ database, clock }: Services, token: string | undefined): Promise<Actor> {
  if (!token) refuse('not_signed_in');
  const signInId = digest(token);
  const [found] = await findSignIn(database.reader, { signInId });
  if (!found) return refuseToken(database.reader, token);

  const { startedAt, lastUsedAt, ...person } = found;
  const now = clock();
  const idleMs = now.getTime() - Date.parse(lastUsedAt);
  if (idleMs > signInIdleMs || now.getTime() - Date.parse(startedAt) > signInLifetimeMs) refuse('not_signed_in');
  if (idleMs > RECORD_USE_EVERY_MS) {
    // Not awaited, since a read must not wait for a writer. If it fails, the next request tries again.
    database
      .transaction(signInId, (db) =>
        db.updateTable('sign_ins').set({ lastUsedAt: now.toISOString() }).where('id', '=', signInId).execute(),
      )
      .catch(() => {});
  }
  return { ...person, signInId };
}
