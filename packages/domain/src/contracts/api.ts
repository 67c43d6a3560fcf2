import { z } from 'zod';
import { adminOnly, defineEndpoints, fields, pageOf, pageQuery, roles } from '../api';
import {
  cancelInput,
  companyChange,
  contractEdit,
  contractInput,
  contractSchema,
  contractVersion,
  datedAction,
  resumeInput,
} from './schemas';
import { contractStatuses } from './status';

const contractFilter = z.object({
  companyId: fields.id.optional(),
  apprenticeId: fields.id.optional(),
  status: z.enum(contractStatuses).optional(),
  trade: fields.name.optional(),
  /** Only contracts for which the caller is responsible. */
  mine: fields.flag.optional(),
  q: fields.search,
});
export type ContractFilter = z.output<typeof contractFilter>;

const version = contractVersion.shape;
const change = { method: 'POST', roles: adminOnly, response: contractSchema } as const;

export const contractsApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/contracts',
    summary: "Contracts, by the apprentice's name",
    roles,
    query: pageQuery.extend(contractFilter.shape),
    response: pageOf(contractSchema),
  },
  spreadsheet: {
    method: 'GET',
    path: '/contracts/export',
    summary: 'The contracts that match, as a spreadsheet',
    roles: adminOnly,
    query: contractFilter,
    response: 'file',
  },
  get: { method: 'GET', path: '/contracts/:id', summary: 'One contract', roles, response: contractSchema },
  create: { ...change, path: '/contracts', summary: 'Make a draft contract', body: contractInput },
  update: { ...change, method: 'PUT', path: '/contracts/:id', summary: 'Change a contract', body: contractEdit },
  discard: {
    method: 'DELETE',
    path: '/contracts/:id',
    summary: 'Delete a draft. A contract that was ever activated stays',
    roles: adminOnly,
    response: fields.nothing,
  },
  activate: {
    ...change,
    path: '/contracts/:id/activate',
    summary: 'Activate a draft, and plan its evaluations and grants',
    body: contractVersion,
  },
  suspend: {
    ...change,
    path: '/contracts/:id/suspend',
    summary: 'Begin a break on the first day away',
    body: datedAction.extend(version),
  },
  resume: {
    ...change,
    path: '/contracts/:id/resume',
    summary: 'End a break on the first day back',
    body: resumeInput.extend(version),
  },
  cancel: {
    ...change,
    path: '/contracts/:id/cancel',
    summary: 'Cancel a contract for good',
    body: cancelInput.extend(version),
  },
  complete: {
    ...change,
    path: '/contracts/:id/complete',
    summary: 'Complete a contract for good',
    body: datedAction.extend(version),
  },
  changeCompany: {
    ...change,
    path: '/contracts/:id/change-company',
    summary: 'Cancel a contract and activate the next, at another company, from the day after. Answers with the next',
    body: companyChange.extend(version),
  },
});
