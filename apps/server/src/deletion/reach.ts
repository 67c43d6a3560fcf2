// Which rows an erasure reaches, as SQL that follows the inventory's `parents`.
import { dataInventory, type Person } from '@laeretid/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

export type Condition = RawBuilder<SqlBool>;

/** A condition on each of the tables that others hang from. */
export type Reach = Partial<Record<'contracts' | 'threads', Condition>>;

export type Party = Pick<Person, 'id' | 'role' | 'orgId'>;

export const equals = (column: string, value: string): Condition => sql`${sql.ref(column)} = ${value}`;

export const anyOf = (conditions: Condition[]): Condition =>
  conditions.length > 0 ? sql`(${sql.join(conditions, sql` or `)})` : sql`1 = 0`;

/** The rows of a table that hang from what is reached, or undefined if none can. */
export function rowsWithin(table: string, reach: Reach): Condition | undefined {
  if (table === 'contracts' || table === 'threads') return reach[table];
  const ways = Object.entries(dataInventory[table]?.parents ?? {}).flatMap(([parent, column]) => {
    const parentRows = rowsWithin(parent, reach);
    return parentRows
      ? [sql<SqlBool>`${sql.ref(column)} in (select id from ${sql.table(parent)} where ${parentRows})`]
      : [];
  });
  return ways.length > 0 ? anyOf(ways) : undefined;
}

/** The office is a party to every contract, and so are its administrators. */
function contractsOf({ id, role, orgId }: Party): Condition {
  if (role === 'apprentice') return equals('apprenticeId', id);
  return equals(role === 'admin' ? 'officeId' : 'companyId', orgId);
}

const threadsOf = ({ id }: Party): Condition =>
  sql`id in (select "threadId" from thread_participants where "personId" = ${id})`;

const contractsHandledBy = ({ id }: Party): Condition =>
  sql`(coalesce("responsibleId", '') = ${id} or id in (select "contractId" from notes where "authorId" = ${id}))`;

/** A person's contracts and threads, split by whether their name there might mean a namesake. */
export function placesOf(person: Party, namesakes: readonly Party[]): { alone: Reach; shared: Reach } {
  const contracts = contractsOf(person);
  const threads = threadsOf(person);
  if (namesakes.length === 0) return { alone: { contracts, threads }, shared: {} };

  // On an apprentice's own contract the name is the apprentice's.
  const sharedContracts = anyOf(
    (person.role === 'apprentice' ? [] : namesakes).map((namesake) =>
      namesake.role === 'admin' && person.role !== 'admin' ? contractsHandledBy(namesake) : contractsOf(namesake),
    ),
  );
  const sharedThreads = anyOf(namesakes.map(threadsOf));
  return {
    alone: {
      contracts: sql`${contracts} and not (${sharedContracts})`,
      threads: sql`${threads} and not (${sharedThreads})`,
    },
    shared: { contracts: sql`${contracts} and ${sharedContracts}`, threads: sql`${threads} and ${sharedThreads}` },
  };
}
