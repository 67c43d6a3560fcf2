import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** Everything that differs between SQLite and PostgreSQL lies behind this. */
export interface Database {
  engine: 'sqlite' | 'postgres';
  /** False for a database in memory, which leaves nothing on disk. */
  durable: boolean;
  /** For reads outside a transaction. It never waits for a writer. */
  reader: Db;
  /**
   * Commits if `work` resolves and rolls back if it throws. Transactions with the same `lock` run one at a time,
   * across threads and processes, so a rule that was checked inside one still holds at its commit.
   */
  transaction<T>(lock: string, work: (db: Db) => Promise<T>): Promise<T>;
  /** Runs one migration's SQL inside a transaction. */
  runScript(db: Db, script: string): Promise<void>;
  /** Keeps samples of these columns, by table, out of the query planner's statistics. */
  withholdStatistics(columns: Record<string, string[]>): Promise<void>;
  /** Clears what deleted and overwritten rows of these tables left in the engine's files. Reads go on meanwhile. */
  scrub(tables: string[]): Promise<void>;
  close(): Promise<void>;
}

/**
 * SQL that both engines take. Ids, dates, timestamps and JSON are all `plaintext`, which compares byte by byte
 * on both; booleans are 0 or 1, and money is whole øre in a `bigint`. Migrations run in the order of their names.
 */
export type Migrations = Record<`${number}-${string}`, string>;

/** A boolean column. */
export type Bit = 0 | 1;

/** A column of JSON text. */
export type Json = string;
