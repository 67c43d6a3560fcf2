import {
  flaggedBefore,
  silentDays,
  type FollowUpStanding,
  type IsoDate,
  type Page,
  type PageQuery,
  type StandingFilter,
} from '@laeretid/domain';
import { sql, type SqlBool } from 'kysely';
import { contractRuns } from '../contracts/conditions';
import { filteredContracts } from '../contracts/queries';
import type { Reading } from '../core';
import { fetchPage, groupBy, inBatches } from '../database';
import { notesWithOpenStep } from './next-steps';
import { toNote } from './queries';

/** Each running contract with the day since which it has had no contact. */
function silences(context: Reading, { q, mine }: StandingFilter) {
  const lastContact = context.see('last_contact')(context.today);
  return filteredContracts(context, { q, mine })
    .where(contractRuns)
    .select(['contracts.id as contractId', 'contracts.status', 'contracts.trade'])
    .select(['contracts.apprenticeId', 'apprentice.name as apprenticeName'])
    .select(['contracts.companyId', 'company.name as companyName'])
    .select([lastContact.as('lastContact'), sql<IsoDate>`coalesce(${lastContact}, contracts."startDate")`.as('since')]);
}

function pageOfSilences(context: Reading, query: StandingFilter & PageQuery, limit: IsoDate) {
  const all = silences(context, query);
  const office = context.see('offices');
  const isWanted = query.flagged ? sql<SqlBool>`own.since < ${limit}` : sql<SqlBool>`1 = 1`;
  if (!query.byCompany) {
    const by = { 'own.since': 'since', 'own.companyId': 'companyId', 'own.contractId': 'contractId' } as const;
    return fetchPage(office.crossJoin(all.as('own')).selectAll('own').where(isWanted), { by }, query, (row) => row);
  }

  // Joined from each company's longest silence, so that a page is read in the index's order and no further.
  const grouped = office
    .crossJoin(all.as('longest'))
    .crossJoin(all.as('own'))
    .whereRef('own.companyId', '=', 'longest.companyId')
    .where(isWanted)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom(all.as('other'))
            .select('other.contractId')
            .whereRef('other.companyId', '=', 'longest.companyId')
            .where(sql<SqlBool>`(other.since, other."contractId") < (longest.since, longest."contractId")`),
        ),
      ),
    )
    .selectAll('own')
    .select('longest.since as companySince');
  const by = {
    'longest.since': 'companySince',
    'longest.companyId': 'companyId',
    'own.since': 'since',
    'own.contractId': 'contractId',
  } as const;
  return fetchPage(grouped, { by }, query, ({ companySince: _, ...row }) => row);
}

export async function listStandings(
  context: Reading,
  query: StandingFilter & PageQuery,
): Promise<Page<FollowUpStanding>> {
  const { see, today } = context;
  const { followUpIntervalDays } = await see('offices').select('followUpIntervalDays').executeTakeFirstOrThrow();
  const limit = flaggedBefore(today, followUpIntervalDays);
  const { items, nextCursor } = await pageOfSilences(context, query, limit);

  const steps = await inBatches(
    items.map(({ contractId }) => contractId),
    (ids) => notesWithOpenStep(context).where('notes.contractId', 'in', ids).orderBy('notes.stepDate').execute(),
  );
  const stepsByContract = groupBy(steps.map(toNote), ({ contractId }) => contractId);
  return {
    items: items.map(({ since, ...contract }) => ({
      ...contract,
      silentDays: silentDays(since, today),
      flagged: since < limit,
      nextStep: stepsByContract.get(contract.contractId)?.[0]?.nextStep ?? null,
    })),
    nextCursor,
  };
}
