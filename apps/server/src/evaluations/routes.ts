import { evaluationsApi } from '@laeretid/domain';
import { reads, writes, type Route } from '../core';
import { acknowledgeEvaluation, reopenEvaluation, saveDraft, submitEvaluation } from './changes';
import { getEvaluation, listEvaluations } from './queries';

export const evaluationRoutes: Route[] = [
  reads(evaluationsApi.list, (context, { query }) => listEvaluations(context, query)),
  reads(evaluationsApi.get, (context, { id }) => getEvaluation(context, id)),
  writes(evaluationsApi.saveDraft, (context, { id, body }) => saveDraft(context, id, body)),
  writes(evaluationsApi.submit, (context, { id, body }) => submitEvaluation(context, id, body)),
  writes(evaluationsApi.acknowledge, (context, { id, body }) => acknowledgeEvaluation(context, id, body)),
  writes(evaluationsApi.reopen, (context, { id, body }) => reopenEvaluation(context, id, body)),
];
