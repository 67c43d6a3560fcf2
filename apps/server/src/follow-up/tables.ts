import type { NoteType, Role } from '@laeretid/domain';
import type { Bit, Migrations } from '../database';

/** What a correction can change, and so what a version keeps. The three step columns are set together. */
export interface NoteContentRow {
  date: string;
  type: NoteType;
  text: string;
  visibleToApprentice: Bit;
  officeOnly: Bit;
  attachmentId: string | null;
  stepText: string | null;
  stepDate: string | null;
  stepResponsibleId: string | null;
}

export interface NoteRow extends NoteContentRow {
  id: string;
  officeId: string;
  contractId: string;
  authorId: string;
  authorRole: Role;
  /** Rises with each note that reaches the server. The id cannot give that order, since the client chooses it. */
  arrival: string;
  /** Compared with other notes' `arrival`: only those that came after the step was set can close it. */
  stepArrival: string | null;
  stepDoneAt: string | null;
  withdrawnAt: string | null;
  createdAt: string;
  updatedAt: string;
  /** Of the text and the next step. */
  searchKey: string;
}

export interface NoteVersionRow extends NoteContentRow {
  id: string;
  officeId: string;
  contractId: string;
  noteId: string;
  writtenAt: string;
  replacedAt: string;
}

export interface FollowUpTables {
  notes: NoteRow;
  note_versions: NoteVersionRow;
}

export const followUpMigrations: Migrations = {
  '0012-follow-up': `
    create table notes (
      id plaintext primary key,
      "officeId" plaintext not null references offices (id),
      "contractId" plaintext not null references contracts (id),
      "authorId" plaintext not null references persons (id),
      "authorRole" plaintext not null,
      arrival plaintext not null,
      date plaintext not null,
      type plaintext not null,
      "visibleToApprentice" integer not null,
      "officeOnly" integer not null,
      "attachmentId" plaintext,
      "stepText" plaintext,
      "stepDate" plaintext,
      "stepResponsibleId" plaintext references persons (id),
      "stepArrival" plaintext,
      "stepDoneAt" plaintext,
      "withdrawnAt" plaintext,
      "createdAt" plaintext not null,
      "updatedAt" plaintext not null,
      "searchKey" plaintext not null,
      text plaintext not null
    );
    create index notes_by_date on notes ("officeId", date, arrival);
    create index notes_by_contract on notes ("contractId", "officeId", date, arrival);
    -- Without all these columns SQLite looks for the note that closes a step by date, across the whole office.
    create index notes_by_author on notes ("authorId", "contractId", "officeId", arrival, date, "withdrawnAt");
    create index notes_of_contact on notes ("officeId", "contractId", date, "officeOnly", "authorRole", "withdrawnAt")
      where "withdrawnAt" is null and "authorRole" in ('admin', 'company_contact');
    create index notes_with_step on notes ("stepResponsibleId", "officeId", "stepDate", id)
      where "stepResponsibleId" is not null;

    create table note_versions (
      id plaintext primary key,
      "officeId" plaintext not null references offices (id),
      "contractId" plaintext not null references contracts (id),
      "noteId" plaintext not null references notes (id),
      date plaintext not null,
      type plaintext not null,
      "visibleToApprentice" integer not null,
      "officeOnly" integer not null,
      "attachmentId" plaintext,
      "stepText" plaintext,
      "stepDate" plaintext,
      "stepResponsibleId" plaintext references persons (id),
      "writtenAt" plaintext not null,
      "replacedAt" plaintext not null,
      text plaintext not null
    );
    create index note_versions_by_note on note_versions ("noteId", id);
    create index note_versions_by_contract on note_versions ("contractId");
  `,
};
