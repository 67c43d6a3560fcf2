import { nextUpdatedAt, planSchedule, statusAfterMove, type Contract, type DuePeriod } from '@laeretid/domain';
import { newId, type Change } from '../core';
import { groupBy, inBatches, insertAll } from '../database';
import type { EvaluationRow } from './tables';

export function newEvaluation(
  { officeId, now }: Change,
  contractId: string,
  { periodNo, dueDate }: DuePeriod,
): EvaluationRow {
  return {
    id: newId(),
    officeId,
    contractId,
    periodNo,
    extra: 0,
    dueDate,
    moved: 0,
    status: 'scheduled',
    savedAt: null,
    ratings: '{}',
    comments: '{}',
    summary: '',
    goals: '',
    submittedBy: null,
    submittedAt: null,
    apprenticeComment: null,
    acknowledgedAt: null,
    updatedAt: now,
  };
}

async function loadSchedules({ db }: Change, contractIds: string[]) {
  const rows = await inBatches(contractIds, (ids) =>
    db
      .selectFrom('evaluations')
      .select(['id', 'contractId', 'periodNo', 'dueDate', 'extra', 'moved', 'status', 'savedAt', 'updatedAt'])
      .where('contractId', 'in', ids)
      .execute(),
  );
  return rows.map((row) => ({ ...row, started: row.savedAt !== null, extra: row.extra === 1, moved: row.moved === 1 }));
}

export async function hasStartedEvaluations(change: Change, contractId: string): Promise<boolean> {
  return (await loadSchedules(change, [contractId])).some(({ started }) => started);
}

/** Only notices can point at an unstarted evaluation. */
export async function removeUnstarted({ db }: Change, evaluationIds: string[]): Promise<void> {
  await inBatches(evaluationIds, async (ids) => {
    await db.deleteFrom('notices').where('recordId', 'in', ids).execute();
    return db.deleteFrom('evaluations').where('id', 'in', ids).execute();
  });
}

/** Brings the stored evaluations of these contracts in line with their terms. */
export async function syncEvaluations(change: Change, contracts: readonly Contract[]): Promise<void> {
  const { db, now, today } = change;
  const stored = groupBy(
    await loadSchedules(
      change,
      contracts.map(({ id }) => id),
    ),
    ({ contractId }) => contractId,
  );
  const plans = contracts.map((contract) => ({
    contractId: contract.id,
    ...planSchedule(contract, stored.get(contract.id) ?? []),
  }));

  await removeUnstarted(
    change,
    plans.flatMap(({ remove }) => remove.map(({ id }) => id)),
  );
  for (const { evaluation, dueDate } of plans.flatMap(({ move }) => move)) {
    await db
      .updateTable('evaluations')
      .set({ dueDate, status: statusAfterMove(evaluation, dueDate, today), updatedAt: nextUpdatedAt(evaluation, now) })
      .where('id', '=', evaluation.id)
      .execute();
  }
  await insertAll(
    db,
    'evaluations',
    plans.flatMap(({ contractId, create }) => create.map((period) => newEvaluation(change, contractId, period))),
  );
}
