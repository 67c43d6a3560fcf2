import { fields, refuseField, type Page, type PageQuery } from '@laeretid/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { Encoded, type JsonOf } from './json';

export interface Ordering<Row> {
  /** Text columns that are never null and together unique, each with the name under which the query selects it. */
  by: Record<string, keyof Row>;
  direction?: 'asc' | 'desc';
}

function readCursor(cursor: string, length: number): string[] {
  try {
    return z
      .array(fields.text(2_000))
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return refuseField('cursor', 'invalid_cursor');
  }
}

/** Asks for one page and a row more, found by the last row's sort values, so that a late page costs what the first does. */
export function selectPage<DB, TB extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, TB, Row>,
  { by, direction = 'asc' }: Ordering<Row>,
  { limit, cursor }: PageQuery,
): SelectQueryBuilder<DB, TB, Row> {
  const columns = Object.keys(by).map((column) => sql.ref(column));
  // With the limit as a parameter, both engines plan the statement anew each time.
  const page = columns.reduce((ordered, column) => ordered.orderBy(column, direction), query).limit(sql.lit(limit + 1));
  if (!cursor) return page;
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return page.where(sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(readCursor(cursor, columns.length))})`);
}

/** From the rows that `selectPage` gave. */
export function toPage<Row, Item>(
  rows: Row[],
  { by }: Ordering<Row>,
  { limit }: PageQuery,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => present(row)),
    nextCursor: last
      ? Buffer.from(JSON.stringify(Object.values(by).map((name) => last[name]))).toString('base64url')
      : null,
  };
}

export async function fetchPage<DB, TB extends keyof DB, Row, Item>(
  query: SelectQueryBuilder<DB, TB, Row>,
  ordering: Ordering<Row>,
  page: PageQuery,
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  return toPage((await selectPage(query, ordering, page).execute()) as Row[], ordering, page, present);
}

export const encodePage = <Item>({ items, nextCursor }: Page<JsonOf<Item>>): Encoded<Page<Item>> =>
  new Encoded(`{"items":[${items.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`);
