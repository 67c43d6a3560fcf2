import { Kysely, sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Database, Db } from './engine';
import { Dialect } from './postgres-dialect';

const NAMED_STATEMENTS = 500;
const MOST_PARAMETERS_WORTH_NAMING = 40;

// A named statement is parsed once for each connection.
function withStatementCache(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameOf = (sql: string, { length }: unknown[]) => {
    if (!names.has(sql) && length > 0 && length <= MOST_PARAMETERS_WORTH_NAMING && names.size < NAMED_STATEMENTS)
      names.set(sql, `s${names.size}`);
    return names.get(sql);
  };

  const wrappers = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  const wrap = (client: pg.PoolClient) => {
    const query = (text: string, values: unknown[]) => client.query({ text, name: nameOf(text, values), values });
    const wrapper = { query, release: (broken?: boolean) => client.release(broken) } as unknown as PostgresPoolClient;
    wrappers.set(client, wrapper);
    return wrapper;
  };

  return {
    connect: () => pool.connect().then((client) => wrappers.get(client) ?? wrap(client)),
    end: () => pool.end(),
  };
}

function connect(url: string, max: number): Db {
  const types = new pg.TypeOverrides();
  // Counts and sums of øre stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  types.setTypeParser(pg.types.builtins.JSON, String);
  // An office's data fits in memory. With the default cost of a disk seek, a page of 50 is joined by reading whole tables.
  const options = '-c random_page_cost=1.1 -c jit=off';
  const pool = new pg.Pool({ connectionString: url, options, max, types, connectionTimeoutMillis: 60_000 });
  // A lost connection fails the query that uses it and is replaced. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new Dialect({ pool: withStatementCache(pool) }) });
}

export function openPostgres(url: string): Database {
  // Two pools, so that writers waiting for an office's lock never hold the connections that reads need.
  const reader = connect(url, 8);
  const writer = connect(url, 4);
  return {
    engine: 'postgres',
    durable: true,
    reader,
    transaction: (lock, work) =>
      writer.transaction().execute(async (db) => {
        await sql`select pg_advisory_xact_lock(hashtextextended(${lock}, 0))`.execute(db);
        return work(db);
      }),
    async runScript(db, script) {
      await sql.raw(script.replace(/\bplaintext\b/g, 'text collate "C"')).execute(db);
    },
    async withholdStatistics(columns) {
      for (const [table, names] of Object.entries(columns)) {
        const changes = names.map((name) => sql`alter column ${sql.ref(name)} set statistics 0`);
        await sql`alter table ${sql.table(table)} ${sql.join(changes)}`.execute(writer);
      }
    },
    // `vacuum full` would shut out every reader, so the dead rows are freed and their space is left for reuse.
    async scrub(tables) {
      await sql`vacuum (index_cleanup on, truncate off) ${sql.join(tables.map((table) => sql.table(table)))}`.execute(
        writer,
      );
    },
    async close() {
      await Promise.all([reader.destroy(), writer.destroy()]);
    },
  };
}
