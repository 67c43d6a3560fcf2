import { z } from 'zod';
import { adminOnly, defineEndpoints, fields, roles } from '../api';

const officeSchema = z.object({
  id: z.string(),
  name: z.string(),
  orgNumber: z.string(),
  /** What a trade select offers: the starter list and the office's own. */
  trades: z.array(z.string()),
  ownTrades: z.array(z.string()),
  /** Days without contact after which the Follow-up page flags a contract. */
  followUpIntervalDays: z.number(),
  /** Years that records are kept after the year in which they ended. */
  retentionYears: z.number(),
  /** Whether this server can send e-mail. */
  sendsMail: z.boolean(),
  updatedAt: z.string(),
});
export type Office = z.output<typeof officeSchema>;

export const officeDefaults = { followUpIntervalDays: 90, retentionYears: 5 } as const;

export const officesApi = defineEndpoints({
  get: {
    method: 'GET',
    path: '/office',
    summary: "The caller's office and its settings",
    roles,
    response: officeSchema,
  },
  update: {
    method: 'PUT',
    path: '/office',
    summary: "Change the office's name or settings",
    roles: adminOnly,
    body: z.object({
      updatedAt: fields.timestamp,
      name: fields.name.optional(),
      ownTrades: z.array(fields.name).max(300).optional(),
      followUpIntervalDays: fields.wholeNumber(7, 365).optional(),
      retentionYears: fields.wholeNumber(1, 30).optional(),
    }),
    response: officeSchema,
  },
});
