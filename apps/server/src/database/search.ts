import { searchKey, sortKey } from '@laeretid/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** The columns that are stored beside a name. */
export const nameColumns = (name: string) => ({ name, searchKey: searchKey(name), sortKey: sortKey(name) });

/** True where one of the columns, each holding a search key, contains the typed text. `%` and `_` are plain text. */
export function containsText(columns: string[], typed: string): RawBuilder<SqlBool> {
  const pattern = `%${searchKey(typed).replace(/[\\%_]/g, '\\$&')}%`;
  const tests = columns.map((column) => sql`${sql.ref(column)} like ${pattern} escape '\\'`);
  return sql<SqlBool>`(${sql.join(tests, sql` or `)})`;
}

/** `column in (…)` with the constants in the SQL itself, which lets both engines use a partial index. */
export const isAnyOf = (column: string, constants: readonly string[]): RawBuilder<SqlBool> =>
  sql<SqlBool>`${sql.ref(column)} in (${sql.join(constants.map((constant) => sql.lit(constant)))})`;
