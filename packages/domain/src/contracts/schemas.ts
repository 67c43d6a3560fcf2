import { z } from 'zod';
import { fields } from '../api';
import { reportAll } from '../problems';
import { contractStatuses } from './status';
import { contractDateProblems } from './terms';

export const contractSchema = z.object({
  id: z.string(),
  officeId: z.string(),
  companyId: z.string(),
  companyName: z.string(),
  apprenticeId: z.string(),
  apprenticeName: z.string(),
  /** The apprentice has been erased, so the contract takes no new text. */
  apprenticeDeleted: z.boolean(),
  trade: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  trialEndDate: z.string(),
  /** The latest of `percentages`. */
  positionPct: z.number(),
  percentages: z.array(z.object({ from: z.string().nullable(), positionPct: z.number() })),
  priorCreditMonths: z.number(),
  status: z.enum(contractStatuses),
  breaks: z.array(
    z.object({ firstDayAway: z.string(), firstDayBack: z.string().nullable(), movesDueDates: z.boolean() }),
  ),
  /** Set when the contract is cancelled or completed. */
  lastDay: z.string().nullable(),
  cancelReason: z.string().nullable(),
  documentUrl: z.string().nullable(),
  responsibleId: z.string().nullable(),
  /** The scheme, the county and `grantsClaimedUntil` are shown to administrators only. */
  scheme: z.string().nullable(),
  county: z.string().nullable(),
  grantsClaimedUntil: z.string().nullable(),
  evaluationsHandledUntil: z.string().nullable(),
  tradeTestRegisteredOn: z.string().nullable(),
  activatedAt: z.string().nullable(),
  updatedAt: z.string(),
});
export type Contract = z.output<typeof contractSchema>;

export const contractFields = z.object({
  companyId: fields.id,
  apprenticeId: fields.id,
  trade: fields.name,
  startDate: fields.date,
  endDate: fields.date,
  trialEndDate: fields.date,
  positionPct: fields.wholeNumber(50, 100),
  priorCreditMonths: fields.wholeNumber(0, 120).optional(),
  documentUrl: fields.clearable(fields.fileUrl),
  responsibleId: fields.clearable(fields.id),
  scheme: fields.name.optional(),
  county: fields.clearable(fields.name),
  /** Evaluations due on or before this day were handled elsewhere and are not made. */
  evaluationsHandledUntil: fields.clearable(fields.date),
  /** Grant periods that end on or before this day were claimed elsewhere and are not made. */
  grantsClaimedUntil: fields.clearable(fields.date),
  /** The day on which the apprentice was registered for the trade test. */
  tradeTestRegisteredOn: fields.clearable(fields.date),
});

export const contractInput = contractFields.superRefine((input, context) =>
  reportAll(contractDateProblems(input), context),
);
export type ContractInput = z.output<typeof contractInput>;

export const contractEdit = contractFields.partial().extend({
  updatedAt: fields.timestamp,
  /** A day in the month from which a new percentage applies. Without it the whole contract is corrected. */
  positionPctFrom: fields.clearable(fields.date),
});
export type ContractEdit = z.output<typeof contractEdit>;

/** With `updatedAt`, an action is refused if the contract has changed since the caller read it. */
export const contractVersion = z.object({ updatedAt: fields.timestamp.optional() });
export type ContractVersion = z.output<typeof contractVersion>;

export const datedAction = z.object({ date: fields.clearable(fields.date) });
export const resumeInput = datedAction.extend({
  extendEndDate: z.boolean().optional(),
  moveDueDates: z.boolean().optional(),
});
export const cancelInput = datedAction.extend({ reason: fields.reason });

/** `date` and `reason` end this contract. The rest is for the next, which keeps the terms that are left out. */
export const companyChange = cancelInput.extend({
  companyId: fields.id,
  endDate: fields.clearable(fields.date),
  /** Without it the next contract has no trial period. */
  trialEndDate: fields.clearable(fields.date),
  positionPct: contractFields.shape.positionPct.optional(),
  documentUrl: contractFields.shape.documentUrl,
});
export type CompanyChange = z.output<typeof companyChange>;
