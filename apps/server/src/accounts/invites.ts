import {
  fillIn,
  nextUpdatedAt,
  refuseField,
  type Invite,
  type Language,
  type Phrase,
  type SignedIn,
} from '@laeretid/domain';
import { changeOffice, type Change, type Services } from '../core';
import { recordHistory } from '../history/record';
import { queueMail } from '../mail/outbox';
import { renamePerson } from '../people/rename';
import { holderOfCode, issueCodes, withdrawCodes } from './codes';
import { acceptNewPassword } from './new-password';
import { beginSignIn } from './sign-ins';
import { throttled } from './throttle';

const inviteSubject: Phrase = { en: 'Invite to Læretid from {office}', nb: 'Invitasjon til Læretid fra {office}' };
const inviteBody: Phrase = {
  en: '{office} has invited you to Læretid. Open the link within 14 days to choose a password:',
  nb: '{office} har invitert deg til Læretid. Åpne lenken innen 14 dager for å velge passord:',
};

interface Guest {
  id: string;
  language: Language;
}

/** Replaces any earlier invites, in the order given. They go by e-mail where that is set up, unless `byMail` is false. */
export async function invitePeople<const T extends readonly Guest[]>(
  change: Change,
  people: T,
  { byMail = true } = {},
) {
  const { db, officeId } = change;
  const ids = people.map(({ id }) => id);
  await withdrawCodes(db, ...ids);
  const { name: office } = await db
    .selectFrom('organisations')
    .select('name')
    .where('id', '=', officeId)
    .executeTakeFirstOrThrow();
  const mails = people.map(({ id, language }) => ({
    personId: id,
    subject: fillIn(inviteSubject[language], { office }),
    body: fillIn(inviteBody[language], { office }),
    codePurpose: 'invite' as const,
  }));
  const mailed = byMail && (await queueMail(change, mails));
  await recordHistory(
    change,
    ids.map((personId) => ({ action: 'person_invited', personId })),
  );
  const codes = await issueCodes(change, 'invite', ids);
  return codes.map((code) => ({ ...code, mailed })) as { [K in keyof T]: Invite };
}

export const invitePerson = async (change: Change, person: Guest, options?: { byMail?: boolean }): Promise<Invite> =>
  (await invitePeople(change, [person], options))[0];

const wrongCode = () => refuseField('code', 'invalid_code');

/** Finds the holder of an invite or reset code. Wrong codes from one address are throttled. */
export function checkCode(services: Services, address: string, purpose: 'invite' | 'reset', code: string) {
  return throttled(services, ['code', address], async () => {
    return (await holderOfCode(services.database.reader, services.clock().toISOString(), purpose, code)) ?? wrongCode();
  });
}

export interface Joining {
  name: string;
  passwordHash: string;
  language?: Language;
}

export async function join(
  change: Change,
  person: { id: string; updatedAt: string },
  { name, passwordHash, language }: Joining,
): Promise<void> {
  await withdrawCodes(change.db, person.id);
  await renamePerson(change.db, person.id, name);
  await change.db
    .updateTable('persons')
    .set({ status: 'active', passwordHash, language, updatedAt: nextUpdatedAt(person, change.now) })
    .where('id', '=', person.id)
    .execute();
}

export async function acceptInvite(
  services: Services,
  address: string,
  { code, password, ...chosen }: { code: string; password: string; name: string; language?: Language },
): Promise<SignedIn> {
  const { officeId } = await checkCode(services, address, 'invite', code);
  const passwordHash = await acceptNewPassword(password);
  return changeOffice(services, { officeId }, async (change) => {
    const person = (await holderOfCode(change.db, change.now, 'invite', code)) ?? wrongCode();
    await join(change, person, { ...chosen, passwordHash });
    return beginSignIn(change, services.credentials, person.id);
  });
}
