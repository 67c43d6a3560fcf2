import type { DeletionStatus } from '@laeretid/domain';
import type { Json, Migrations } from '../database';

export interface DeletionRequestRow {
  id: string;
  officeId: string;
  personId: string;
  status: DeletionStatus;
  requestedAt: string;
  enteredBy: string | null;
  decidedBy: string | null;
  decidedAt: string | null;
  reason: string | null;
  receipt: Json | null;
}

/** What a committed erasure has yet to do outside the database: a line in the ledger, or a file to remove. */
export interface ErasureChore {
  kind: 'person' | 'contract' | 'file';
  id: string;
}

export interface DeletionTables {
  deletion_requests: DeletionRequestRow;
  erasure_chores: ErasureChore;
}

export const deletionMigrations: Migrations = {
  '0014-deletion': `
    create table deletion_requests (
      id plaintext primary key,
      "officeId" plaintext not null references offices (id),
      "personId" plaintext not null references persons (id),
      status plaintext not null,
      "requestedAt" plaintext not null,
      "enteredBy" plaintext references persons (id),
      "decidedBy" plaintext references persons (id),
      "decidedAt" plaintext,
      reason plaintext,
      receipt plaintext
    );
    create unique index deletion_requests_one_pending on deletion_requests ("personId") where status = 'pending';
    create index deletion_requests_by_date on deletion_requests ("officeId", "requestedAt", id);
    create index deletion_requests_by_person on deletion_requests ("personId");

    create table erasure_chores (kind plaintext not null, id plaintext not null, primary key (kind, id));
  `,
};
