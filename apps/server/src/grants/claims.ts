import {
  changesBetween,
  grantActionDay,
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
import { fetchPage, groupBy } from '../database';
import { recordHistory } from '../history/record';
import { pageOfGroups, reconcile, rowsOfClaim } from './claim-rows';
import { periodsOf } from './present';
import { statusSums } from './summary';
import type { GrantClaimRow } from './tables';

const claimsOf = ({ see }: Reading) =>
  see('grantClaims')
    .leftJoin('organisations as company', 'company.id', 'grantClaims.companyId')
    .selectAll('grantClaims')
    .select('company.name as companyName');

async function withSums(
  { see }: Reading,
  claims: (GrantClaimRow & { companyName: string | null })[],
): Promise<GrantClaim[]> {
  if (claims.length === 0) return [];
  const ids = claims.map(({ id }) => id);
  const sums = await Promise.all(
    [see('grantPeriods'), see('grantRejections')].map((rows) =>
      rows
        .where('claimId', 'in', ids)
        .select(['claimId', ...statusSums])
        .groupBy(['claimId', 'status'])
        .execute(),
    ),
  );
  const byClaim = groupBy(sums.flat(), ({ claimId }) => claimId);
  return claims.map(({ id, number, date, fromMonth, toMonth, county, scheme, companyName }) => {
    const own = byClaim.get(id) ?? [];
    return {
      ...{ id, number, date, from: fromMonth, to: toMonth, county, scheme, companyName },
      periods: sumOf(own, ({ periods }) => periods),
      outstandingPeriods: sumOf(own, ({ status, periods }) => (status === 'claimed' ? periods : 0)),
      ...reconcile(own),
    };
  });
}

export async function listClaims(context: Reading, query: PageQuery): Promise<Page<GrantClaim>> {
  const ordering = { by: { 'grantClaims.id': 'id' }, direction: 'desc' } as const;
  const { items, nextCursor } = await fetchPage(claimsOf(context), ordering, query, (claim) => claim);
  return { items: await withSums(context, items), nextCursor };
}

export const findClaim = (context: Reading, id: string) =>
  claimsOf(context).where('grantClaims.id', '=', id).executeTakeFirstOrThrow(notFound);

export async function getClaim(context: Reading, id: string): Promise<GrantClaim> {
  const [claim] = await withSums(context, [await findClaim(context, id)]);
  return claim ?? notFound();
}

export async function listClaimRows(
  context: Reading,
  id: string,
  { q, differing, ...query }: PageQuery & { q?: string; differing?: boolean },
): Promise<Page<ClaimGroup>> {
  await findClaim(context, id);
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
  const claim = await findClaim(context, id);
  const paidAt = grantActionDay(date, context.today);
  if ((await recordClaimStep(context, claim, 'grant_paid', paidAt)) === 0) refuse('claim_is_answered');
  await context.db
    .updateTable('grantPeriods')
    .set((eb) => ({ status: 'paid', paidAt, receivedOre: eb.ref('amountOre') }))
    .where('claimId', '=', id)
    .where('status', '=', 'claimed')
    .execute();
  return getClaim(context, id);
}
