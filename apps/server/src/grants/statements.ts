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
import type { InferResult } from 'kysely';
import type { Reading } from '../core';
import { groupBy } from '../database';
import { amountIn, atCompanies, pageOfCompanies, periodsIn } from './summary';

/** The companies' claimed and paid periods in these months. */
const statementPeriods = (context: Reading, months: MonthRange, companies: { id: string }[]) =>
  atCompanies(context, periodsIn(context, months), companies)
    .where('grantPeriods.status', 'in', ['claimed', 'paid'])
    .select(['contracts.companyId', 'grantPeriods.status', 'periodStart', 'amountOre', 'receivedOre']);

type Period = InferResult<ReturnType<typeof statementPeriods>>[number];

async function withSplits<Row extends Period>({ see }: Reading, rows: Row[]) {
  const shares = await see('grantShares').selectAll().execute();
  return rows.map((row) => {
    const sharePct = sharePctOn(shares, row.companyId, row.periodStart);
    const split =
      sharePct === null || row.receivedOre === null ? null : { sharePct, ...splitGrant(row.receivedOre, sharePct) };
    // Copying each row would take longer than the rest of the request.
    return Object.assign(row, { split });
  });
}

type SplitPeriod = Awaited<ReturnType<typeof withSplits<Period>>>[number];

export async function loadStatementRows(context: Reading, months: MonthRange, companies: { id: string }[]) {
  const rows = await statementPeriods(context, months, companies)
    .innerJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
    .select(['apprentice.name as apprenticeName', 'month', 'periodEnd', 'paidAt'])
    .orderBy('contracts.sortKey')
    .orderBy('contracts.id')
    .orderBy('month')
    .execute();
  return withSplits(context, rows);
}

export const lacksShare = ({ status, split }: SplitPeriod): boolean => status === 'paid' && !split;

export function statementSums(rows: SplitPeriod[]): Omit<GrantStatement, 'id' | 'companyName'> {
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
  const rows =
    items.length > 0 ? await withSplits(context, await statementPeriods(context, query, items).execute()) : [];
  const byCompany = groupBy(rows, ({ companyId }) => companyId);
  return {
    items: items.map((company) => ({ ...company, ...statementSums(byCompany.get(company.id) ?? []) })),
    nextCursor,
  };
}
