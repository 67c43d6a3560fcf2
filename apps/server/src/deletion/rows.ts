// The three things that an erasure does to a declared table: remove rows, blank columns and replace mentions.
import {
  dataInventory,
  dataKinds,
  declaredColumns,
  nextUpdatedAt,
  searchKey,
  type DataKind,
  type TableDeclaration,
} from '@laeretid/domain';
import { sql } from 'kysely';
import type { Change } from '../core';
import { inBatches } from '../database';
import { anyOf, type Condition } from './reach';
import type { ErasureChore } from './tables';

const declarationOf = (table: string): TableDeclaration => dataInventory[table] ?? { holds: {} };

const isVersioned = (table: string) =>
  declaredColumns(declarationOf(table)).some(({ column }) => column === 'updatedAt');

const assignments = (values: Record<string, string | null>) =>
  sql.join(Object.entries(values).map(([column, value]) => sql`${sql.ref(column)} = ${value}`));

export async function addChores({ db }: Change, kind: ErasureChore['kind'], ids: readonly string[]): Promise<void> {
  await inBatches(ids, (batch) =>
    db
      .insertInto('erasure_chores')
      .values(batch.map((id) => ({ kind, id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
}

export async function removeRows({ db }: Change, table: string, rows: Condition): Promise<number> {
  return Number((await sql`delete from ${sql.table(table)} where ${rows}`.execute(db)).numAffectedRows);
}

/** The bytes go once the transaction has committed. */
export async function removeFiles(change: Change, rows: Condition): Promise<number> {
  const files = await change.db.deleteFrom('files').where(rows).returning('id').execute();
  await addChores(
    change,
    'file',
    files.map(({ id }) => id),
  );
  return files.length;
}

/** Returns how many rows held something. `updatedAt` rises, so that a draft from before cannot bring the text back. */
export async function blankColumns(
  { db, now }: Change,
  table: string,
  kind: DataKind,
  rows: Condition,
): Promise<number> {
  const { holds, blanks } = declarationOf(table);
  const values = Object.fromEntries((holds[kind] ?? []).map((column) => [column, blanks?.[column] ?? null]));
  const filled = Object.entries(values).map(
    ([column, blank]): Condition => sql`${sql.ref(column)} is distinct from ${blank}`,
  );
  const target = sql`(${rows}) and ${anyOf(filled)}`;
  if (isVersioned(table)) {
    const latest = sql<{
      updatedAt: string | null;
    }>`select max("updatedAt") as "updatedAt" from ${sql.table(table)} where ${target}`;
    const updatedAt = (await latest.execute(db)).rows[0]?.updatedAt;
    if (!updatedAt) return 0;
    values.updatedAt = nextUpdatedAt({ updatedAt }, now);
  }
  const update = sql`update ${sql.table(table)} set ${assignments(values)} where ${target}`;
  return Number((await update.execute(db)).numAffectedRows);
}

export type Replacer = (text: string) => string;

// The history holds ids, dates and the names of fields beside its texts.
const isMachineValue = (key: string, value: string) =>
  key === 'field' || /^(\/api\/files\/)?[0-9a-f-]{36}$|^\d{4}-\d\d-\d\d$/.test(value);

function replaceIn(stored: string, format: 'json' | 'key' | undefined, replace: Replacer): string {
  if (format === 'json') {
    return JSON.stringify(JSON.parse(stored), (key, value: unknown) =>
      typeof value === 'string' && !isMachineValue(key, value) ? replace(value) : value,
    );
  }
  const replaced = replace(stored);
  return format === 'key' && replaced !== stored ? searchKey(replaced) : replaced;
}

export const mentionColumns = (table: string) =>
  declaredColumns(declarationOf(table)).filter(({ kind }) => dataKinds[kind].mentions);

/** Returns, for each row that changed, the kinds of text that did. */
export async function replaceMentions(
  { db, now }: Change,
  table: string,
  rows: Condition,
  replace: Replacer,
): Promise<DataKind[]> {
  const columns = mentionColumns(table);
  const { formats } = declarationOf(table);
  const selected = ['id', ...columns.map(({ column }) => column), ...(isVersioned(table) ? ['updatedAt'] : [])];
  const found = await sql<Record<string, string | null>>`
    select ${sql.join(selected.map((column) => sql.ref(column)))} from ${sql.table(table)} where ${rows}
  `.execute(db);

  const changedKinds: DataKind[] = [];
  for (const row of found.rows) {
    const changes = columns.flatMap(({ column, kind }) => {
      const text = row[column] && replaceIn(row[column], formats?.[column], replace);
      return text && text !== row[column] ? [{ column, kind, text }] : [];
    });
    if (changes.length === 0) continue;
    const values = Object.fromEntries(changes.map(({ column, text }) => [column, text]));
    if (row.updatedAt) values.updatedAt = nextUpdatedAt({ updatedAt: row.updatedAt }, now);
    await sql`update ${sql.table(table)} set ${assignments(values)} where id = ${row.id}`.execute(db);
    changedKinds.push(...new Set(changes.map(({ kind }) => kind)));
  }
  return changedKinds;
}
