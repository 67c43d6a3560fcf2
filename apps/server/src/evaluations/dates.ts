import {
  assertChoosableDueDate,
  assertContractOpen,
  assertContractTakesText,
  changesBetween,
  isSubmitted,
  periodOn,
  refuse,
  statusAfterMove,
  type Evaluation,
  type HistoryValues,
  type IsoDate,
} from '@laeretid/domain';
import { getContract } from '../contracts/queries';
import type { Writing } from '../core';
import { recordHistory } from '../history/record';
import { storeEvaluation } from './changes';
import { evaluationsOn, getEvaluation } from './queries';
import { newEvaluation, removeUnstarted } from './sync';

function record(
  context: Writing,
  action: 'evaluation_moved' | 'evaluation_added' | 'evaluation_removed',
  { id, contractId, periodNo, dueDate }: Pick<Evaluation, 'id' | 'contractId' | 'periodNo' | 'dueDate'>,
  before: HistoryValues = {},
): Promise<void> {
  const changes = changesBetween(before, { periodNo, dueDate });
  return recordHistory(context, [{ action, contractId, recordId: id, changes }]);
}

export async function moveDueDate(context: Writing, id: string, dueDate: IsoDate): Promise<Evaluation> {
  const evaluation = await getEvaluation(context, id);
  const contract = await getContract(context, evaluation.contractId);
  assertContractOpen(contract);
  if (isSubmitted(evaluation.status)) refuse('evaluation_submitted');
  if (dueDate === evaluation.dueDate) return evaluation;
  assertChoosableDueDate(contract, await evaluationsOn(context, contract.id), dueDate);
  await record(context, 'evaluation_moved', { ...evaluation, dueDate }, { dueDate: evaluation.dueDate });
  const status = statusAfterMove(evaluation, dueDate, context.today);
  return storeEvaluation(context, evaluation, { dueDate, moved: 1, status });
}

export async function addExtraEvaluation(
  context: Writing,
  { contractId, dueDate }: { contractId: string; dueDate: IsoDate },
): Promise<Evaluation> {
  const contract = await getContract(context, contractId);
  assertContractTakesText(contract);
  if (contract.status === 'draft') refuse('evaluation_needs_activation');
  assertChoosableDueDate(contract, await evaluationsOn(context, contractId), dueDate);
  const row = newEvaluation(context, contractId, { periodNo: periodOn(contract, dueDate), dueDate });
  await context.db
    .insertInto('evaluations')
    .values({ ...row, extra: 1 })
    .execute();
  await record(context, 'evaluation_added', row);
  return getEvaluation(context, row.id);
}

export async function removeExtraEvaluation(context: Writing, id: string): Promise<Record<string, never>> {
  const evaluation = await getEvaluation(context, id);
  if (!evaluation.extra || evaluation.savedAt) refuse('cannot_remove_evaluation');
  await removeUnstarted(context, [id]);
  await record(context, 'evaluation_removed', evaluation);
  return {};
}
