import {
  addDays,
  attentionGroups,
  attentionThresholds as thresholds,
  dayInOslo,
  tradeTestEndDates,
  tradeTestRegistrationDue,
  type AttentionGroup,
  type AttentionItem,
  type AttentionSummary,
  type IsoDate,
  type Page,
  type PageQuery,
} from '@laeretid/domain';
import { sql } from 'kysely';
import { visibleCompanies } from '../companies/queries';
import type { Reading } from '../core';
import { countRows, fetchPage, isAnyOf } from '../database';
import { filteredEvaluations } from '../evaluations/queries';
import { personCanSignIn } from '../people/conditions';
import { contractRuns } from './conditions';

/** Counting needs no names, so a large group is joined to them only for the page that is shown. */
interface Source {
  count(): Promise<number>;
  page(query: PageQuery): Promise<Page<AttentionItem>>;
}

const running = ({ see }: Reading) => see('contracts').where(contractRuns);

function contractsBy(
  contracts: ReturnType<typeof running>,
  column: 'contracts.endDate' | 'contracts.trialEndDate',
  dayShown = (date: IsoDate) => date,
): Source {
  const named = contracts
    .innerJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
    .innerJoin('organisations as company', 'company.id', 'contracts.companyId')
    .select((eb) => ['contracts.id', 'apprentice.name', 'company.name as companyName', eb.ref(column).as('date')]);
  return {
    count: () => countRows(contracts),
    page: (query) =>
      fetchPage(named, { by: { [column]: 'date', 'contracts.id': 'id' } }, query, (row) => ({
        ...row,
        date: dayShown(row.date),
        count: null,
      })),
  };
}

function overdueEvaluations(context: Reading): Source {
  const late = filteredEvaluations(context, { due: 'overdue' })
    .select((eb) => [
      'contracts.companyId',
      eb.fn.min('evaluations.dueDate').as('date'),
      eb.fn.countAll<number>().as('count'),
    ])
    .groupBy('contracts.companyId');
  const companies = visibleCompanies(context).innerJoin(late.as('late'), 'late.companyId', 'organisations.id');
  const named = companies.select(['organisations.id', 'organisations.name', 'late.date', 'late.count']);
  return {
    count: () => countRows(companies),
    page: (query) =>
      fetchPage(named, { by: { 'late.date': 'date', 'organisations.id': 'id' } }, query, (row) => ({
        ...row,
        companyName: null,
      })),
  };
}

function noContact(context: Reading): Source {
  const apprenticeships = running(context).where((eb) =>
    eb('contracts.companyId', '=', sql.ref<string>('organisations.id')),
  );
  const companies = visibleCompanies(context)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('persons')
            .select('persons.orgId')
            .whereRef('persons.orgId', '=', 'organisations.id')
            .where(personCanSignIn),
        ),
      ),
    )
    .where((eb) => eb.exists(apprenticeships.select('contracts.id')));
  const named = companies.select([
    'organisations.id',
    'organisations.name',
    'organisations.sortKey',
    apprenticeships.select((eb) => eb.fn.countAll<number>().as('count')).as('count'),
  ]);
  return {
    count: () => countRows(companies),
    page: (query) =>
      fetchPage(named, { by: { 'organisations.sortKey': 'sortKey', 'organisations.id': 'id' } }, query, (row) => ({
        id: row.id,
        name: row.name,
        companyName: null,
        date: null,
        count: row.count,
      })),
  };
}

function unacknowledged(context: Reading): Source {
  const { now, today } = context;
  const submittedBy = addDays(now.slice(0, 10), -thresholds.unacknowledgedDays) + now.slice(10);
  const evaluations = filteredEvaluations(context, { status: 'submitted' })
    .innerJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
    .where('evaluations.submittedAt', '<=', submittedBy)
    .where('evaluations.acknowledgedAt', 'is', null)
    .where('apprentice.status', '!=', 'deleted')
    .where((eb) =>
      eb('contracts.lastDay', 'is', null).or('contracts.lastDay', '>=', addDays(today, -thresholds.afterLastDayDays)),
    );
  const named = evaluations
    .innerJoin('organisations as company', 'company.id', 'contracts.companyId')
    .select(['evaluations.id', 'apprentice.name', 'company.name as companyName', 'evaluations.submittedAt']);
  const by = { 'evaluations.submittedAt': 'submittedAt', 'evaluations.id': 'id' } as const;
  return {
    count: () => countRows(evaluations),
    page: (query) =>
      fetchPage(named, { by }, query, ({ submittedAt, ...row }) => ({
        ...row,
        date: submittedAt && dayInOslo(submittedAt),
        count: null,
      })),
  };
}

const sources: Record<AttentionGroup, (context: Reading) => Source> = {
  overdueEvaluations,
  noContact,
  unacknowledged,
  endPassed: (context) =>
    contractsBy(
      running(context).where('contracts.endDate', '<', context.today).where('contracts.status', '!=', 'suspended'),
      'contracts.endDate',
    ),
  apprenticeDeleted: (context) =>
    contractsBy(
      running(context).where(
        'contracts.apprenticeId',
        'in',
        context
          .see('persons')
          .select('persons.id')
          .where(isAnyOf('persons.status', ['deleted'])),
      ),
      'contracts.endDate',
    ),
  trialEnding: (context) =>
    contractsBy(
      running(context)
        .where('contracts.trialEndDate', '>=', context.today)
        .where('contracts.trialEndDate', '<=', addDays(context.today, thresholds.trialEndingDays))
        .whereRef('contracts.trialEndDate', '>', 'contracts.startDate'),
      'contracts.trialEndDate',
    ),
  tradeTest(context) {
    const { from, before } = tradeTestEndDates(context.today);
    return contractsBy(
      running(context)
        .where('contracts.endDate', '>=', from)
        .where('contracts.endDate', '<', before)
        .where('contracts.tradeTestRegisteredOn', 'is', null),
      'contracts.endDate',
      tradeTestRegistrationDue,
    );
  },
};

export const listAttention = (context: Reading, query: PageQuery & { group: AttentionGroup }) =>
  sources[query.group](context).page(query);

export async function attentionOverview(context: Reading): Promise<AttentionSummary[]> {
  const summaries = await Promise.all(
    attentionGroups.map(async (group) => {
      const source = sources[group](context);
      const { items, nextCursor } = await source.page({ limit: thresholds.itemsShown });
      return { group, total: nextCursor ? await source.count() : items.length, items };
    }),
  );
  return summaries.filter(({ total }) => total > 0);
}
