import {
  oreToNok,
  sharePctOn,
  splitGrant,
  sumOf,
  type GrantStatement,
  type MonthRange,
  type Page,
  type PageQuery,
} from '@laeretid/domain';
import type { Reading } from '../core';
import { groupBy } from '../database';
import { amountIn, atCompanies, pageOfCompanies, periodsIn } from './summary';

/** The companies' claimed and paid periods in these months, each paid one with its split. */
export async function loadStatementRows(context: Reading, months: MonthRange, companies: { id: string }[]) {
  const shares = await context.see('grantShares').selectAll().execute();
  const rows = await atCompanies(context, periodsIn(context, months), companies)
    .innerJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
    .where('grantPeriods.status', 'in', ['claimed', 'paid'])
    .select(['contracts.companyId', 'apprentice.name as apprenticeName', 'grantPeriods.status'])
    .select(['month', 'periodStart', 'periodEnd', 'paidAt', 'amountOre', 'receivedOre'])
    .orderBy('contracts.sortKey')
    .orderBy('contracts.id')
    .orderBy('month')
    .execute();
  return rows.map((row) => {
    const sharePct = sharePctOn(shares, row.companyId, row.periodStart);
    const split =
      sharePct === null || row.receivedOre === null ? null : { sharePct, ...splitGrant(row.receivedOre, sharePct) };
    return { ...row, split };
  });
}

export type StatementRow = Awaited<ReturnType<typeof loadStatementRows>>[number];

export const lacksShare = ({ status, split }: StatementRow): boolean => status === 'paid' && !split;

export function statementSums(rows: StatementRow[]): Omit<GrantStatement, 'id' | 'companyName'> {
  const part = (name: 'companyOre' | 'officeOre') =>
    rows.some(lacksShare) ? null : oreToNok(sumOf(rows, ({ split }) => split && split[name]));
  return {
    receivedNok: oreToNok(sumOf(rows, ({ receivedOre }) => receivedOre)),
    companyNok: part('companyOre'),
    officeNok: part('officeOre'),
    outstandingNok: oreToNok(amountIn(rows, 'claimed')),
  };
}

export async function listStatements(context: Reading, query: MonthRange & PageQuery): Promise<Page<GrantStatement>> {
  const paid = periodsIn(context, query).where('grantPeriods.status', '=', 'paid');
  const { items, nextCursor } = await pageOfCompanies(context, paid, query);
  const rows = items.length > 0 ? await loadStatementRows(context, query, items) : [];
  const byCompany = groupBy(rows, ({ companyId }) => companyId);
  return {
    items: items.map((company) => ({ ...company, ...statementSums(byCompany.get(company.id) ?? []) })),
    nextCursor,
  };
}
