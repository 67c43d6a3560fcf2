import { failedTries, hasLostAccess, refuse, type SignedIn } from '@laeretid/domain';
import { changeOffice, type Services } from '../core';
import type { Db } from '../database';
import { beginSignIn } from './sign-ins';
import { throttled } from './throttle';

/** The owner of an address, unless they have lost access. */
export async function findAccount(db: Db, email: string) {
  const person = await db
    .selectFrom('persons')
    .select(['id', 'officeId', 'passwordHash', 'status', 'deactivatedAt', 'language'])
    .where('email', '=', email)
    .executeTakeFirst();
  return person && !hasLostAccess(person) ? person : undefined;
}

export function logIn(
  services: Services,
  address: string,
  { email, password }: { email: string; password: string },
): Promise<SignedIn> {
  const attempt = async () => {
    const account = await findAccount(services.database.reader, email);
    const matches = await services.credentials.passwordMatches(account?.passwordHash ?? null, password);
    if (!account || !matches) refuse('wrong_credentials');
    return changeOffice(services, { officeId: account.officeId }, async (change) => {
      // The password was checked outside the transaction, and may have been changed or erased since.
      if ((await findAccount(change.db, email))?.passwordHash !== account.passwordHash) refuse('wrong_credentials');
      return beginSignIn(change, services.credentials, account.id);
    });
  };
  // The second count stops one password from being tried on every account.
  return throttled(services, ['login', email, address], () =>
    throttled(services, ['logins', address], attempt, failedTries.acrossAccounts),
  );
}
