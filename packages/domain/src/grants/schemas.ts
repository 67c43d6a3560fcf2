import { z } from 'zod';
import { fields } from '../api';
import { datedAction } from '../contracts/schemas';
import { reportAll } from '../problems';
import { yearMonthField } from './months';
import { grantStatuses, uncoveredCauses } from './status';

const nok = z.string();
const count = z.number();

export const grantRateSchema = z.object({
  id: z.string(),
  officeId: z.string(),
  scheme: z.string(),
  validFrom: z.string(),
  monthlyAmountNok: nok,
  updatedAt: z.string(),
});
export type GrantRate = z.output<typeof grantRateSchema>;

export const grantRateInput = z.object({
  validFrom: fields.date,
  monthlyAmountNok: fields.money,
  scheme: fields.name.optional(),
});
export type GrantRateInput = z.output<typeof grantRateInput>;

export const grantRateEdit = grantRateInput.partial().extend({ updatedAt: fields.timestamp });
export type GrantRateEdit = z.output<typeof grantRateEdit>;

/** With `id` and `rate` a correction, with `rate` alone a new rate, and with `id` alone a removal. */
export const grantRateProposal = z.object({ id: fields.id.optional(), rate: grantRateInput.optional() });
export type GrantRateProposal = z.output<typeof grantRateProposal>;

export const rateEffectSchema = z.object({
  /** Expected periods whose amount changes, and their sums. */
  changed: count,
  beforeNok: nok,
  afterNok: nok,
  differenceNok: nok,
  /** Of those, the ones that are left with no rate. */
  withoutRate: count,
  /** Claimed or paid periods that get a new difference to settle. */
  toSettle: count,
});
export type RateEffect = z.output<typeof rateEffectSchema>;

/** What a change to a contract does to the apprentice's grants. The sums are of the expected periods. */
export const grantEffectSchema = rateEffectSchema.extend({
  /** Periods that become expected, and that cease to be. */
  added: count,
  removed: count,
});
export type GrantEffect = z.output<typeof grantEffectSchema>;

const workingSchema = z.object({ rateNok: nok.nullable(), positionPct: count, daysCovered: count, monthDays: count });
export type GrantWorking = z.output<typeof workingSchema>;

export const grantPeriodSchema = z.object({
  id: z.string(),
  contractId: z.string(),
  apprenticeId: z.string(),
  apprenticeName: z.string(),
  apprenticeDeleted: z.boolean(),
  companyName: z.string(),
  month: z.string(),
  periodStart: z.string(),
  periodEnd: z.string(),
  scheme: z.string(),
  amountNok: nok.nullable(),
  working: workingSchema,
  status: z.enum(grantStatuses),
  uncovered: z.enum(uncoveredCauses).nullable(),
  rejectReason: z.string().nullable(),
  claimId: z.string().nullable(),
  claimedAt: z.string().nullable(),
  paidAt: z.string().nullable(),
  receivedNok: nok.nullable(),
  /** A rejected row of a claim, kept as it was after its period was set to expected again. */
  reopened: z.boolean(),
  /** What the contract now gives for a claimed or paid period, while the difference is unsettled. */
  toSettle: z.object({ dueNok: nok.nullable(), working: workingSchema, differenceNok: nok.nullable() }).nullable(),
  /** The latest settlement. */
  settled: z.object({ date: z.string(), amountNok: nok, note: z.string().nullable() }).nullable(),
});
export type GrantPeriod = z.output<typeof grantPeriodSchema>;

export const grantPeriodFilter = z.object({
  contractId: fields.id.optional(),
  status: z.enum(grantStatuses).optional(),
  month: yearMonthField.optional(),
  toSettle: fields.flag.optional(),
});
export type GrantPeriodFilter = z.output<typeof grantPeriodFilter>;

export const grantPaymentInput = datedAction.extend({ receivedNok: fields.clearable(fields.money) });
export const grantRejectionInput = datedAction.extend({ reason: fields.reason });
/** `differenceNok` is the difference that was shown, so that nobody settles one unseen. */
export const grantSettlementInput = z.object({ note: fields.reason, differenceNok: fields.text(20).optional() });

export const grantTotalsSchema = z.object({
  expected: nok,
  claimed: nok,
  paid: nok,
  rejected: nok,
  /** What came in for the paid periods. */
  received: nok,
  /** Expected periods that are in no sum. */
  withoutRate: count,
});
export type GrantTotals = z.output<typeof grantTotalsSchema>;

const monthRange = z.object({ from: yearMonthField, to: yearMonthField });
const inOrder = ({ from, to }: { from: string; to: string }, context: z.RefinementCtx) =>
  reportAll(to < from ? { to: { code: 'months_out_of_order' } } : {}, context);

export const monthRangeInput = monthRange.superRefine(inOrder);

export const claimSelection = monthRange
  .extend({ county: fields.name.optional(), scheme: fields.name.optional(), companyId: fields.id.optional() })
  .superRefine(inOrder);
export type ClaimSelection = z.output<typeof claimSelection>;

export const claimPreviewSchema = z.object({
  periods: count,
  contracts: count,
  amountNok: nok,
  /** Left out of the claim. */
  withoutRate: count,
  /** In the claim, though their last day has not passed. */
  notEnded: count,
  /** Contracts in the claim whose apprentice has been deleted. */
  deletedApprentices: count,
  /** Stands for exactly these periods and amounts. */
  fingerprint: z.string(),
});
export type ClaimPreview = z.output<typeof claimPreviewSchema>;

export const claimInput = claimSelection.safeExtend({
  ...datedAction.shape,
  fingerprint: fields.requiredText(100),
});
export type ClaimInput = z.output<typeof claimInput>;

const reconciliation = {
  /** Every row's amount, whatever became of it. */
  amountNok: nok,
  receivedNok: nok,
  /** Still waiting for the county's answer. */
  outstandingNok: nok,
  /** Received less claimed, over the rows that are paid or rejected. */
  differenceNok: nok,
};

export const grantClaimSchema = z.object({
  id: z.string(),
  number: count,
  date: z.string(),
  from: z.string(),
  to: z.string(),
  county: z.string().nullable(),
  scheme: z.string().nullable(),
  companyName: z.string().nullable(),
  periods: count,
  outstandingPeriods: count,
  ...reconciliation,
});
export type GrantClaim = z.output<typeof grantClaimSchema>;

/** One contract's rows in a claim, or in the review before it. */
export const claimGroupSchema = z.object({
  /** The contract's. */
  id: z.string(),
  apprenticeId: z.string(),
  apprenticeName: z.string(),
  apprenticeDeleted: z.boolean(),
  companyName: z.string(),
  periods: z.array(grantPeriodSchema),
  ...reconciliation,
});
export type ClaimGroup = z.output<typeof claimGroupSchema>;

export const grantShareSchema = z.object({
  id: z.string(),
  /** Null for the office's own percentage. */
  companyId: z.string().nullable(),
  companyName: z.string().nullable(),
  validFrom: z.string(),
  /** Null ends a company's override. */
  sharePct: count.nullable(),
  updatedAt: z.string(),
});
export type GrantShare = z.output<typeof grantShareSchema>;

export const grantShareInput = z.object({
  companyId: fields.clearable(fields.id),
  validFrom: fields.date,
  sharePct: fields.clearable(fields.wholeNumber(0, 100)),
});
export type GrantShareInput = z.output<typeof grantShareInput>;

export const grantShareEdit = grantShareInput.partial().extend({ updatedAt: fields.timestamp });
export type GrantShareEdit = z.output<typeof grantShareEdit>;

export const grantStatementSchema = z.object({
  /** The company's. */
  id: z.string(),
  companyName: z.string(),
  receivedNok: nok,
  /** Both parts are null while a paid period has no share set. */
  companyNok: nok.nullable(),
  officeNok: nok.nullable(),
  /** Claimed and not yet paid, so not in the statement. */
  outstandingNok: nok,
});
export type GrantStatement = z.output<typeof grantStatementSchema>;

export const grantOverviewSchema = z.object({
  /** Periods awaiting claim by half-year, oldest first. */
  awaiting: z.array(z.object({ from: z.string(), to: z.string(), periods: count, withoutRate: count, amountNok: nok })),
  toSettle: count,
  hasRates: z.boolean(),
});
export type GrantOverview = z.output<typeof grantOverviewSchema>;
