import { z } from 'zod';
import { adminOnly, defineEndpoints, fields, pageOf, pageQuery } from '../api';
import { historyActions, historyFields, type HistoryAction, type HistoryFieldName } from './catalogue';

const value = z.union([z.string(), z.number()]).nullable();

const historyEntrySchema = z.object({
  id: z.string(),
  contractId: z.string().nullable(),
  personId: z.string().nullable(),
  /** The evaluation, grant period or other record that the entry is about. */
  recordId: z.string().nullable(),
  action: z.enum(Object.keys(historyActions) as HistoryAction[]),
  /** Null for the server's command line. */
  actorId: z.string().nullable(),
  actorName: z.string().nullable(),
  /** People and companies appear here under today's name. */
  changes: z.array(
    z.object({ field: z.enum(Object.keys(historyFields) as HistoryFieldName[]), from: value, to: value }),
  ),
  reason: z.string().nullable(),
  at: z.string(),
});
export type HistoryEntry = z.output<typeof historyEntrySchema>;

export const historyApi = defineEndpoints({
  list: {
    method: 'GET',
    path: '/history',
    summary: "Who did what on a contract or to a person's account, newest first",
    roles: adminOnly,
    query: pageQuery.extend({ contractId: fields.id.optional(), personId: fields.id.optional() }),
    response: pageOf(historyEntrySchema),
  },
});
