import { parseArgs } from 'node:util';
import { checkBackup } from '../backup/check';
import { restore } from '../backup/restore';
import { ledgerFile, readLedger } from '../deletion/ledger';
import { blame } from './installation';
import { onlyFile, withInstallation } from './support';

const options = { replace: { type: 'boolean', default: false }, ledger: { type: 'string' } } as const;

const moment = (timestamp: string) => `${timestamp.slice(0, 10)} ${timestamp.slice(11, 16)} UTC`;

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  const backup = await checkBackup(onlyFile(positionals), values.ledger);
  await withInstallation(async (services) => {
    const ownLedger = await readLedger(ledgerFile(services.settings.dataDir));
    const { persons, contracts } = await restore(services, backup, values).catch(blame('The restore failed'));
    console.log(`Restored the backup of ${moment(backup.manifest.createdAt)}. Everyone must sign in again.`);
    console.log(`People erased again: ${persons}. Contracts purged again: ${contracts}.`);
    if (ownLedger.length > 0) console.log("This installation's own ledger was applied too, later erasures included.");
    console.log(
      `Erasures are known up to ${moment(backup.erasuresKnownUntil)}. Repeat any later one that no ledger held.`,
    );
  });
}
