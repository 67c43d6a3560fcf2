import { evaluationsApi } from '@laeretid/domain';
import { offThread, reads, writes, type Route } from '../core';
import { acknowledgeEvaluation, reopenEvaluation, saveDraft, submitEvaluation } from './changes';
import { addExtraEvaluation, moveDueDate, removeExtraEvaluation } from './dates';
import { getContractEvaluations } from './overview';
import { apprenticePdf, evaluationPdf } from './pdf';
import { getEvaluation, listEvaluations } from './queries';
import { saveSelfAssessment } from './self-assessments';

export const evaluationRoutes: Route[] = [
  reads(evaluationsApi.list, (context, { query }) => listEvaluations(context, query)),
  reads(evaluationsApi.get, (context, { id }) => getEvaluation(context, id)),
  writes(evaluationsApi.saveDraft, (context, { id, body }) => saveDraft(context, id, body)),
  writes(evaluationsApi.submit, (context, { id, body }) => submitEvaluation(context, id, body)),
  writes(evaluationsApi.acknowledge, (context, { id, body }) => acknowledgeEvaluation(context, id, body)),
  writes(evaluationsApi.reopen, (context, { id, body }) => reopenEvaluation(context, id, body)),
  writes(evaluationsApi.move, (context, { id, body }) => moveDueDate(context, id, body.dueDate)),
  writes(evaluationsApi.addExtra, (context, { body }) => addExtraEvaluation(context, body)),
  writes(evaluationsApi.removeExtra, (context, { id }) => removeExtraEvaluation(context, id)),
  reads(evaluationsApi.ofContract, (context, { id }) => getContractEvaluations(context, id)),
  writes(evaluationsApi.saveSelfAssessment, (context, { id, body }) => saveSelfAssessment(context, id, body)),
  offThread(reads(evaluationsApi.pdf, (context, { id }) => evaluationPdf(context, id))),
  offThread(reads(evaluationsApi.apprenticePdf, (context, { id }) => apprenticePdf(context, id))),
];
