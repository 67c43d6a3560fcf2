import type { HistoryAction } from '@laeretid/domain';
import type { Json, Migrations } from '../database';

/** People are held by id. `reason` is the only place for what someone typed freely, so that deletion can empty it. */
export interface HistoryRow {
  id: string;
  officeId: string;
  contractId: string | null;
  personId: string | null;
  recordId: string | null;
  action: HistoryAction;
  actorId: string | null;
  changes: Json;
  reason: string | null;
  at: string;
}

export interface HistoryTables {
  history: HistoryRow;
}

export const historyMigrations: Migrations = {
  '0007-history': `
    create table history (
      id plaintext primary key,
      "officeId" plaintext not null,
      "contractId" plaintext references contracts (id),
      "personId" plaintext references persons (id),
      "recordId" plaintext,
      action plaintext not null,
      "actorId" plaintext,
      changes plaintext not null,
      reason plaintext,
      at plaintext not null
    );
    create index history_by_contract on history ("contractId", id);
    create index history_by_person on history ("personId", id) where "personId" is not null;
  `,
};
