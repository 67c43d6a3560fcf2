import type Sqlite from 'better-sqlite3';

const ROWS = 100_000;

/** How many different values a column typically holds. A column that is not named here holds many. */
const DISTINCT_VALUES: Record<string, number> = {
  officeId: 1,
  kind: 1,
  role: 3,
  status: 5,
  claimId: 10,
  trade: 10,
  responsibleId: 20,
  stepResponsibleId: 50,
  month: 50,
  companyId: 1_000,
  orgId: 1_000,
};
const MANY = 10_000;

/**
 * Tells the query planner what a large office looks like. Left to guess, it takes `officeId` for a selective column.
 * ANALYZE would tell it too, but it goes stale after an import, and it copies samples of personal data.
 */
export function describeDataToPlanner(connection: Sqlite.Database): void {
  connection.exec('analyze sqlite_schema; delete from sqlite_stat1');
  const indexes = connection
    .prepare<[], { table: string; name: string; unique: number; partial: number }>(
      `select tables.name as "table", indexes.name, indexes."unique", indexes.partial
       from sqlite_schema tables, pragma_index_list(tables.name) indexes where tables.type = 'table'`,
    )
    .all();
  const columnsOf = connection.prepare<[string], string>('select name from pragma_index_info(?)').pluck();
  const insert = connection.prepare('insert into sqlite_stat1 (tbl, idx, stat) values (?, ?, ?)');
  for (const { table, name, unique, partial } of indexes) {
    let rows = partial ? ROWS / 10 : ROWS;
    const stat = [
      rows,
      ...columnsOf.all(name).map((column) => (rows = Math.ceil(rows / (DISTINCT_VALUES[column] ?? MANY)))),
    ];
    if (unique) stat[stat.length - 1] = 1;
    insert.run(table, name, stat.join(' '));
  }
  connection.exec('analyze sqlite_schema');
}
