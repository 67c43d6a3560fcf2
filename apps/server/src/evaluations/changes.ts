import {
  assertContractTakesText,
  assertFresh,
  changesBetween,
  nextUpdatedAt,
  statusAfterAcknowledge,
  statusAfterReopen,
  statusAfterSave,
  statusAfterSubmit,
  type Evaluation,
  type EvaluationContent,
} from '@laeretid/domain';
import { getContract } from '../contracts/queries';
import { newId, type Writing } from '../core';
import { recordHistory } from '../history/record';
import { notifyOfEvaluations } from './notices';
import { getEvaluation } from './queries';
import { attachSelfAssessment } from './self-assessments';
import type { EvaluationRow } from './tables';

async function getWritable(context: Writing, id: string): Promise<Evaluation> {
  const evaluation = await getEvaluation(context, id);
  assertContractTakesText(await getContract(context, evaluation.contractId));
  return evaluation;
}

export async function storeEvaluation(
  context: Writing,
  evaluation: Evaluation,
  changes: Partial<EvaluationRow>,
): Promise<Evaluation> {
  await context.db
    .updateTable('evaluations')
    .set({ ...changes, updatedAt: nextUpdatedAt(evaluation, context.now) })
    .where('id', '=', evaluation.id)
    .execute();
  return getEvaluation(context, evaluation.id);
}

async function announce(
  context: Writing,
  action: 'evaluation_submitted' | 'evaluation_acknowledged' | 'evaluation_reopened',
  { id, contractId, periodNo, updatedAt }: Evaluation,
  reason?: string | null,
): Promise<void> {
  await recordHistory(context, [
    { action, contractId, recordId: id, changes: changesBetween({}, { periodNo }), reason },
  ]);
  await notifyOfEvaluations(context, action, [
    { ...(await getContract(context, contractId)), id, contractId, occasion: updatedAt },
  ]);
}

export async function saveDraft(
  context: Writing,
  id: string,
  draft: Partial<EvaluationContent> & { updatedAt: string },
): Promise<Evaluation> {
  const evaluation = await getWritable(context, id);
  assertFresh(evaluation, draft.updatedAt);
  return storeEvaluation(context, evaluation, {
    status: statusAfterSave(evaluation.status),
    savedAt: context.now,
    ratings: draft.ratings && JSON.stringify(draft.ratings),
    comments: draft.comments && JSON.stringify(draft.comments),
    summary: draft.summary,
    goals: draft.goals,
  });
}

export async function submitEvaluation(
  context: Writing,
  id: string,
  { updatedAt }: { updatedAt: string },
): Promise<Evaluation> {
  const evaluation = await getWritable(context, id);
  assertFresh(evaluation, updatedAt);
  const status = statusAfterSubmit(evaluation);
  await attachSelfAssessment(context, evaluation);
  await announce(context, 'evaluation_submitted', evaluation);
  return storeEvaluation(context, evaluation, { status, submittedBy: context.actor.id, submittedAt: context.now });
}

/** Allowed on an ended contract too, because the last evaluation falls on the last day. */
export async function acknowledgeEvaluation(
  context: Writing,
  id: string,
  { comment = null, updatedAt }: { comment?: string | null; updatedAt?: string },
): Promise<Evaluation> {
  const evaluation = await getEvaluation(context, id);
  if (updatedAt) assertFresh(evaluation, updatedAt);
  const status = statusAfterAcknowledge(evaluation.status);
  await announce(context, 'evaluation_acknowledged', evaluation);
  return storeEvaluation(context, evaluation, { status, apprenticeComment: comment, acknowledgedAt: context.now });
}

export async function reopenEvaluation(
  context: Writing,
  id: string,
  { reason }: { reason?: string | null },
): Promise<Evaluation> {
  const evaluation = await getWritable(context, id);
  const status = statusAfterReopen(evaluation.status);
  const { contractId, ratings, comments, summary, goals, submittedBy, submittedAt, apprenticeComment, acknowledgedAt } =
    evaluation;
  await context.db
    .insertInto('evaluation_versions')
    .values({
      id: newId(),
      evaluationId: id,
      contractId,
      periodNo: evaluation.periodNo,
      extra: evaluation.extra ? 1 : 0,
      dueDate: evaluation.dueDate,
      ratings: JSON.stringify(ratings),
      comments: JSON.stringify(comments),
      summary,
      goals,
      submittedBy,
      submittedAt,
      apprenticeComment,
      acknowledgedAt,
      reopenedAt: context.now,
    })
    .execute();
  await announce(context, 'evaluation_reopened', evaluation, reason);
  return storeEvaluation(context, evaluation, {
    status,
    submittedBy: null,
    submittedAt: null,
    apprenticeComment: null,
    acknowledgedAt: null,
  });
}
