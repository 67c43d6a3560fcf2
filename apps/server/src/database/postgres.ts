import { Kysely, PostgresDialect, sql, type PostgresPool, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Database, Db } from './engine';

const NAMED_STATEMENTS = 500;
const MOST_PARAMETERS_WORTH_NAMING = 40;

// A named statement is parsed once for each connection.
function withNamedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const nameOf = (text: string, values: unknown[]) => {
    const worthNaming = values.length > 0 && values.length <= MOST_PARAMETERS_WORTH_NAMING;
    if (worthNaming && !names.has(text) && names.size < NAMED_STATEMENTS) names.set(text, `s${names.size}`);
    return names.get(text);
  };
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) => client.query({ name: nameOf(text, values), text, values });
      return { query, release: (broken?: boolean) => client.release(broken) } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}

function connect(url: string, max: number): Db {
  const types = new pg.TypeOverrides();
  // Counts and sums of øre stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString: url, max, types, connectionTimeoutMillis: 60_000 });
  // A lost connection fails the query that uses it and is replaced. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool: withNamedStatements(pool) }) });
}

const PLAINTEXT = `do $$ begin create domain plaintext as text collate "C"; exception when duplicate_object then null; end $$;`;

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
      await sql.raw(PLAINTEXT + script).execute(db);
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
