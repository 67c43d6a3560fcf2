// The ledger of erasures: ids alone, in a file apart from the database, so that a restored backup can be erased again.
import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ErasureChore } from './tables';

export interface LedgerEntry {
  /** An erased person, or a purged contract. */
  kind: 'person' | 'contract';
  id: string;
}

/** The chores that are lines for the ledger. */
export const ledgerEntriesAmong = (chores: readonly ErasureChore[]): LedgerEntry[] =>
  chores.filter((chore): chore is LedgerEntry => chore.kind !== 'file');

export const ledgerFile = (dataDir: string): string => join(dataDir, 'erasures.ledger');

export const ledgerLine = ({ kind, id }: LedgerEntry) => `${kind} ${id}\n`;

/** A line that a power cut left unfinished is skipped. Its chore is still in the database, and writes it again. */
export const parseLedger = (text: string): LedgerEntry[] =>
  [...text.matchAll(/(person|contract) ([0-9a-f-]{36})\b/g)].map(([, kind, id]) => ({ kind, id }) as LedgerEntry);

/** Empty where nobody has been erased yet. */
export async function readLedger(file: string): Promise<LedgerEntry[]> {
  const text = await readFile(file, 'utf8').catch((error: NodeJS.ErrnoException) =>
    error.code === 'ENOENT' ? '' : Promise.reject(error),
  );
  return parseLedger(text);
}

/** Adds the entries that the file lacks, making it if need be, and resolves once they are on disk. */
export async function mergeIntoLedger(file: string, entries: readonly LedgerEntry[]): Promise<void> {
  const known = new Set((await readLedger(file)).map(ledgerLine));
  const lines = [...new Set(entries.map(ledgerLine))].filter((line) => !known.has(line));
  const ledger = await open(file, 'a', 0o600);
  try {
    await ledger.appendFile(lines.join(''));
    await ledger.sync();
  } finally {
    await ledger.close();
  }
}
