import type { Person } from '@laeretid/domain';
import type { Json, Migrations } from '../database';

export interface PersonRow extends Person {
  searchKey: string;
  sortKey: string;
  passwordHash: string | null;
  /** The kinds of notice that are not sent by e-mail. */
  mutedNotices: Json;
}

export interface PersonTables {
  persons: PersonRow;
}

export const personMigrations: Migrations = {
  '0003-people': `
    create table persons (
      id plaintext primary key,
      "officeId" plaintext not null references offices (id),
      "orgId" plaintext not null references organisations (id),
      role plaintext not null,
      name plaintext not null,
      "searchKey" plaintext not null,
      "sortKey" plaintext not null,
      email plaintext,
      phone plaintext,
      "birthDate" plaintext,
      trade plaintext,
      status plaintext not null,
      language plaintext not null,
      "passwordHash" plaintext,
      "mutedNotices" plaintext not null,
      "deactivatedAt" plaintext,
      "createdAt" plaintext not null,
      "updatedAt" plaintext not null
    );
    create unique index persons_email on persons (email);
    create index persons_by_name on persons ("officeId", "sortKey", id);
    create index persons_by_role on persons ("officeId", role, "sortKey", id);
    create index persons_by_organisation on persons ("orgId", role, status, "deactivatedAt");
  `,
};
