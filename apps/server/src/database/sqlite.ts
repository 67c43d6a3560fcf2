import { setTimeout as sleep } from 'node:timers/promises';
import { refuse } from '@laeretid/domain';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import type { Database, Db } from './engine';
import { describeDataToPlanner } from './sqlite-statistics';

const CACHED_STATEMENTS = 500;
// The system caches the file too, so the default of 16 MB for each connection of each thread buys little.
const READER_CACHE_KB = 6_000;
const WRITER_CACHE_KB = 2_000;
const LONGEST_WAIT_FOR_WRITER_MS = 60_000;

// better-sqlite3 makes a row as an array in half the time that it takes to make it as an object.
function withQuickRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  // Parsed, because V8 gives an object that is built key by key a slower form.
  const blank = JSON.parse(JSON.stringify(Object.fromEntries(names.map((name) => [name, null])))) as object;
  const toRow = (values: unknown) => {
    const row: Record<string, unknown> = { ...blank };
    names.forEach((name, index) => (row[name] = (values as unknown[])[index]));
    return row;
  };
  statement.raw();
  return {
    reader: true,
    all: (parameters) => statement.all(parameters).map(toRow),
    run: (parameters) => statement.run(parameters),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

// Kysely prepares every statement anew, which costs more than running most of them.
function withStatementCache(connection: Sqlite.Database, pageCacheKb: number): Db {
  connection.pragma(`cache_size = -${pageCacheKb}`);
  const statements = new Map<string, SqliteStatement>();
  const prepare = (sql: string) => {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      statement = withQuickRows(connection.prepare(sql));
      statements.set(sql, statement);
    }
    return statement;
  };
  return new Kysely({ dialect: new SqliteDialect({ database: { prepare, close: () => connection.close() } }) });
}

// SQLite's own busy timeout would block the thread, and with it every read, while another thread writes.
async function whenFree(attempt: () => unknown): Promise<void> {
  const deadline = Date.now() + LONGEST_WAIT_FOR_WRITER_MS;
  for (;;) {
    try {
      if (attempt()) return;
    } catch (error) {
      if (!(error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY'))) throw error;
    }
    if (Date.now() > deadline) refuse('server_busy');
    await sleep(5);
  }
}

// `secure_delete` is not enough: a page that is split or merged keeps copies of the rows that moved out of it.
// Only rebuilding the file drops those, and only emptying the log drops the pages as they were before.
async function rebuild(connection: Sqlite.Database): Promise<void> {
  if (connection.prepare(`select 1 from sqlite_schema where name = 'sqlite_stat4'`).get())
    await whenFree(() => connection.exec('delete from sqlite_stat4'));
  await whenFree(() => connection.exec('vacuum'));
  await whenFree(() => connection.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0);
}

export function openSqlite(file: string): Database {
  const connection = new Sqlite(file);
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'secure_delete = ON',
    'foreign_keys = ON',
    'busy_timeout = 0',
  ]) {
    connection.pragma(pragma);
  }
  const writer = withStatementCache(connection, WRITER_CACHE_KB);
  // A second connection to :memory: would be another database.
  const reader = connection.memory ? writer : withStatementCache(new Sqlite(file, { readonly: true }), READER_CACHE_KB);

  return {
    engine: 'sqlite',
    durable: !connection.memory,
    reader,
    transaction: (_lock, work) =>
      writer.connection().execute(async (db) => {
        await whenFree(() => connection.exec('begin immediate'));
        try {
          const result = await work(db);
          connection.exec('commit');
          return result;
        } finally {
          if (connection.inTransaction) connection.exec('rollback');
        }
      }),
    async runScript(_db, script) {
      // SQLite would read the INT in this type's name, and store a phone number or a note of digits as a number.
      connection.exec(script.replace(/\bplaintext\b/g, 'text'));
      describeDataToPlanner(connection);
    },
    // Its samples are dropped with each scrub.
    withholdStatistics: async () => {},
    scrub: () => writer.connection().execute(() => rebuild(connection)),
    async close() {
      await reader.destroy();
      await writer.destroy();
    },
  };
}
