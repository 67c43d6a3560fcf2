// One ledger of erasures serves all the backups in a folder, so the oldest archive is restored with the newest ledger.
import { appendFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { ledgerFile, mergeIntoLedger, type LedgerEntry } from '../deletion/ledger';

export const ledgerBeside = (archive: string): string => ledgerFile(dirname(archive));

/** The date is a line of the file, since copying a file changes its own. */
export async function writeLedgerCopy(file: string, entries: LedgerEntry[], completeAt: string): Promise<void> {
  await mergeIntoLedger(file, entries);
  await appendFile(file, `complete ${completeAt}\n`, { flush: true });
}

export const completionTimes = (ledger: string): string[] =>
  [...ledger.matchAll(/^complete (\d{4}-\d\d-\d\dT[\d:.]{12}Z)\r?$/gm)].map(([, time = '']) => time);
