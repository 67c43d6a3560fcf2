import { expressionBuilder, sql, type Expression, ExpressionWrapper, ValueNode, type SqlBool } from 'kysely';
import type { Tables } from './tables';

/** The JSON text of a `T`. */
export type JsonOf<T> = string & { readonly of?: T };

export const parseJson = <T>(json: JsonOf<T>): T => JSON.parse(json) as T;

/** A reply that is JSON text already, and is sent as it stands. */
export class Encoded<T> {
  constructor(readonly json: JsonOf<T>) {}
}

/**
 * Has the database write a record as JSON, from a column's name or an expression for each field. For a wide record in
 * a busy list this spares the server making an object of each row only to turn it into text again.
 */
export function jsonObject<T>(
  fields: Record<keyof T, string | Expression<unknown>>,
): ExpressionWrapper<Tables, never, JsonOf<T>> {
  const pairs = Object.entries<string | Expression<unknown>>(fields).flatMap(([name, value]) => [
    new ExpressionWrapper(ValueNode.createImmediate(name)),
    typeof value === 'string' ? sql.ref(value) : value,
  ]);
  return expressionBuilder<Tables>().fn<JsonOf<T>>('json_object', pairs);
}

/** A field of a `jsonObject` from a column of JSON text. */
export const nestedJson = (column: string): Expression<unknown> => sql`json(${sql.ref(column)})`;

/** A field of a `jsonObject` that is `true` or `false`, where SQLite would write 1 or 0. */
export const jsonBoolean = (test: Expression<SqlBool>): Expression<unknown> =>
  sql`json(case when ${test} then 'true' else 'false' end)`;
