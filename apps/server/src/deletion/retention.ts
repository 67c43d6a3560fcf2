import {
  keepUntil,
  laterOf,
  refuse,
  retentionCutoff,
  type ErasureSummary,
  type ExpiredRecord,
  type IsoDate,
  type Page,
  type PageQuery,
  type PurgeInput,
} from '@laeretid/domain';
import { sql, type SqlBool } from 'kysely';
import type { Reading, Writing } from '../core';
import { fetchPage } from '../database';
import { erasePerson, purgeContracts } from './erase';
import { contractsWithLastPayment, countKept, retentionYearsOf } from './kept';
import { Tally } from './tally';

// Were it purged first, the planner would pay the later contract for the days that this one has been paid for.
const coversLaterContract = sql<SqlBool>`contracts."activatedAt" is not null and exists (
  select 1 from contracts later
  where later."apprenticeId" = contracts."apprenticeId" and later."activatedAt" is not null
    and (later."startDate", later.id) > (contracts."startDate", contracts.id) and later."startDate" <= contracts."lastDay"
)`;

/** Only a contract that has ended has a last day. */
const expiredContracts = (context: Reading, cutoff: IsoDate) =>
  context
    .see('contracts')
    .where('contracts.lastDay', '<', cutoff)
    .where(sql<SqlBool>`not (${coversLaterContract})`)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('grantPeriods')
            .select('grantPeriods.id')
            .whereRef('grantPeriods.contractId', '=', 'contracts.id')
            .where('grantPeriods.paidAt', '>=', cutoff),
        ),
      ),
    );

/** Apprentices and contacts with no contract still to be kept, and anyone who was deactivated that long ago. */
function expiredPersons(context: Reading, cutoff: IsoDate) {
  const { see } = context;
  const stillKept = see('contracts').where(
    'contracts.id',
    'not in',
    expiredContracts(context, cutoff).select('contracts.id'),
  );
  return see('persons')
    .where('persons.status', '!=', 'deleted')
    .where('persons.createdAt', '<', cutoff)
    .where('persons.id', 'not in', stillKept.select('contracts.apprenticeId'))
    .where((eb) =>
      eb.or([
        eb('persons.deactivatedAt', '<', cutoff),
        eb.and([
          eb('persons.role', '!=', 'admin'),
          eb('persons.orgId', 'not in', stillKept.select('contracts.companyId')),
        ]),
      ]),
    );
}

export async function listExpiredContracts(context: Reading, query: PageQuery): Promise<Page<ExpiredRecord>> {
  const years = await retentionYearsOf(context);
  const contracts = contractsWithLastPayment(context)
    .innerJoin('persons as apprentice', 'apprentice.id', 'contracts.apprenticeId')
    .innerJoin('organisations as company', 'company.id', 'contracts.companyId')
    .select(['contracts.id', 'contracts.lastDay', 'apprentice.name', 'company.name as companyName'])
    .where(
      'contracts.id',
      'in',
      expiredContracts(context, retentionCutoff(context.today, years)).select('contracts.id'),
    )
    .$narrowType<{ lastDay: IsoDate }>();
  const by = { 'contracts.lastDay': 'lastDay', 'contracts.id': 'id' } as const;
  return fetchPage(contracts, { by }, query, ({ lastDay, lastPayment, ...contract }) => ({
    ...contract,
    keepUntil: keepUntil(lastDay, lastPayment, years),
  }));
}

export async function listExpiredPersons(context: Reading, query: PageQuery): Promise<Page<ExpiredRecord>> {
  const years = await retentionYearsOf(context);
  const cutoff = retentionCutoff(context.today, years);
  const persons = expiredPersons(context, cutoff)
    .leftJoin('organisations as company', (join) =>
      join.onRef('company.id', '=', 'persons.orgId').on('company.kind', '=', 'company'),
    )
    .select(['persons.id', 'persons.name', 'persons.sortKey', 'persons.createdAt', 'persons.deactivatedAt'])
    .select('company.name as companyName')
    .select((eb) =>
      eb
        .selectFrom('contracts')
        .select((contracts) => contracts.fn.max('contracts.lastDay').as('lastDay'))
        .where((on) =>
          on.or([
            on('contracts.apprenticeId', '=', on.ref('persons.id')),
            on('contracts.companyId', '=', on.ref('persons.orgId')),
          ]),
        )
        .as('lastDay'),
    );
  return fetchPage(persons, { by: { 'persons.sortKey': 'sortKey', 'persons.id': 'id' } }, query, (person) => {
    const { id, name, companyName, createdAt, deactivatedAt, lastDay } = person;
    const lastSeen = deactivatedAt && deactivatedAt < cutoff ? deactivatedAt : laterOf(createdAt, lastDay ?? createdAt);
    return { id, name, companyName, keepUntil: keepUntil(lastSeen, null, years) };
  });
}

/** The whole of a purge's change to the database. The preview runs this and rolls it back. */
export async function purgeExpired(context: Writing, input: PurgeInput): Promise<ErasureSummary> {
  const retentionYears = await retentionYearsOf(context);
  const cutoff = retentionCutoff(context.today, retentionYears);
  const contractIds = new Set(input.contractIds);
  const personIds = new Set(input.personIds);
  const contracts = (await expiredContracts(context, cutoff).select('contracts.id').execute()).filter(({ id }) =>
    contractIds.has(id),
  );
  const persons = (await expiredPersons(context, cutoff).selectAll('persons').execute()).filter(({ id }) =>
    personIds.has(id),
  );
  if (contracts.length < contractIds.size || persons.length < personIds.size) refuse('still_to_be_kept');

  const tally = new Tally();
  await purgeContracts(context, [...contractIds], tally);
  let latest: IsoDate | null = null;
  for (const person of persons) {
    await erasePerson(context, person, tally);
    const until = await countKept(context, person, retentionYears, tally);
    if (until) latest = laterOf(until, latest ?? until);
  }
  return tally.summary({ keepUntil: latest, retentionYears });
}
