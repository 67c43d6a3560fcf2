import { grantClaimsApi, grantPeriodsApi, grantRatesApi, grantSharesApi, grantSummaryApi } from '@laeretid/domain';
import { offThread, reads, writes, type Route } from '../core';
import { claimDocument } from './claim-documents';
import { createClaim, previewClaim, reviewClaim } from './claim-run';
import { getClaim, listClaimRows, listClaims, payClaim } from './claims';
import { claimPeriod, getPeriod, listPeriods, payPeriod, rejectPeriod, reopenPeriod, settlePeriod } from './periods';
import { createRate, getRate, listChoices, listRates, previewRate, removeRate, updateRate } from './rates';
import { createShare, getShare, listShares, removeShare, updateShare } from './shares';
import { statementDocument } from './statement-documents';
import { listStatements } from './statements';
import { overview, summariseCompanies, summariseContract, summariseYear } from './summary';

export const grantRoutes: Route[] = [
  reads(grantRatesApi.list, (context, { query }) => listRates(context, query)),
  reads(grantRatesApi.get, (context, { id }) => getRate(context, id)),
  reads(grantRatesApi.choices, listChoices),
  offThread(reads(grantRatesApi.preview, (context, { body }) => previewRate(context, body))),
  offThread(writes(grantRatesApi.create, (context, { body }) => createRate(context, body))),
  offThread(writes(grantRatesApi.update, (context, { id, body }) => updateRate(context, id, body))),
  offThread(writes(grantRatesApi.remove, (context, { id }) => removeRate(context, id))),

  reads(grantPeriodsApi.list, (context, { query }) => listPeriods(context, query)),
  reads(grantPeriodsApi.get, (context, { id }) => getPeriod(context, id)),
  writes(grantPeriodsApi.claim, (context, { id, body }) => claimPeriod(context, id, body)),
  writes(grantPeriodsApi.pay, (context, { id, body }) => payPeriod(context, id, body)),
  writes(grantPeriodsApi.reject, (context, { id, body }) => rejectPeriod(context, id, body)),
  writes(grantPeriodsApi.reopen, (context, { id }) => reopenPeriod(context, id)),
  writes(grantPeriodsApi.settle, (context, { id, body }) => settlePeriod(context, id, body)),

  reads(grantSummaryApi.year, (context, { query }) => summariseYear(context, query.year)),
  reads(grantSummaryApi.companies, (context, { query }) => summariseCompanies(context, query)),
  reads(grantSummaryApi.contract, (context, { id }) => summariseContract(context, id)),
  reads(grantSummaryApi.overview, overview),

  offThread(reads(grantClaimsApi.preview, (context, { query }) => previewClaim(context, query))),
  reads(grantClaimsApi.review, (context, { query }) => reviewClaim(context, query)),
  offThread(writes(grantClaimsApi.create, (context, { body }) => createClaim(context, body))),
  reads(grantClaimsApi.list, (context, { query }) => listClaims(context, query)),
  reads(grantClaimsApi.get, (context, { id }) => getClaim(context, id)),
  reads(grantClaimsApi.rows, (context, { id, query }) => listClaimRows(context, id, query)),
  offThread(writes(grantClaimsApi.pay, (context, { id, body }) => payClaim(context, id, body))),
  offThread(reads(grantClaimsApi.document, (context, { id, query }) => claimDocument(context, id, query.format))),

  reads(grantSharesApi.list, (context, { query }) => listShares(context, query)),
  reads(grantSharesApi.get, (context, { id }) => getShare(context, id)),
  offThread(writes(grantSharesApi.create, (context, { body }) => createShare(context, body))),
  offThread(writes(grantSharesApi.update, (context, { id, body }) => updateShare(context, id, body))),
  offThread(writes(grantSharesApi.remove, (context, { id }) => removeShare(context, id))),
  reads(grantSharesApi.statements, (context, { query }) => listStatements(context, query)),
  offThread(reads(grantSharesApi.document, (context, { id, query }) => statementDocument(context, id, query))),
];
