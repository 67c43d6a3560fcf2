import { setTimeout as sleep } from 'node:timers/promises';
import { refuse } from '@laeretid/domain';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { Database, Db } from './engine';

const CACHED_STATEMENTS = 500;
const LONGEST_WAIT_FOR_WRITER_MS = 60_000;

// Kysely prepares every statement anew, which costs more than running most of them.
function withStatementCache(connection: Sqlite.Database): Db {
  const statements = new Map<string, Sqlite.Statement>();
  const prepare = (sql: string) => {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      statement = connection.prepare(sql);
      statements.set(sql, statement);
    }
    return statement;
  };
  return new Kysely({ dialect: new SqliteDialect({ database: { prepare, close: () => connection.close() } }) });
}

// SQLite's own busy timeout would block the thread, and with it every read, while another thread writes.
async function beginWhenFree(connection: Sqlite.Database): Promise<void> {
  const deadline = Date.now() + LONGEST_WAIT_FOR_WRITER_MS;
  for (;;) {
    try {
      connection.exec('begin immediate');
      return;
    } catch (error) {
      if (!(error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY'))) throw error;
      if (Date.now() > deadline) refuse('server_busy');
      await sleep(5);
    }
  }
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
  const writer = withStatementCache(connection);
  // A second connection to :memory: would be another database.
  const reader = connection.memory ? writer : withStatementCache(new Sqlite(file, { readonly: true }));

  return {
    engine: 'sqlite',
    reader,
    transaction: (_lock, work) =>
      writer.connection().execute(async (db) => {
        await beginWhenFree(connection);
        try {
          const result = await work(db);
          connection.exec('commit');
          return result;
        } finally {
          if (connection.inTransaction) connection.exec('rollback');
        }
      }),
    async runScript(_db, script) {
      connection.exec(script);
    },
    async close() {
      await reader.destroy();
      await writer.destroy();
    },
  };
}
