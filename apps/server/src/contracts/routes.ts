import { attentionApi, contractsApi } from '@laeretid/domain';
import { reads, writes, type Route } from '../core';
import { activateContract, cancelContract, completeContract, resumeContract, suspendContract } from './actions';
import { attentionOverview, listAttention } from './attention';
import { createContract, updateContract } from './drafting';
import { getContract, listContracts } from './queries';

export const contractRoutes: Route[] = [
  reads(contractsApi.list, (context, { query }) => listContracts(context, query)),
  reads(contractsApi.get, (context, { id }) => getContract(context, id)),
  writes(contractsApi.create, (context, { body }) => createContract(context, body)),
  writes(contractsApi.update, (context, { id, body }) => updateContract(context, id, body)),
  writes(contractsApi.activate, (context, { id }) => activateContract(context, id)),
  writes(contractsApi.suspend, (context, { id, body }) => suspendContract(context, id, body)),
  writes(contractsApi.resume, (context, { id, body }) => resumeContract(context, id, body)),
  writes(contractsApi.cancel, (context, { id, body }) => cancelContract(context, id, body)),
  writes(contractsApi.complete, (context, { id, body }) => completeContract(context, id, body)),
  reads(attentionApi.overview, async (context) => ({ groups: await attentionOverview(context) })),
  reads(attentionApi.list, (context, { query }) => listAttention(context, query)),
];
