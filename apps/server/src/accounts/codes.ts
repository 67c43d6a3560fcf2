import { randomInt } from 'node:crypto';
import { codeAlphabet, codeLifetimeMs, normaliseCode, type CodePurpose } from '@laeretid/domain';
import type { Surroundings } from '../core';
import { inBatches, insertAll, type Db } from '../database';
import { digest } from './credentials';

type Context = Pick<Surroundings, 'now' | 'settings'> & { db: Db };

export interface IssuedCode {
  code: string;
  url: string;
  expiresAt: string;
}

const randomGroup = () => Array.from({ length: 4 }, () => codeAlphabet[randomInt(codeAlphabet.length)]).join('');

/** A one-time code of 80 random bits, short enough to type, for each holder. Only its hash is stored. */
export async function issueCodes<const T extends readonly (string | null)[]>(
  { db, now, settings }: Context,
  purpose: CodePurpose,
  personIds: T,
) {
  const expiresAt = new Date(Date.parse(now) + codeLifetimeMs[purpose]).toISOString();
  const made = personIds.map((personId) => ({ personId, code: Array.from({ length: 4 }, randomGroup).join('-') }));
  await insertAll(
    db,
    'codes',
    made.map(({ personId, code }) => ({ id: digest(normaliseCode(code)), purpose, personId, expiresAt })),
  );
  const issued = made.map(({ code }) => ({ code, url: `${settings.publicUrl}/${purpose}/${code}`, expiresAt }));
  return issued as { [K in keyof T]: IssuedCode };
}

export const issueCode = async (context: Context, purpose: CodePurpose, personId: string | null): Promise<IssuedCode> =>
  (await issueCodes(context, purpose, [personId]))[0];

export const liveCode = (db: Db, now: string, purpose: CodePurpose, typed: string) =>
  db
    .selectFrom('codes')
    .where('codes.id', '=', digest(normaliseCode(typed)))
    .where('codes.purpose', '=', purpose)
    .where('codes.expiresAt', '>', now);

/** The person whom a code is for, while it still works. */
export const holderOfCode = (db: Db, now: string, purpose: CodePurpose, typed: string) =>
  liveCode(db, now, purpose, typed)
    .innerJoin('persons', 'persons.id', 'codes.personId')
    .innerJoin('organisations as office', 'office.id', 'persons.officeId')
    .select([
      'persons.id',
      'persons.officeId',
      'persons.name',
      'persons.email',
      'persons.role',
      'persons.updatedAt',
      'office.name as officeName',
    ])
    .executeTakeFirst();

/** Makes the person's codes useless, and drops the unsent mail that would carry new ones. */
export async function withdrawCodes(db: Db, ...personIds: string[]): Promise<void> {
  await inBatches(personIds, async (ids) => {
    await db.deleteFrom('codes').where('personId', 'in', ids).execute();
    return db.deleteFrom('outbox').where('personId', 'in', ids).where('codePurpose', 'is not', null).execute();
  });
}
