import type { Bit, Migrations } from '../database';

export interface NoteRow {
  id: string;
  officeId: string;
  contractId: string;
  authorId: string;
  visibleToApprentice: Bit;
  officeOnly: Bit;
  attachmentId: string | null;
}

export interface FollowUpTables {
  notes: NoteRow;
}

export const followUpMigrations: Migrations = {
  '0012-follow-up': `
    create table notes (
      id plaintext primary key,
      "officeId" plaintext not null references offices (id),
      "contractId" plaintext not null references contracts (id),
      "authorId" plaintext not null references persons (id),
      "visibleToApprentice" integer not null,
      "officeOnly" integer not null,
      "attachmentId" plaintext
    );
  `,
};
