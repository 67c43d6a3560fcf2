import {
  assertFresh,
  changesBetween,
  firstShareChange,
  nextUpdatedAt,
  refuseField,
  withChanges,
  type GrantShare,
  type GrantShareEdit,
  type GrantShareInput,
  type Page,
  type PageQuery,
} from '@laeretid/domain';
import { sql } from 'kysely';
import { newId, notFound, type Reading, type Writing } from '../core';
import { fetchPage } from '../database';
import { recordHistory } from '../history/record';

const sharesOf = ({ see }: Reading) =>
  see('grantShares')
    .leftJoin('organisations as company', 'company.id', 'grantShares.companyId')
    .select(['grantShares.id', 'companyId', 'company.name as companyName', 'validFrom', 'sharePct'])
    .select('grantShares.updatedAt');

export function listShares(context: Reading, query: PageQuery): Promise<Page<GrantShare>> {
  // The office's own shares have no company, and come first.
  const keyed = sharesOf(context).select(sql<string>`coalesce(company."sortKey" || ' ' || company.id, '')`.as('owner'));
  const shares = context
    .see('offices')
    .innerJoin(keyed.as('share'), (join) => join.onTrue())
    .selectAll('share');
  const by = { 'share.owner': 'owner', 'share.validFrom': 'validFrom' } as const;
  return fetchPage(shares, { by }, query, ({ owner: _, ...share }) => share);
}

export const getShare = (context: Reading, id: string): Promise<GrantShare> =>
  sharesOf(context).where('grantShares.id', '=', id).executeTakeFirstOrThrow(notFound);

async function checkedColumns(
  { see }: Reading,
  id: string,
  { companyId = null, validFrom, sharePct = null }: GrantShareInput,
) {
  if (companyId) {
    await see('all_organisations')
      .select('id')
      .where('id', '=', companyId)
      .where('kind', '=', 'company')
      .executeTakeFirstOrThrow(notFound);
  } else if (sharePct === null) refuseField('sharePct', 'required');
  const sameDay = await see('grantShares').select(['id', 'companyId']).where('validFrom', '=', validFrom).execute();
  if (sameDay.some((other) => other.id !== id && other.companyId === companyId)) {
    refuseField('validFrom', 'share_exists', { date: validFrom });
  }
  return { companyId, validFrom, sharePct };
}

/** Makes a change to the shares, and writes it in the history of each contract that it reaches. */
async function changeShares(context: Writing, statement: { execute(): Promise<unknown> }): Promise<void> {
  const shares = context.see('grantShares').selectAll();
  const before = await shares.execute();
  await statement.execute();
  const after = await shares.execute();
  const contracts = await context
    .see('contracts')
    .select(['id', 'companyId', 'startDate', (eb) => eb.fn.coalesce('lastDay', 'endDate').as('endDate')])
    .where('activatedAt', 'is not', null)
    .execute();
  await recordHistory(
    context,
    contracts.flatMap((contract) => {
      const change = firstShareChange(before, after, contract);
      if (!change) return [];
      const changes = changesBetween(
        { grantSharePct: change.from },
        { grantFrom: change.day, grantSharePct: change.to },
      );
      return [{ action: 'grant_share_changed' as const, contractId: contract.id, changes }];
    }),
  );
}

export async function createShare(context: Writing, input: GrantShareInput): Promise<GrantShare> {
  const id = newId();
  const columns = await checkedColumns(context, id, input);
  const row = { id, officeId: context.officeId, ...columns, updatedAt: context.now };
  await changeShares(context, context.db.insertInto('grantShares').values(row));
  return getShare(context, id);
}

export async function updateShare(
  context: Writing,
  id: string,
  { updatedAt, ...changes }: GrantShareEdit,
): Promise<GrantShare> {
  const before = await getShare(context, id);
  assertFresh(before, updatedAt);
  const columns = await checkedColumns(context, id, withChanges(before, changes));
  const row = { ...columns, updatedAt: nextUpdatedAt(before, context.now) };
  await changeShares(context, context.db.updateTable('grantShares').set(row).where('id', '=', id));
  return getShare(context, id);
}

export async function removeShare(context: Writing, id: string): Promise<Record<string, never>> {
  await getShare(context, id);
  await changeShares(context, context.db.deleteFrom('grantShares').where('id', '=', id));
  return {};
}
