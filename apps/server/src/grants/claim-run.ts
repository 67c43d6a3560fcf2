import { createHash } from 'node:crypto';
import {
  dayOfAction,
  oreToNok,
  refuse,
  sumOf,
  type ClaimGroup,
  type ClaimInput,
  type ClaimPreview,
  type ClaimSelection,
  type GrantClaim,
  type Page,
  type PageQuery,
} from '@laeretid/domain';
import { sql, type SqlBool } from 'kysely';
import { newId, notFound, type Reading, type Writing } from '../core';
import { pageOfGroups } from './claim-rows';
import { getClaim, recordClaimStep } from './claims';
import { periodsOf } from './present';
import { recountAwaitingClaim, recountClaim } from './tallies';

/** The expected periods that a selection covers, with or without a rate. */
function isSelected({ see, actor }: Reading, { from, to, county, scheme, companyId }: ClaimSelection) {
  let contracts = see('contracts').select('contracts.id');
  if (county) contracts = contracts.where('contracts.county', '=', county);
  if (scheme) contracts = contracts.where('contracts.scheme', '=', scheme);
  if (companyId) contracts = contracts.where('contracts.companyId', '=', companyId);
  const narrowed = (county ?? scheme ?? companyId) ? sql`and "contractId" in ${contracts}` : sql``;
  return sql<SqlBool>`"grantPeriods"."officeId" = ${actor.officeId} and "grantPeriods".status = 'expected'
    and month between ${from} and ${to} ${narrowed}`;
}

export async function previewClaim(context: Reading, selection: ClaimSelection): Promise<ClaimPreview> {
  const selected = await periodsOf(context)
    .where(isSelected(context, selection))
    .select(['id', 'contractId', 'amountOre', 'periodEnd'])
    .execute();
  const priced = selected.filter(({ amountOre }) => amountOre !== null);
  const contractIds = new Set(priced.map(({ contractId }) => contractId));
  const deleted = await context
    .see('contracts')
    .select('contracts.id')
    .where('apprenticeId', 'in', context.see('persons').select('persons.id').where('persons.status', '=', 'deleted'))
    .execute();
  const contents = priced.map(({ id, amountOre }) => `${id}=${amountOre}`).sort();
  return {
    periods: priced.length,
    contracts: contractIds.size,
    amountNok: oreToNok(sumOf(priced, ({ amountOre }) => amountOre)),
    withoutRate: selected.length - priced.length,
    notEnded: priced.filter(({ periodEnd }) => periodEnd >= context.today).length,
    deletedApprentices: deleted.filter(({ id }) => contractIds.has(id)).length,
    fingerprint: createHash('sha256').update(contents.join()).digest('base64url'),
  };
}

export function reviewClaim(
  context: Reading,
  query: ClaimSelection & PageQuery & { only?: 'withoutRate' | 'deletedApprentices' },
): Promise<Page<ClaimGroup>> {
  const narrowing = {
    having: query.only === 'withoutRate' ? sql<SqlBool>`"amountOre" is null` : undefined,
    deletedApprentices: query.only === 'deletedApprentices',
  };
  return pageOfGroups(context, [periodsOf(context).where(isSelected(context, query))], narrowing, query);
}

/** A double press, or a retry after a lost reply, gets the claim that the first press made. */
async function repeatedClaim(context: Writing, fingerprint: string): Promise<GrantClaim | undefined> {
  const made = await context
    .see('grantClaims')
    .select('id')
    .where('fingerprint', '=', fingerprint)
    .where('createdBy', '=', context.actor.id)
    .orderBy('number', 'desc')
    .executeTakeFirst();
  return made && getClaim(context, made.id);
}

export async function createClaim(context: Writing, input: ClaimInput): Promise<GrantClaim> {
  const { db, see, officeId } = context;
  const { from, to, county = null, scheme = null, companyId = null, fingerprint } = input;
  const date = dayOfAction(input.date, context.today);
  if (companyId)
    await see('all_organisations').select('id').where('id', '=', companyId).executeTakeFirstOrThrow(notFound);

  const current = await previewClaim(context, input);
  if (current.periods === 0 || current.fingerprint !== fingerprint) {
    const problem =
      current.periods > 0 ? 'claim_changed' : current.withoutRate > 0 ? 'grant_has_no_rate' : 'claim_is_empty';
    return (await repeatedClaim(context, fingerprint)) ?? refuse(problem);
  }

  const last = await see('grantClaims').select('number').orderBy('number', 'desc').limit(1).executeTakeFirst();
  const claim = {
    id: newId(),
    number: (last?.number ?? 0) + 1,
    officeId,
    createdBy: context.actor.id,
    date,
    fingerprint,
  };
  await db
    .insertInto('grantClaims')
    .values({ ...claim, fromMonth: from, toMonth: to, county, scheme, companyId, sums: '[]' })
    .execute();
  await db
    .updateTable('grantPeriods')
    .set({ status: 'claimed', claimId: claim.id, claimedAt: date })
    .where(isSelected(context, input))
    .where('amountOre', 'is not', null)
    .execute();
  await recountClaim(context, claim.id);
  await recountAwaitingClaim(context);
  await recordClaimStep(context, claim, 'grant_claimed', date);
  return getClaim(context, claim.id);
}
