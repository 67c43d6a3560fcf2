import type { HistoryAction, HistoryChange } from '@laeretid/domain';
import { newId, type Change } from '../core';
import { insertAll } from '../database';

export interface NewHistoryEntry {
  action: HistoryAction;
  contractId?: string;
  personId?: string;
  recordId?: string;
  /** From `changesBetween`. */
  changes?: HistoryChange[];
  reason?: string | null;
}

/** Writes who did what, in the transaction that does it. */
export function recordHistory(
  { db, officeId, actorId, now }: Change,
  entries: readonly NewHistoryEntry[],
): Promise<void> {
  const rows = entries.map(
    ({ action, contractId = null, personId = null, recordId = null, changes = [], reason = null }) => ({
      id: newId(),
      officeId,
      contractId,
      personId,
      recordId,
      action,
      actorId,
      changes: JSON.stringify(changes),
      reason,
      at: now,
    }),
  );
  return insertAll(db, 'history', rows);
}
