import type { InsertObject } from 'kysely';
import type { Db } from './engine';
import type { Tables } from './tables';

// Both engines limit the parameters of one statement to about 32,000.
const BATCH_SIZE = 500;

/** Runs `work` on slices small enough for one statement, and never on an empty one. */
export async function inBatches<T, R>(items: readonly T[], work: (batch: T[]) => Promise<R[]>): Promise<R[]> {
  const results: R[][] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    results.push(await work(items.slice(start, start + BATCH_SIZE)));
  }
  return results.flat();
}

export async function insertAll<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly InsertObject<Tables, T>[],
): Promise<void> {
  await inBatches(rows, (batch) => db.insertInto(table).values(batch).execute());
}

export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
