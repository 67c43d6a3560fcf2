import { type Page, type peopleApi, type Person, type PersonListing } from '@laeretid/domain';
import { personAsSeenBy } from '../access';
import { contractRuns } from '../contracts/conditions';
import { notFound, type Input, type Reading } from '../core';
import { containsText, fetchPage } from '../database';

export const personColumns = [
  'persons.id',
  'persons.officeId',
  'persons.orgId',
  'persons.role',
  'persons.name',
  'persons.email',
  'persons.phone',
  'persons.birthDate',
  'persons.trade',
  'persons.status',
  'persons.language',
  'persons.deactivatedAt',
  'persons.createdAt',
  'persons.updatedAt',
] as const;

export async function getPerson({ see, actor }: Reading, id: string): Promise<Person> {
  const person = await see('persons')
    .select(personColumns)
    .where('persons.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return personAsSeenBy(actor, person);
}

export function listPeople(
  { see, actor }: Reading,
  query: Input<typeof peopleApi.list>['query'],
): Promise<Page<PersonListing>> {
  const { role, companyId, status, contractStatus, mine, q } = query;
  let people = see('persons')
    .leftJoin('contracts as latest', (join) =>
      join.on((eb) =>
        eb(
          'latest.id',
          '=',
          eb
            .selectFrom('contracts')
            .select('contracts.id')
            .whereRef('contracts.apprenticeId', '=', 'persons.id')
            .$if(actor.role !== 'admin', (contracts) =>
              contracts.where('contracts.id', 'in', see('contracts').select('contracts.id')),
            )
            .orderBy(contractRuns, 'desc')
            .orderBy('contracts.startDate', 'desc')
            .orderBy('contracts.id', 'desc')
            .limit(1),
        ),
      ),
    )
    .leftJoin('organisations as company', (join) =>
      join
        .on((eb) => eb('company.id', '=', eb.fn.coalesce('latest.companyId', 'persons.orgId')))
        .on('company.kind', '=', 'company'),
    )
    .select([...personColumns, 'persons.sortKey', 'company.name as companyName', 'latest.status as contractStatus']);

  if (role) people = people.where('persons.role', '=', role);
  if (status) people = people.where('persons.status', '=', status);
  if (q) people = people.where(containsText(['persons.searchKey', 'persons.email'], q));
  if (mine) people = people.where('latest.responsibleId', '=', actor.id);
  if (contractStatus === 'none') people = people.where('latest.id', 'is', null);
  else if (contractStatus) people = people.where('latest.status', '=', contractStatus);
  if (companyId) {
    const apprentices = see('contracts')
      .select('contracts.apprenticeId as id')
      .where('contracts.companyId', '=', companyId);
    people = people.where(
      'persons.id',
      'in',
      apprentices.unionAll(see('persons').select('persons.id').where('persons.orgId', '=', companyId)),
    );
  }
  return fetchPage(
    people,
    { by: { 'persons.sortKey': 'sortKey', 'persons.id': 'id' } },
    query,
    ({ sortKey: _, ...person }) => personAsSeenBy(actor, person),
  );
}
