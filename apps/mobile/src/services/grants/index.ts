import {
  grantClaimsApi,
  grantPeriodsApi,
  grantRatesApi,
  grantSharesApi,
  grantSummaryApi,
  type ClaimInput,
  type ClaimSelection,
  type EndpointBody,
  type GrantDocumentFormat,
  type GrantPeriodFilter,
  type GrantRateInput,
  type GrantRateProposal,
  type GrantShareInput,
  type MonthRange,
} from '@laeretid/domain';
import { call, listSource, saveFile, send, usePagedList, useRead } from '../api';

// Figures for other months must never pass for these while they load.
const exact = { keepPrevious: false };

export const useGrantRates = () => useRead(grantRatesApi.list, { query: { limit: 500 } });
export const useGrantChoices = () => useRead(grantRatesApi.choices);
export const previewRate = (body: GrantRateProposal) => call(grantRatesApi.preview, { body });
export const useRateRemovalEffect = (id: string) => useRead(grantRatesApi.preview, { body: { id } });
export const saveRate = ({ updatedAt, ...body }: GrantRateInput & { updatedAt?: string }, id?: string) =>
  id && updatedAt
    ? send(grantRatesApi.update, { id, body: { ...body, updatedAt } })
    : send(grantRatesApi.create, { body });
export const removeRate = (id: string) => send(grantRatesApi.remove, { id }, { leaving: true });

export const useGrantPeriods = (query: GrantPeriodFilter & { limit?: number }) =>
  usePagedList(listSource(grantPeriodsApi.list, { query }), exact);
export const claimPeriod = (id: string, body: EndpointBody<typeof grantPeriodsApi.claim>) =>
  send(grantPeriodsApi.claim, { id, body });
export const payPeriod = (id: string, body: EndpointBody<typeof grantPeriodsApi.pay>) =>
  send(grantPeriodsApi.pay, { id, body });
export const rejectPeriod = (id: string, body: EndpointBody<typeof grantPeriodsApi.reject>) =>
  send(grantPeriodsApi.reject, { id, body });
export const settlePeriod = (id: string, body: EndpointBody<typeof grantPeriodsApi.settle>) =>
  send(grantPeriodsApi.settle, { id, body });
export const reopenPeriod = (id: string) => send(grantPeriodsApi.reopen, { id });

export const useGrantOverview = () => useRead(grantSummaryApi.overview);
export const useYearSummary = (year: number) => useRead(grantSummaryApi.year, { query: { year } });
export const useCompanyTotals = (year: number) =>
  usePagedList(listSource(grantSummaryApi.companies, { query: { year, limit: 25 } }), exact);
export const useContractGrantTotals = (id: string) => useRead(grantSummaryApi.contract, { id });

export type ReviewFocus = 'withoutRate' | 'deletedApprentices';

export const useClaimPreview = (query: ClaimSelection) => useRead(grantClaimsApi.preview, { query });
export const useClaimReview = (selection: ClaimSelection, only?: ReviewFocus) =>
  usePagedList(listSource(grantClaimsApi.review, { query: { ...selection, only } }), exact);
export const createClaim = (body: ClaimInput) => send(grantClaimsApi.create, { body }, { leaving: true });
export const useClaims = () => usePagedList(listSource(grantClaimsApi.list));
export const useClaim = (id: string) => useRead(grantClaimsApi.get, { id });
export const useClaimRows = (id: string, query: { q?: string; differing?: boolean }) =>
  usePagedList(listSource(grantClaimsApi.rows, { id, query }));
export const payClaim = (id: string, body: EndpointBody<typeof grantClaimsApi.pay>) =>
  send(grantClaimsApi.pay, { id, body });
export const saveClaimDocument = (id: string, format: GrantDocumentFormat) =>
  saveFile(grantClaimsApi.document, { id, query: { format } });

export const useGrantShares = () => usePagedList(listSource(grantSharesApi.list));
export const saveShare = ({ updatedAt, ...body }: GrantShareInput & { updatedAt?: string }, id?: string) =>
  id && updatedAt
    ? send(grantSharesApi.update, { id, body: { ...body, updatedAt } })
    : send(grantSharesApi.create, { body });
export const removeShare = (id: string) => send(grantSharesApi.remove, { id });
export const useStatements = (query: MonthRange) =>
  usePagedList(listSource(grantSharesApi.statements, { query }), exact);
export const saveStatement = (id: string, months: MonthRange, format: GrantDocumentFormat) =>
  saveFile(grantSharesApi.document, { id, query: { ...months, format } });
