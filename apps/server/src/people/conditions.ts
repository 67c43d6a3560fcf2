import { sql, type SqlBool } from 'kysely';

/** True for a row of `persons` that is neither deleted nor deactivated. */
export const personHasAccess = sql<SqlBool>`(persons.status <> 'deleted' and persons."deactivatedAt" is null)`;
