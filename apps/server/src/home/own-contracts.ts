import { isSubmitted, runningStatuses, type HomeContract } from '@laeretid/domain';
import { contractRuns } from '../contracts/conditions';
import { contractsWithNames, loadContracts } from '../contracts/queries';
import type { Reading } from '../core';
import { groupBy } from '../database';

/** A company's running contracts by name, or all of an apprentice's, the latest first. */
export async function ownContracts(context: Reading): Promise<HomeContract[]> {
  const { see, actor } = context;
  const contracts = contractsWithNames(context);
  const [own, dueDates, open] = await Promise.all([
    loadContracts(
      context,
      actor.role === 'apprentice'
        ? contracts.orderBy('contracts.startDate', 'desc')
        : contracts.where(contractRuns).orderBy('contracts.sortKey'),
    ),
    see('next_due_dates').selectAll().execute(),
    see('evaluations')
      .select(['id', 'contractId', 'periodNo', 'dueDate', 'status'])
      .where('evaluations.status', '!=', 'acknowledged')
      .orderBy('dueDate')
      .execute(),
  ]);
  const nextDueDates = new Map(dueDates.map(({ contractId, dueDate }) => [contractId, dueDate]));
  const openByContract = groupBy(open, ({ contractId }) => contractId);

  return own.map((contract) => {
    const evaluations = openByContract.get(contract.id) ?? [];
    const dueDate = runningStatuses.includes(contract.status) && nextDueDates.get(contract.id);
    const next = evaluations.find(({ status }) => !isSubmitted(status));
    return {
      ...contract,
      nextEvaluation: dueDate ? { dueDate, id: next?.id ?? null, status: next?.status ?? null } : null,
      awaitingAcknowledgement: evaluations
        .filter(({ status }) => status === 'submitted')
        .map(({ id, periodNo, dueDate }) => ({ id, periodNo, dueDate })),
    };
  });
}
