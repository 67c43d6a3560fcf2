import type { Migrations } from '../database';

export type HolderKind = 'contract' | 'note' | 'message';

/** An upload. Its bytes are in the file store, under the same id. */
export interface FileRow {
  id: string;
  officeId: string;
  uploaderId: string;
  name: string;
  contentType: string;
  size: number;
  /** Null until a record takes it. A file belongs to one record for good. */
  holderKind: HolderKind | null;
  holderId: string | null;
  createdAt: string;
}

export interface FileTables {
  files: FileRow;
}

export const fileMigrations: Migrations = {
  '0010-files': `
    create table files (
      id plaintext primary key,
      "officeId" plaintext not null references offices (id),
      "uploaderId" plaintext not null references persons (id),
      name plaintext not null,
      "contentType" plaintext not null,
      size integer not null,
      "holderKind" plaintext,
      "holderId" plaintext,
      "createdAt" plaintext not null
    );
    create index files_by_holder on files ("holderId");
  `,
};
