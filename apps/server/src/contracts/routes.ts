import { attentionApi, contractPreviewsApi as previews, contractsApi } from '@laeretid/domain';
import { offThread, reads, rehearses, writes, type Route } from '../core';
import { Encoded, encodePage } from '../database';
import {
  activateContract,
  cancelContract,
  changeCompany,
  completeContract,
  resumeContract,
  suspendContract,
} from './actions';
import { attentionOverview, listAttention } from './attention';
import { createContract, discardDraft, updateContract } from './drafting';
import { preview } from './preview';
import { getContractJson, listContracts } from './queries';
import { contractsSpreadsheet } from './spreadsheet';

export const contractRoutes: Route[] = [
  reads(contractsApi.list, (context, { query }) => listContracts(context, query).then(encodePage)),
  offThread(reads(contractsApi.spreadsheet, (context, { query }) => contractsSpreadsheet(context, query))),
  reads(contractsApi.get, async (context, { id }) => new Encoded(await getContractJson(context, id))),
  writes(contractsApi.create, (context, { body }) => createContract(context, body)),
  writes(contractsApi.update, (context, { id, body }) => updateContract(context, id, body)),
  writes(contractsApi.discard, (context, { id }) => discardDraft(context, id).then(() => ({}))),
  writes(contractsApi.activate, (context, { id, body }) => activateContract(context, id, body)),
  writes(contractsApi.suspend, (context, { id, body }) => suspendContract(context, id, body)),
  writes(contractsApi.resume, (context, { id, body }) => resumeContract(context, id, body)),
  writes(contractsApi.cancel, (context, { id, body }) => cancelContract(context, id, body)),
  writes(contractsApi.complete, (context, { id, body }) => completeContract(context, id, body)),
  writes(contractsApi.changeCompany, (context, { id, body }) => changeCompany(context, id, body)),

  rehearses(previews.update, (context, { id, body }) => preview(context, id, updateContract, body)),
  rehearses(previews.activate, (context, { id }) => preview(context, id, activateContract, {})),
  rehearses(previews.suspend, (context, { id, body }) => preview(context, id, suspendContract, body)),
  rehearses(previews.resume, (context, { id, body }) => preview(context, id, resumeContract, body)),
  rehearses(previews.cancel, (context, { id, body }) => preview(context, id, cancelContract, { ...body, reason: '' })),
  rehearses(previews.complete, (context, { id, body }) => preview(context, id, completeContract, body)),
  rehearses(previews.changeCompany, (context, { id, body }) =>
    preview(context, id, changeCompany, { ...body, reason: '' }),
  ),

  reads(attentionApi.overview, async (context) => ({ groups: await attentionOverview(context) })),
  reads(attentionApi.list, (context, { query }) => listAttention(context, query)),
];
