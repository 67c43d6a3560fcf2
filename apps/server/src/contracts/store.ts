import {
  changesBetween,
  fileIdOf,
  nextUpdatedAt,
  sortKey,
  type Contract,
  type HistoryAction,
  type HistoryValues,
} from '@laeretid/domain';
import type { Change } from '../core';
import { insertAll } from '../database';
import { syncEvaluations } from '../evaluations/sync';
import { syncGrantPeriods } from '../grants/sync';
import { recordHistory } from '../history/record';
import type { ContractRow } from './tables';

function toRow({
  apprenticeName,
  apprenticeDeleted: _deleted,
  companyName: _company,
  documentUrl,
  ...contract
}: Contract): Omit<ContractRow, 'lastContact'> {
  return {
    ...contract,
    breaks: JSON.stringify(contract.breaks),
    percentages: JSON.stringify(contract.percentages),
    documentId: documentUrl && fileIdOf(documentUrl),
    sortKey: sortKey(apprenticeName),
  };
}

async function syncSchedules(change: Change, contracts: readonly Contract[]): Promise<void> {
  const activated = contracts.filter(({ activatedAt }) => activatedAt);
  await syncEvaluations(change, activated);
  await syncGrantPeriods(change, [...new Set(activated.map(({ apprenticeId }) => apprenticeId))]);
}

/** Stores new contracts, drafts or already activated, with their history, evaluations and grant periods. */
export async function insertContracts(change: Change, contracts: readonly Contract[]): Promise<void> {
  await insertAll(change.db, 'contracts', contracts.map(toRow));
  await recordHistory(
    change,
    contracts.flatMap((contract) => [
      { action: 'contract_created' as const, contractId: contract.id, changes: changesBetween({}, contract) },
      ...(contract.activatedAt ? [{ action: 'contract_activated' as const, contractId: contract.id }] : []),
    ]),
  );
  await syncSchedules(change, contracts);
}

export interface ContractEvent {
  action: HistoryAction;
  /** What the history should state besides the fields that changed. */
  facts?: HistoryValues;
  reason?: string;
}

/** The one way a stored contract changes: its history, evaluations and grant periods follow in the same transaction. */
export async function saveContract(
  change: Change,
  before: Contract,
  after: Contract,
  { action, facts, reason }: ContractEvent,
): Promise<Contract> {
  const saved = { ...after, updatedAt: nextUpdatedAt(before, change.now) };
  const { id, ...row } = toRow(saved);
  await change.db.updateTable('contracts').set(row).where('id', '=', id).execute();
  const changes = changesBetween(before, { ...after, ...facts });
  if (action !== 'contract_edited' || changes.length > 0)
    await recordHistory(change, [{ action, contractId: id, changes, reason }]);
  await syncSchedules(change, [saved]);
  return saved;
}
