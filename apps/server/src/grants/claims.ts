import {
  changesBetween,
  dayOfAction,
  oreToNok,
  refuse,
  sumOf,
  type ClaimGroup,
  type Dated,
  type GrantClaim,
  type IsoDate,
  type Page,
  type PageQuery,
} from '@laeretid/domain';
import { sql, type SqlBool } from 'kysely';
import { notFound, type Reading, type Writing } from '../core';
import { fetchPage } from '../database';
import { recordHistory } from '../history/record';
import { pageOfGroups, reconcile, rowsOfClaim } from './claim-rows';
import { periodsOf } from './present';
import type { StatusSum } from './conditions';
import type { GrantClaimRow } from './tables';
import { recountClaim } from './tallies';

const claimsOf = ({ see }: Reading) =>
  see('grantClaims')
    .leftJoin('organisations as company', 'company.id', 'grantClaims.companyId')
    .selectAll('grantClaims')
    .select('company.name as companyName');

function toClaim(row: GrantClaimRow & { companyName: string | null }): GrantClaim {
  const { id, number, date, fromMonth, toMonth, county, scheme, companyName } = row;
  const sums = JSON.parse(row.sums) as StatusSum[];
  return {
    ...{ id, number, date, from: fromMonth, to: toMonth, county, scheme, companyName },
    periods: sumOf(sums, ({ periods }) => periods),
    outstandingPeriods: sumOf(sums, ({ status, periods }) => (status === 'claimed' ? periods : 0)),
    ...reconcile(sums),
  };
}

export const listClaims = (context: Reading, query: PageQuery): Promise<Page<GrantClaim>> =>
  fetchPage(claimsOf(context), { by: { 'grantClaims.id': 'id' }, direction: 'desc' }, query, toClaim);

export const getClaim = async (context: Reading, id: string): Promise<GrantClaim> =>
  toClaim(await claimsOf(context).where('grantClaims.id', '=', id).executeTakeFirstOrThrow(notFound));

export async function listClaimRows(
  context: Reading,
  id: string,
  { q, differing, ...query }: PageQuery & { q?: string; differing?: boolean },
): Promise<Page<ClaimGroup>> {
  await getClaim(context, id);
  const having = differing
    ? sql<SqlBool>`("grantPeriods".status = 'rejected' or "receivedOre" <> "amountOre")`
    : undefined;
  return pageOfGroups(context, rowsOfClaim(context, id), { q, having }, query);
}

/** Writes one entry for each contract, over the claim's rows that now stand as claimed. Returns how many. */
export async function recordClaimStep(
  context: Writing,
  claim: { id: string; number: number },
  action: 'grant_claimed' | 'grant_paid',
  date: IsoDate,
): Promise<number> {
  const contracts = await periodsOf(context)
    .where('claimId', '=', claim.id)
    .where('status', '=', 'claimed')
    .groupBy('contractId')
    .select(({ fn }) => [
      'contractId',
      fn.min('periodStart').as('from'),
      fn.max('periodEnd').as('to'),
      fn.sum<number>('amountOre').as('amountOre'),
    ])
    .execute();
  await recordHistory(
    context,
    contracts.map(({ contractId, from, to, amountOre }) => {
      const facts = { grantFrom: from, grantTo: to, grantAmount: oreToNok(amountOre), grantDate: date };
      return {
        action,
        contractId,
        recordId: claim.id,
        changes: changesBetween({}, { grantClaimNumber: claim.number, ...facts }),
      };
    }),
  );
  return contracts.length;
}

export async function payClaim(context: Writing, id: string, { date }: Dated): Promise<GrantClaim> {
  const claim = await getClaim(context, id);
  const paidAt = dayOfAction(date, context.today);
  if ((await recordClaimStep(context, claim, 'grant_paid', paidAt)) === 0) refuse('claim_is_answered');
  await context.db
    .updateTable('grantPeriods')
    .set((eb) => ({ status: 'paid', paidAt, receivedOre: eb.ref('amountOre') }))
    .where('claimId', '=', id)
    .where('status', '=', 'claimed')
    .execute();
  await recountClaim(context, id);
  return getClaim(context, id);
}
