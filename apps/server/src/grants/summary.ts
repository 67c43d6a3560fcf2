import {
  firstDayOf,
  halfYearOf,
  monthsAfter,
  monthsOfYear,
  oreToNok,
  sumOf,
  yearMonthOf,
  type GrantOverview,
  type GrantStatus,
  type GrantTotals,
  type MonthRange,
  type PageQuery,
} from '@laeretid/domain';
import { sql } from 'kysely';
import { notFound, type Reading } from '../core';
import { countRows, fetchPage, groupBy } from '../database';
import { isAwaitingClaim, isUnsettled, statusSums, type StatusSum } from './conditions';
import { periodsOf } from './present';

export const amountIn = (sums: readonly Pick<StatusSum, 'status' | 'amountOre'>[], status: GrantStatus): number =>
  sumOf(sums, (sum) => (sum.status === status ? sum.amountOre : 0));

const toTotals = (sums: StatusSum[] = []): GrantTotals => ({
  expected: oreToNok(amountIn(sums, 'expected')),
  claimed: oreToNok(amountIn(sums, 'claimed')),
  paid: oreToNok(amountIn(sums, 'paid')),
  rejected: oreToNok(amountIn(sums, 'rejected')),
  received: oreToNok(sumOf(sums, ({ receivedOre }) => receivedOre)),
  withoutRate: sumOf(sums, ({ periods, priced }) => periods - priced),
});

export const periodsIn = (context: Reading, { from, to }: MonthRange) =>
  periodsOf(context).where('month', '>=', from).where('month', '<=', to);

const sumsByMonth = (context: Reading, months: MonthRange) =>
  periodsIn(context, months)
    .select(['month', ...statusSums])
    .groupBy(['month', 'status'])
    .execute();

export async function summariseYear(context: Reading, year: number) {
  const sums = await sumsByMonth(context, monthsOfYear(year));
  const byMonth = groupBy(sums, ({ month }) => Number(month.slice(5)));
  return {
    months: Array.from({ length: 12 }, (_, index) => ({ month: index + 1, ...toTotals(byMonth.get(index + 1)) })),
    total: toTotals(sums),
  };
}

/** A page of the companies that have any of these periods, by name. */
export function pageOfCompanies(context: Reading, periods: ReturnType<typeof periodsOf>, query: PageQuery) {
  const theirContracts = context
    .see('contracts')
    .select('contracts.id')
    .where(sql<boolean>`contracts."companyId" = organisations.id`)
    .where((eb) => eb.exists(periods.select('grantPeriods.id').where(sql<boolean>`"contractId" = contracts.id`)));
  const companies = context
    .see('all_organisations')
    .select(['organisations.id', 'organisations.name', 'organisations.sortKey'])
    .where((eb) => eb.exists(theirContracts));
  const by = { 'organisations.sortKey': 'sortKey', 'organisations.id': 'id' } as const;
  return fetchPage(companies, { by }, query, ({ id, name }) => ({ id, companyName: name }));
}

// Naming the contracts makes SQLite look their periods up, in place of reading all of the months' periods.
export const atCompanies = ({ see }: Reading, periods: ReturnType<typeof periodsOf>, companies: { id: string }[]) => {
  const companyIds = companies.map(({ id }) => id);
  return periods
    .innerJoin('contracts', 'contracts.id', 'grantPeriods.contractId')
    .where('contracts.companyId', 'in', companyIds)
    .where('contractId', 'in', see('contracts').select('contracts.id').where('contracts.companyId', 'in', companyIds));
};

export async function summariseCompanies(context: Reading, { year, ...query }: PageQuery & { year: number }) {
  const periods = periodsIn(context, monthsOfYear(year));
  const { items, nextCursor } = await pageOfCompanies(context, periods, query);
  if (items.length === 0) return { items: [], nextCursor };
  const sums = await atCompanies(context, periods, items)
    .select(['contracts.companyId', ...statusSums])
    .groupBy(['contracts.companyId', 'grantPeriods.status'])
    .execute();
  const byCompany = groupBy(sums, ({ companyId }) => companyId);
  return { items: items.map((company) => ({ ...company, ...toTotals(byCompany.get(company.id)) })), nextCursor };
}

export async function summariseContract(context: Reading, id: string): Promise<GrantTotals> {
  await context.see('contracts').select('id').where('id', '=', id).executeTakeFirstOrThrow(notFound);
  return toTotals(await periodsOf(context).where('contractId', '=', id).select(statusSums).groupBy('status').execute());
}

/** Whole months are summed from the index alone. Only this month's periods need their last day looked at. */
async function awaitingByMonth(context: Reading) {
  const awaiting = periodsOf(context).where(isAwaitingClaim(context.today));
  const oldest = await awaiting.select('periodEnd').orderBy('periodEnd').limit(1).executeTakeFirst();
  if (!oldest) return [];
  const month = yearMonthOf(context.today);
  const earlier = await sumsByMonth(context, { from: yearMonthOf(oldest.periodEnd), to: monthsAfter(month, -1) });
  const ended = await awaiting
    .where('periodEnd', '>=', firstDayOf(month))
    .select(statusSums)
    .groupBy('status')
    .execute();
  return [...earlier, ...ended.map((sums) => ({ ...sums, month }))]
    .filter(({ status }) => status === 'expected')
    .sort((a, b) => (a.month < b.month ? -1 : 1));
}

export async function overview(context: Reading): Promise<GrantOverview> {
  const months = await awaitingByMonth(context);
  const awaiting = [...groupBy(months, ({ month }) => halfYearOf(month).from)].map(([from, sums]) => {
    const { expected, withoutRate } = toTotals(sums);
    return { ...halfYearOf(from), periods: sumOf(sums, ({ periods }) => periods), withoutRate, amountNok: expected };
  });
  return {
    awaiting,
    toSettle: await countRows(periodsOf(context).where(isUnsettled)),
    hasRates: (await countRows(context.see('grantRates'))) > 0,
  };
}
