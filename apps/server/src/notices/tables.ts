import type { NoticeKind } from '@laeretid/domain';
import type { Migrations } from '../database';

export interface NoticeRow {
  id: string;
  personId: string;
  kind: NoticeKind;
  recordId: string;
  /** Tells one time that something happened to a record from the next. */
  occasion: string;
  contractId: string | null;
  createdAt: string;
  readAt: string | null;
}

export interface NoticeTables {
  notices: NoticeRow;
}

export const noticeMigrations: Migrations = {
  '0008-notices': `
    create table notices (
      id plaintext primary key,
      "personId" plaintext not null references persons (id),
      kind plaintext not null,
      "recordId" plaintext not null,
      occasion plaintext not null,
      "contractId" plaintext references contracts (id),
      "createdAt" plaintext not null,
      "readAt" plaintext
    );
    create unique index notices_once on notices ("recordId", kind, occasion, "personId");
    create index notices_by_person on notices ("personId", id);
    create index notices_unread on notices ("personId") where "readAt" is null;
    create index notices_by_contract on notices ("contractId");
  `,
};
