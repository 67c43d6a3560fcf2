import {
  addDays,
  dueSoonDays,
  onTimeStatuses,
  runningStatuses,
  unsubmittedStatuses,
  type AreaComments,
  type Evaluation,
  type EvaluationFilter,
  type Page,
  type PageQuery,
  type Ratings,
} from '@laeretid/domain';
import type { InferResult } from 'kysely';
import { notFound, type Reading } from '../core';
import { fetchPage, isAnyOf } from '../database';

export function filteredEvaluations(
  { see, actor, today }: Reading,
  { contractId, apprenticeId, companyId, status, due, mine }: EvaluationFilter,
) {
  let evaluations = see('evaluations').innerJoin('contracts', 'contracts.id', 'evaluations.contractId');
  if (contractId) evaluations = evaluations.where('evaluations.contractId', '=', contractId);
  if (apprenticeId) evaluations = evaluations.where('contracts.apprenticeId', '=', apprenticeId);
  if (companyId) evaluations = evaluations.where('contracts.companyId', '=', companyId);
  if (status) evaluations = evaluations.where('evaluations.status', '=', status);
  if (mine) evaluations = evaluations.where('contracts.responsibleId', '=', actor.id);
  if (due) evaluations = evaluations.where(isAnyOf('contracts.status', due === 'open' ? runningStatuses : ['active']));
  if (due === 'open') evaluations = evaluations.where(isAnyOf('evaluations.status', unsubmittedStatuses));
  if (due === 'overdue') evaluations = evaluations.where('evaluations.status', '=', 'overdue');
  if (due === 'soon') {
    evaluations = evaluations
      .where(isAnyOf('evaluations.status', onTimeStatuses))
      .where('evaluations.dueDate', '>=', today)
      .where('evaluations.dueDate', '<=', addDays(today, dueSoonDays));
  }
  return evaluations;
}

const evaluationsWithNames = (context: Reading, filter: EvaluationFilter) =>
  filteredEvaluations(context, filter)
    .innerJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
    .innerJoin('organisations as company', 'company.id', 'contracts.companyId')
    .leftJoin('persons as submitter', 'submitter.id', 'evaluations.submittedBy')
    .select([
      'evaluations.id',
      'evaluations.contractId',
      'contracts.status as contractStatus',
      'contracts.apprenticeId',
      'apprentice.name as apprenticeName',
      'company.name as companyName',
      'periodNo',
      'extra',
      'dueDate',
      'evaluations.status',
      'ratings',
      'comments',
      'summary',
      'goals',
      'submittedBy',
      'submitter.name as submittedByName',
      'submittedAt',
      'apprenticeComment',
      'acknowledgedAt',
      'savedAt',
      'evaluations.updatedAt',
    ]);

export const withParsedAreas = <Row extends { ratings: string; comments: string }>({
  ratings,
  comments,
  ...row
}: Row) => ({
  ...row,
  ratings: JSON.parse(ratings) as Ratings,
  comments: JSON.parse(comments) as AreaComments,
});

const toEvaluation = (row: InferResult<ReturnType<typeof evaluationsWithNames>>[number]): Evaluation => ({
  ...withParsedAreas(row),
  extra: row.extra === 1,
});

export async function getEvaluation(context: Reading, id: string): Promise<Evaluation> {
  return toEvaluation(
    await evaluationsWithNames(context, {}).where('evaluations.id', '=', id).executeTakeFirstOrThrow(notFound),
  );
}

export function listEvaluations(context: Reading, query: EvaluationFilter & PageQuery): Promise<Page<Evaluation>> {
  return fetchPage(
    evaluationsWithNames(context, query),
    { by: { 'evaluations.dueDate': 'dueDate', 'evaluations.id': 'id' } },
    query,
    toEvaluation,
  );
}

export async function evaluationsOn(context: Reading, contractId: string): Promise<Evaluation[]> {
  const rows = evaluationsWithNames(context, { contractId }).orderBy('evaluations.dueDate').orderBy('evaluations.id');
  return (await rows.execute()).map(toEvaluation);
}
