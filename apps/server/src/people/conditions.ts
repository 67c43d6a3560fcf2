import { sql, type SqlBool } from 'kysely';

/** True for a row of `persons` that is neither deleted nor deactivated. */
export const personHasAccess = sql<SqlBool>`(persons.status <> 'deleted' and persons."deactivatedAt" is null)`;

/** True for a row of `persons` that has access and has chosen a password. */
export const personCanSignIn = sql<SqlBool>`(persons.status = 'active' and persons."deactivatedAt" is null)`;
