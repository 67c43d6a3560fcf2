import { z } from 'zod';
import { adminOnly, defineEndpoints, fields, pageOf, pageQuery } from '../api';
import { datedAction } from '../contracts/schemas';
import {
  claimGroupSchema,
  claimInput,
  claimPreviewSchema,
  claimSelection,
  grantClaimSchema,
  grantOverviewSchema,
  grantPaymentInput,
  grantPeriodFilter,
  grantPeriodSchema,
  grantRateEdit,
  grantRateInput,
  grantRateProposal,
  grantRateSchema,
  grantRejectionInput,
  grantSettlementInput,
  grantShareEdit,
  grantShareInput,
  grantShareSchema,
  grantStatementSchema,
  grantTotalsSchema,
  monthRangeInput,
  rateEffectSchema,
} from './schemas';

const get = { method: 'GET', roles: adminOnly } as const;
const post = { method: 'POST', roles: adminOnly } as const;
const put = { method: 'PUT', roles: adminOnly } as const;
const remove = { method: 'DELETE', roles: adminOnly, response: fields.nothing } as const;

const year = z.object({ year: fields.wholeNumber(1900, 2199) });
const format = z.enum(['pdf', 'xlsx']);
export type GrantDocumentFormat = z.output<typeof format>;

const rate = { path: '/grant-rates/:id', response: grantRateSchema } as const;

export const grantRatesApi = defineEndpoints({
  list: {
    ...get,
    path: '/grant-rates',
    summary: 'Rates, by scheme and date',
    query: pageQuery,
    response: pageOf(grantRateSchema),
  },
  get: { ...get, ...rate, summary: 'One rate' },
  create: { ...post, ...rate, path: '/grant-rates', summary: 'Add a rate', body: grantRateInput },
  update: { ...put, ...rate, summary: 'Correct a rate', body: grantRateEdit },
  remove: { ...remove, path: rate.path, summary: 'Remove a rate' },
  preview: {
    ...post,
    path: '/grant-rates/preview',
    summary: 'What adding, correcting or removing a rate would change',
    body: grantRateProposal,
    response: rateEffectSchema,
  },
  choices: {
    ...get,
    path: '/grant-choices',
    summary: "The schemes and counties in the office's rates and contracts",
    response: z.object({ schemes: z.array(z.string()), counties: z.array(z.string()) }),
  },
});

const periodAction = { ...post, response: grantPeriodSchema } as const;

export const grantPeriodsApi = defineEndpoints({
  list: {
    ...get,
    path: '/grant-periods',
    summary: 'Grant periods, by month',
    query: pageQuery.extend(grantPeriodFilter.shape),
    response: pageOf(grantPeriodSchema),
  },
  get: { ...get, path: '/grant-periods/:id', summary: 'One grant period', response: grantPeriodSchema },
  claim: { ...periodAction, path: '/grant-periods/:id/claim', summary: 'Mark a period claimed', body: datedAction },
  pay: { ...periodAction, path: '/grant-periods/:id/pay', summary: 'Mark a period paid', body: grantPaymentInput },
  reject: {
    ...periodAction,
    path: '/grant-periods/:id/reject',
    summary: "Record the county's rejection",
    body: grantRejectionInput,
  },
  reopen: {
    ...periodAction,
    path: '/grant-periods/:id/reopen',
    summary: 'Set a period that the county rejected to expected',
  },
  settle: {
    ...periodAction,
    path: '/grant-periods/:id/settle',
    summary: "Mark a period's difference settled",
    body: grantSettlementInput,
  },
});

export const grantSummaryApi = defineEndpoints({
  year: {
    ...get,
    path: '/grant-summary',
    summary: "A year's grants by month and status",
    query: year,
    response: z.object({ months: z.array(grantTotalsSchema.extend({ month: z.number() })), total: grantTotalsSchema }),
  },
  companies: {
    ...get,
    path: '/grant-summary/companies',
    summary: "A year's grants by company",
    query: pageQuery.extend(year.shape),
    response: pageOf(grantTotalsSchema.extend({ id: z.string(), companyName: z.string() })),
  },
  contract: {
    ...get,
    path: '/contracts/:id/grant-totals',
    summary: "A contract's grants by status",
    response: grantTotalsSchema,
  },
  overview: {
    ...get,
    path: '/grant-overview',
    summary: 'What waits to be claimed or settled',
    response: grantOverviewSchema,
  },
});

export const grantClaimsApi = defineEndpoints({
  preview: {
    ...get,
    path: '/grant-claims/preview',
    summary: 'What a claim for these months would hold',
    query: claimSelection,
    response: claimPreviewSchema,
  },
  review: {
    ...get,
    path: '/grant-claims/preview/rows',
    summary: 'The expected periods in these months, by apprentice',
    query: claimSelection.safeExtend({
      ...pageQuery.shape,
      only: z.enum(['withoutRate', 'deletedApprentices']).optional(),
    }),
    response: pageOf(claimGroupSchema),
  },
  create: {
    ...post,
    path: '/grant-claims',
    summary: 'Claim exactly what the preview held',
    body: claimInput,
    response: grantClaimSchema,
  },
  list: {
    ...get,
    path: '/grant-claims',
    summary: 'Claims, newest first',
    query: pageQuery,
    response: pageOf(grantClaimSchema),
  },
  get: { ...get, path: '/grant-claims/:id', summary: 'One claim', response: grantClaimSchema },
  rows: {
    ...get,
    path: '/grant-claims/:id/rows',
    summary: "A claim's periods, by apprentice",
    query: pageQuery.extend({ q: fields.search, differing: fields.flag.optional() }),
    response: pageOf(claimGroupSchema),
  },
  pay: {
    ...post,
    path: '/grant-claims/:id/pay',
    summary: 'Mark every row that is still claimed as paid in full',
    body: datedAction,
    response: grantClaimSchema,
  },
  document: {
    ...get,
    path: '/grant-claims/:id/document',
    summary: 'A claim as a PDF or a spreadsheet',
    query: z.object({ format }),
    response: 'file',
  },
});

const share = { path: '/grant-shares/:id', response: grantShareSchema } as const;

export const grantSharesApi = defineEndpoints({
  list: {
    ...get,
    path: '/grant-shares',
    summary: "The companies' share over time: the office's, then each override",
    query: pageQuery,
    response: pageOf(grantShareSchema),
  },
  get: { ...get, ...share, summary: 'One share' },
  create: { ...post, ...share, path: '/grant-shares', summary: 'Set a share from a date', body: grantShareInput },
  update: { ...put, ...share, summary: 'Correct a share', body: grantShareEdit },
  remove: { ...remove, path: share.path, summary: 'Remove a share' },
  statements: {
    ...get,
    path: '/grant-statements',
    summary: "Each company's part of what was received for these months",
    query: monthRangeInput.safeExtend(pageQuery.shape),
    response: pageOf(grantStatementSchema),
  },
  document: {
    ...get,
    path: '/organisations/:id/grant-statement',
    summary: "A company's statement as a PDF or a spreadsheet",
    query: monthRangeInput.safeExtend({ format }),
    response: 'file',
  },
});
