import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './engine';

/**
 * For the few queries that run so often that building their SQL shows. `build` is called once for each `variant`,
 * with stand-ins for the values, so it may only hand them on as parameters and never look at them.
 */
export function precompiled<Name extends string, Row, Variant extends string = string>(
  build: (db: Db, values: Record<Name, string>, variant: Variant) => Compilable<Row>,
) {
  const byDb = new WeakMap<Db, Map<Variant, CompiledQuery<Row>>>();
  const STAND_IN = '\0';

  return async (db: Db, values: Record<Name, string>, variant: Variant): Promise<Row[]> => {
    const variants = byDb.get(db) ?? new Map<Variant, CompiledQuery<Row>>();
    let query = variants.get(variant);
    if (!query) {
      const standIns = Object.fromEntries(Object.keys(values).map((name) => [name, STAND_IN + name]));
      query = build(db, standIns as Record<Name, string>, variant).compile();
      byDb.set(db, variants.set(variant, query));
    }
    const parameters = query.parameters.map((parameter) =>
      typeof parameter === 'string' && parameter.startsWith(STAND_IN) ? values[parameter.slice(1) as Name] : parameter,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
