import { hasEnded, isSubmitted, type Contract, type ContractPreview, type PlannedEvaluation } from '@laeretid/domain';
import type { Writing } from '../core';
import { measureGrantEffect } from '../grants/effect';
import { getContract } from './queries';

async function scheduleOf({ see }: Writing, contractIds: string[]): Promise<PlannedEvaluation[]> {
  const rows = await see('evaluations')
    .select([
      'evaluations.id',
      'evaluations.periodNo',
      'evaluations.extra',
      'evaluations.dueDate',
      'evaluations.status',
    ])
    .where('evaluations.contractId', 'in', contractIds)
    .orderBy('evaluations.dueDate')
    .execute();
  return rows.map((row) => ({ ...row, extra: row.extra === 1 }));
}

/** Runs a real change, which the route then rolls back, and reports what it did. */
export async function preview<Input>(
  context: Writing,
  id: string,
  change: (context: Writing, id: string, input: Input) => Promise<Contract>,
  input: Input,
): Promise<ContractPreview> {
  const { apprenticeId } = await getContract(context, id);
  const before = await scheduleOf(context, [id]);
  const { result: contract, effect } = await measureGrantEffect(context, apprenticeId, () =>
    change(context, id, input),
  );
  const after = await scheduleOf(context, [id, contract.id]);

  const dueBefore = new Map(before.map((evaluation) => [evaluation.id, evaluation.dueDate]));
  const kept = after.filter((evaluation) => dueBefore.has(evaluation.id));
  const ends = contract.id !== id || hasEnded(contract.status);
  return {
    contract,
    evaluations: {
      made: after.filter((evaluation) => !dueBefore.has(evaluation.id)),
      moved: kept
        .map((evaluation) => ({ ...evaluation, from: dueBefore.get(evaluation.id) ?? evaluation.dueDate }))
        .filter(({ from, dueDate }) => from !== dueDate),
      removed: before.filter((evaluation) => !kept.some((other) => other.id === evaluation.id)),
      unfinished: ends ? kept.filter(({ status }) => !isSubmitted(status)) : [],
    },
    grants: effect,
  };
}
