import { refuseField, type Phrase, type SignedIn } from '@laeretid/domain';
import type { Actor } from '../access';
import { changeOffice, writeAs, type Change, type Services } from '../core';
import type { Db } from '../database';
import { recordHistory } from '../history/record';
import { queueMail } from '../mail/outbox';
import { holderOfCode, issueCode, withdrawCodes, type IssuedCode } from './codes';
import { checkCode } from './invites';
import { findAccount } from './login';
import { acceptNewPassword } from './new-password';
import { beginSignIn } from './sign-ins';
import { countTry, throttled } from './throttle';

const resetSubject: Phrase = { en: 'New password for Læretid', nb: 'Nytt passord til Læretid' };
const resetBody: Phrase = {
  en: 'Open the link within an hour to choose a new password. If you did not ask for this, you can ignore it.',
  nb: 'Åpne lenken innen en time for å velge nytt passord. Har du ikke bedt om dette, kan du se bort fra e-posten.',
};

/** Ends every other way in: unused links, and all sign-ins but the one to keep. */
async function replacePassword(db: Db, personId: string, passwordHash: string, keptSignInId = ''): Promise<void> {
  await db.updateTable('persons').set({ passwordHash }).where('id', '=', personId).execute();
  await db.deleteFrom('sign_ins').where('personId', '=', personId).where('id', '!=', keptSignInId).execute();
  await withdrawCodes(db, personId);
}

/** A link to hand over, in place of any earlier one. The old password works until it is used. */
export async function issueResetLink(change: Change, personId: string): Promise<IssuedCode> {
  await withdrawCodes(change.db, personId);
  await recordHistory(change, [{ action: 'reset_link_made', personId }]);
  return issueCode(change, 'reset', personId);
}

/** Anyone can ask, so the answer says nothing of the address, and earlier links stay valid. */
export async function mailResetLink(services: Services, address: string, email: string) {
  if (!services.settings.mail) return { byMail: false };
  await countTry(services, ['reset from', address]);
  await countTry(services, ['reset for', email]);
  const account = await findAccount(services.database.reader, email);
  if (account?.status === 'active') {
    await changeOffice(services, account, async (change) => {
      const { id: personId, language } = account;
      if ((await findAccount(change.db, email))?.id !== personId) return;
      await queueMail(change, [
        { personId, subject: resetSubject[language], body: resetBody[language], codePurpose: 'reset' },
      ]);
    });
  }
  return { byMail: true };
}

export async function resetPassword(
  services: Services,
  address: string,
  { code, password }: { code: string; password: string },
): Promise<SignedIn> {
  const { id, officeId } = await checkCode(services, address, 'reset', code);
  const passwordHash = await acceptNewPassword(password);
  return changeOffice(services, { officeId, actorId: id }, async (change) => {
    if (!(await holderOfCode(change.db, change.now, 'reset', code))) refuseField('code', 'invalid_code');
    await replacePassword(change.db, id, passwordHash);
    await recordHistory(change, [{ action: 'password_reset', personId: id }]);
    return beginSignIn(change, services.credentials, id);
  });
}

export async function changePassword(
  services: Services,
  actor: Actor,
  { currentPassword, password }: { currentPassword: string; password: string },
) {
  const wrongPassword = () => refuseField('currentPassword', 'wrong_password');
  const storedHash = async (db: Db) =>
    (await db.selectFrom('persons').select('passwordHash').where('id', '=', actor.id).executeTakeFirstOrThrow())
      .passwordHash;

  const checkedHash = await storedHash(services.database.reader);
  await throttled(services, ['password', actor.id], async () => {
    if (!(await services.credentials.passwordMatches(checkedHash, currentPassword))) wrongPassword();
  });
  const passwordHash = await acceptNewPassword(password);
  return writeAs(services, actor, async ({ db }) => {
    // A reset may have replaced the password since it was checked.
    if ((await storedHash(db)) !== checkedHash) wrongPassword();
    await replacePassword(db, actor.id, passwordHash, actor.signInId);
    return {};
  });
}
