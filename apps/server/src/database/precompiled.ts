import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './engine';

export type Values = Record<string, string | undefined>;

const STAND_IN = '\0';

/**
 * For the few queries that run so often that building their SQL shows. `build` is called once for each set of values
 * that are given, with stand-ins for them. So it may ask whether a value is there, but never what it is.
 */
export function precompiled<Given extends Values, Row>(build: (db: Db, values: Given) => Compilable<Row>) {
  const byDb = new WeakMap<Db, Map<string, CompiledQuery<Row>>>();

  return async (db: Db, values: Given): Promise<Row[]> => {
    const names = Object.keys(values).filter((name) => values[name]);
    const variants = byDb.get(db) ?? new Map<string, CompiledQuery<Row>>();
    let query = variants.get(names.join());
    if (!query) {
      query = build(db, Object.fromEntries(names.map((name) => [name, STAND_IN + name])) as Given).compile();
      byDb.set(db, variants.set(names.join(), query));
    }
    const parameters = query.parameters.map((parameter) =>
      typeof parameter === 'string' && parameter.startsWith(STAND_IN) ? values[parameter.slice(1)] : parameter,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
