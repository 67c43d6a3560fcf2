import type { Language, Role } from '@laeretid/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** The signed-in person. */
export interface Actor {
  id: string;
  role: Role;
  officeId: string;
  /** A contact's company; the office for everyone else. */
  orgId: string;
  language: Language;
  signInId: string;
  erasureCount: number;
}

/** For a table that only the office's administrators read. */
export const officeAdminsOnly = (table: string, actor: Actor): RawBuilder<SqlBool> =>
  actor.role === 'admin' ? sql<SqlBool>`${sql.ref(`${table}.officeId`)} = ${actor.officeId}` : sql<SqlBool>`1 = 0`;
