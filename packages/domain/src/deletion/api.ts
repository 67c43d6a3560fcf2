import { z } from 'zod';
import { adminOnly, defineEndpoints, fields, pageOf, pageQuery, roles } from '../api';
import { cancelInput } from '../contracts/schemas';
import { dataKindNames } from './kinds';
import { deletionStatuses } from './words';

const tally = z.array(z.object({ kind: z.enum(dataKindNames), count: z.number() }));

/** Counts and dates alone, so that it can be kept after the erasure. */
const erasureSummary = z.object({
  erased: tally,
  replaced: tally,
  kept: tally,
  /** Null while a kept contract has not ended, and when no contract is kept. */
  keepUntil: z.string().nullable(),
  retentionYears: z.number(),
  /** Someone else has the same name, so it stays in the threads and contracts that they take part in. */
  hasNamesake: z.boolean(),
});
export type ErasureSummary = z.output<typeof erasureSummary>;

const receiptSchema = erasureSummary.extend({
  contractEnded: z.boolean(),
  lastMail: z.enum(['sent', 'failed', 'no_mail_server']),
});
export type ErasureReceipt = z.output<typeof receiptSchema>;

const requestSchema = z.object({
  id: z.string(),
  personId: z.string(),
  personName: z.string(),
  personRole: z.enum(roles),
  requestedAt: z.string(),
  dueDate: z.string(),
  /** The administrator who entered it on the person's behalf. */
  enteredBy: z.string().nullable(),
  status: z.enum(deletionStatuses),
  decidedBy: z.string().nullable(),
  decidedByName: z.string().nullable(),
  decidedAt: z.string().nullable(),
  reason: z.string().nullable(),
  receipt: receiptSchema.nullable(),
});
export type DeletionRequest = z.output<typeof requestSchema>;

const approval = z.object({ endContract: cancelInput.nullish() });
export type DeletionApproval = z.output<typeof approval>;

const previewSchema = erasureSummary.extend({
  runningContract: z.object({ id: z.string(), companyName: z.string() }).nullable(),
});
export type ErasurePreview = z.output<typeof previewSchema>;

export const mostPurgedAtOnce = 500;

const ids = z.array(fields.id).max(mostPurgedAtOnce).default([]);
const purgeInput = z.object({ contractIds: ids, personIds: ids });
export type PurgeInput = z.output<typeof purgeInput>;

const expiredRecord = z.object({
  id: z.string(),
  name: z.string(),
  companyName: z.string().nullable(),
  keepUntil: z.string(),
});
export type ExpiredRecord = z.output<typeof expiredRecord>;

const decision = { method: 'POST', roles: adminOnly } as const;
const expired = { method: 'GET', roles: adminOnly, query: pageQuery, response: pageOf(expiredRecord) } as const;

export const deletionApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/deletion-requests',
    summary: "The office's requests, or the caller's own. Newest first, but pending ones alone come oldest first",
    roles,
    query: pageQuery.extend({
      status: z.enum(deletionStatuses).optional(),
      decided: fields.flag.optional(),
      personId: fields.id.optional(),
    }),
    response: pageOf(requestSchema),
  },
  get: { method: 'GET', path: '/deletion-requests/:id', summary: 'One request', roles, response: requestSchema },
  create: {
    method: 'POST',
    path: '/deletion-requests',
    summary: "Ask for deletion. An administrator can enter someone else's request, and the day it came",
    roles,
    body: z.object({ personId: fields.clearable(fields.id), receivedOn: fields.clearable(fields.date) }),
    response: requestSchema,
  },
  withdraw: {
    method: 'POST',
    path: '/deletion-requests/:id/withdraw',
    summary: "Take back one's own pending request, or one that an administrator entered",
    roles,
    response: fields.nothing,
  },
  preview: {
    ...decision,
    path: '/deletion-requests/:id/preview',
    summary: 'What approval would do. Nothing is changed',
    body: approval,
    response: previewSchema,
  },
  approve: {
    ...decision,
    path: '/deletion-requests/:id/approve',
    summary: 'Erase the person for good',
    body: approval,
    response: requestSchema,
  },
  decline: {
    ...decision,
    path: '/deletion-requests/:id/decline',
    summary: 'Decline, and tell the person why',
    body: z.object({ reason: fields.reason }),
    response: requestSchema,
  },
  exportPerson: {
    method: 'GET',
    path: '/persons/:id/export',
    summary: "A ZIP with a person's data as PDF and JSON, and their files. For oneself or an administrator",
    roles,
    response: 'file',
  },
});

export const retentionApi = defineEndpoints({
  contracts: { ...expired, path: '/retention/contracts', summary: 'Ended contracts past their keep-until date' },
  persons: { ...expired, path: '/retention/persons', summary: 'People with no running contract for that long' },
  preview: {
    ...decision,
    path: '/retention/preview',
    summary: 'What a purge would do. Nothing is changed',
    body: purgeInput,
    response: erasureSummary,
  },
  purge: {
    ...decision,
    path: '/retention/purge',
    summary: 'Remove expired contracts with all that is on them, and erase expired people',
    body: purgeInput,
    response: erasureSummary,
  },
});
