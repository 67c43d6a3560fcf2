import {
  assertContractTakesText,
  assertFresh,
  nextUpdatedAt,
  refuse,
  repeatsStored,
  type Evaluation,
  type SelfAssessment,
} from '@laeretid/domain';
import { getContract } from '../contracts/queries';
import { newId, type Reading, type Writing } from '../core';
import { withParsedAreas } from './queries';

/** The evaluation that the contract's open self-assessment is for. */
export const upcomingEvaluation = ({ see }: Reading, contractId: string) =>
  see('upcoming_evaluations')
    .select(['id', 'dueDate'])
    .where('contractId', '=', contractId)
    .orderBy('dueDate')
    .orderBy('id')
    .limit(1)
    .executeTakeFirst();

export async function selfAssessmentsOn({ see }: Reading, contractId: string): Promise<SelfAssessment[]> {
  const rows = await see('self_assessments')
    .select(['evaluationId', 'ratings', 'comments', 'updatedAt'])
    .where('contractId', '=', contractId)
    .orderBy('id')
    .execute();
  return rows.map(withParsedAreas);
}

const updateOpen = ({ db }: Writing, contractId: string) =>
  db.updateTable('self_assessments').where('contractId', '=', contractId).where('evaluationId', 'is', null);

export async function saveSelfAssessment(
  context: Writing,
  contractId: string,
  sent: Partial<Pick<SelfAssessment, 'ratings' | 'comments'>> & { updatedAt?: string | null },
): Promise<SelfAssessment> {
  assertContractTakesText(await getContract(context, contractId));
  if (!(await upcomingEvaluation(context, contractId))) refuse('no_upcoming_evaluation');
  const open = (await selfAssessmentsOn(context, contractId)).find(({ evaluationId }) => !evaluationId);
  if (open && repeatsStored(open, sent)) return open;
  if (open && sent.updatedAt) assertFresh(open, sent.updatedAt);
  // Either another device wrote the first one, or the one being edited has since gone with its evaluation.
  else if (open || sent.updatedAt) refuse('stale');

  const { ratings = open?.ratings ?? {}, comments = open?.comments ?? {} } = sent;
  const updatedAt = open ? nextUpdatedAt(open, context.now) : context.now;
  const row = { ratings: JSON.stringify(ratings), comments: JSON.stringify(comments), updatedAt };
  if (open) await updateOpen(context, contractId).set(row).execute();
  else
    await context.db
      .insertInto('self_assessments')
      .values({ id: newId(), contractId, ...row })
      .execute();
  return { evaluationId: null, ratings, comments, updatedAt };
}

/** From its first submission on, an evaluation keeps the self-assessment that stood beside it. */
export async function attachSelfAssessment(context: Writing, { id, contractId }: Evaluation): Promise<void> {
  if ((await upcomingEvaluation(context, contractId))?.id !== id) return;
  await updateOpen(context, contractId).set({ evaluationId: id }).execute();
}
