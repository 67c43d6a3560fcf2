import type { CodePurpose } from '@laeretid/domain';
import type { Migrations } from '../database';

export interface AccountTables {
  /** `id` is the hash of the token. */
  sign_ins: { id: string; personId: string; startedAt: string; lastUsedAt: string };
  /** `id` is the hash of the code. A set-up code belongs to nobody. */
  codes: { id: string; purpose: CodePurpose; personId: string | null; expiresAt: string };
  /** `subject` is a hash of what was tried and from where. */
  failed_tries: { id: string; subject: string; at: string };
}

export const accountMigrations: Migrations = {
  '0004-accounts': `
    create table sign_ins (
      id plaintext primary key,
      "personId" plaintext not null references persons (id),
      "lastUsedAt" plaintext not null
    );
    create index sign_ins_by_person on sign_ins ("personId");

    create table codes (
      id plaintext primary key,
      purpose plaintext not null,
      "personId" plaintext references persons (id),
      "expiresAt" plaintext not null
    );
    create index codes_by_person on codes ("personId");

    create table failed_tries (id plaintext primary key, subject plaintext not null, at plaintext not null);
    create index failed_tries_by_subject on failed_tries (subject, at);
  `,
  '0015-sign-in-start': `
    alter table sign_ins add column "startedAt" plaintext not null default '';
    update sign_ins set "startedAt" = "lastUsedAt";
  `,
};
