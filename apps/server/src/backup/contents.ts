// What an archive holds, in this order: a manifest, each table's rows in parts, the files, and the ledger of erasures.
import { z } from 'zod';
import type { Migrations } from '../database/engine';
import type { Entry } from './archive';

export const MANIFEST = 'manifest.json';
export const LEDGER = 'erasures.ledger';

export const manifestSchema = z.object({
  format: z.number(),
  createdAt: z.iso.datetime(),
  /** The rows have the shape that these migrations give, whichever release restores them. */
  migrations: z.array(z.string()),
});
export type Manifest = z.output<typeof manifestSchema>;
export const FORMAT = 1;

export const jsonEntry = (path: string, value: unknown): Entry => ({ path, bytes: Buffer.from(JSON.stringify(value)) });
export const textOf = ({ bytes }: Entry): string => new TextDecoder().decode(bytes);

export const rowsPath = (table: string, part: number): string => `tables/${table}/${part}.json`;
export const tableOfPath = (path: string): string | undefined => /^tables\/(\w+)\/\d+\.json$/.exec(path)?.[1];

export const filePath = (id: string): string => `files/${id}`;
export const fileOfPath = (path: string): string | undefined => /^files\/([0-9a-f-]{36})$/.exec(path)?.[1];

/** In the order in which they are made, which puts each table after those that it refers to. */
export const tablesOf = (scripts: Migrations): string[] =>
  Object.entries(scripts)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([, script]) => [...script.matchAll(/create table "?(\w+)/g)].map(([, table = '']) => table));
