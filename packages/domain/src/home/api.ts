import { z } from 'zod';
import { defineEndpoints, roles } from '../api';
import { contractSchema } from '../contracts';
import { evaluationStatuses } from '../evaluations';

const unreadSchema = z.object({ unreadMessages: z.number(), unreadNotices: z.number() });

const homeContractSchema = contractSchema.extend({
  /** The first evaluation not yet submitted. An apprentice gets its date alone. */
  nextEvaluation: z
    .object({ dueDate: z.string(), id: z.string().nullable(), status: z.enum(evaluationStatuses).nullable() })
    .nullable(),
  /** Submitted evaluations that the apprentice has not acknowledged. */
  awaitingAcknowledgement: z.array(z.object({ id: z.string(), periodNo: z.number(), dueDate: z.string() })),
});
export type HomeContract = z.output<typeof homeContractSchema>;

const officeHomeSchema = unreadSchema.extend({
  view: z.literal('office'),
  hasCompanies: z.boolean(),
  hasApprentices: z.boolean(),
  activeContracts: z.number(),
  evaluationsDueSoon: z.number(),
  overdueEvaluations: z.number(),
  grantPeriodsAwaitingClaim: z.number(),
});
export type OfficeHome = z.output<typeof officeHomeSchema>;

const ownHomeSchema = unreadSchema.extend({
  view: z.literal('own'),
  /** A company's running contracts, or all of an apprentice's, the latest first. */
  contracts: z.array(homeContractSchema),
});

export const homeApi = defineEndpoints({
  get: {
    method: 'GET',
    path: '/home',
    summary: "An administrator's counters, or a contact's or an apprentice's contracts",
    roles,
    response: z.discriminatedUnion('view', [officeHomeSchema, ownHomeSchema]),
  },
  unread: { method: 'GET', path: '/unread', summary: 'Unread messages and notices', roles, response: unreadSchema },
});
