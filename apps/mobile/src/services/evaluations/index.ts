import { evaluationsApi, type Contract, type EndpointBody, type EvaluationFilter } from '@laeretid/domain';
import { listSource, readAhead, saveFile, send, usePagedList, useRead } from '../api';

export const searchEvaluations = (query: EvaluationFilter) => listSource(evaluationsApi.list, { query });
export const useEvaluations = (query: EvaluationFilter) => usePagedList(searchEvaluations(query));
export const useEvaluation = (id: string) => useRead(evaluationsApi.get, { id });
export const useContractEvaluations = (id: string) => useRead(evaluationsApi.ofContract, { id });
export const submitEvaluation = (id: string, updatedAt: string) =>
  send(evaluationsApi.submit, { id, body: { updatedAt } });
export const acknowledgeEvaluation = (id: string, body: { comment?: string | null; updatedAt?: string }) =>
  send(evaluationsApi.acknowledge, { id, body });
export const reopenEvaluation = (id: string, body: { reason?: string | null }) =>
  send(evaluationsApi.reopen, { id, body });
export const moveDueDate = (id: string, body: { dueDate: string }) => send(evaluationsApi.move, { id, body });
export const addExtraEvaluation = (contractId: string, { dueDate }: { dueDate: string }) =>
  send(evaluationsApi.addExtra, { body: { contractId, dueDate } });
export const removeExtraEvaluation = (id: string) => send(evaluationsApi.removeExtra, { id }, { leaving: true });
export const saveSelfAssessment = (id: string, body: EndpointBody<typeof evaluationsApi.saveSelfAssessment>) =>
  send(evaluationsApi.saveSelfAssessment, { id, body });
export const saveEvaluationPdf = (id: string) => saveFile(evaluationsApi.pdf, { id });
export const saveApprenticePdf = (id: string) => saveFile(evaluationsApi.apprenticePdf, { id });

export async function fetchAhead(contract: Contract): Promise<unknown> {
  const { evaluations } = await readAhead(evaluationsApi.ofContract, { id: contract.id });
  const open = evaluations.filter(({ status }) => status !== 'acknowledged');
  return Promise.all(open.map(({ id }) => readAhead(evaluationsApi.get, { id })));
}
