import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { OperatorError } from '../core/operator-error';
import { migrations } from '../database/tables';
import { parseLedger, type LedgerEntry } from '../deletion/ledger';
import { readArchive } from './archive';
import { FORMAT, LEDGER, MANIFEST, manifestSchema, textOf, type Manifest } from './contents';
import { completionTimes, ledgerBeside } from './ledger-copy';

export interface CheckedBackup {
  file: string;
  manifest: Manifest;
  erasures: LedgerEntry[];
  /** No erasure before this moment is missing from `erasures`. */
  erasuresKnownUntil: string;
}

async function readThrough(file: string): Promise<{ manifest: Manifest; ledger: string }> {
  let manifest: Manifest | undefined;
  let ledger = '';
  for await (const entry of readArchive(file)) {
    if (entry.path === MANIFEST) manifest = manifestSchema.safeParse(JSON.parse(textOf(entry))).data;
    if (!manifest) break;
    if (entry.path === LEDGER) ledger = textOf(entry);
  }
  if (!manifest) throw new Error('it has no manifest');
  return { manifest, ledger };
}

async function readNamedLedger(file: string): Promise<string> {
  const text = await readFile(file, 'utf8').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`The ledger ${file} cannot be read (${code}).`);
  });
  // The wrong file would otherwise pass for a ledger with nobody in it.
  if (text.trim() && parseLedger(text).length + completionTimes(text).length === 0)
    throw new OperatorError(`${file} is not a ledger of erasures.`);
  return text;
}

/** Reads the whole archive, the ledger beside it and the one named, and changes nothing. */
export async function checkBackup(file: string, namedLedger?: string): Promise<CheckedBackup> {
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
  const { manifest, ledger } = await readThrough(file).catch(({ message }: Error) => {
    throw new OperatorError(`${file} is not a whole Læretid backup (${message}). Nothing was changed.`);
  });
  if (manifest.format > FORMAT || manifest.migrations.some((name) => !(name in migrations)))
    throw new OperatorError(`${file} was written by a newer release of Læretid. Install that release.`);

  const others = [...[ledgerBeside(file)].filter(existsSync), ...(namedLedger ? [namedLedger] : [])];
  const ledgers = [ledger, ...(await Promise.all(others.map(readNamedLedger)))].join('\n');
  return {
    file,
    manifest,
    erasures: parseLedger(ledgers),
    erasuresKnownUntil: completionTimes(ledgers).reduce((a, b) => (a > b ? a : b), manifest.createdAt),
  };
}
