import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { backUp } from '../backup/back-up';
import { ledgerBeside } from '../backup/ledger-copy';
import { OperatorError } from '../core/operator-error';
import { sqliteFile } from '../database';
import { hasAnyOffice } from '../offices/create';
import { blame } from './installation';
import { onlyFile, withInstallation } from './support';

export async function run(args: string[]): Promise<void> {
  const file = onlyFile(parseArgs({ args, allowPositionals: true }).positionals);
  await withInstallation(async (services) => {
    const { database, settings } = services;
    if (file === ledgerBeside(file) || file.startsWith(sqliteFile(settings.dataDir)))
      throw new OperatorError(`Læretid uses the name ${basename(file)} itself. Choose another.`);
    // A scheduled backup that lacks the server's settings must not pass for a good one.
    if (!(await hasAnyOffice(database.reader)))
      throw new OperatorError('There is no office to back up. Give DATA_DIR and DATABASE_URL as the server has them.');

    const { rows, files, lostFiles } = await backUp(services, file).catch(blame(`${file} could not be written`));
    for (const id of lostFiles) console.error(`The attachment ${id} is missing from DATA_DIR, and so from the backup.`);
    console.log(`Wrote ${file} (rows: ${rows}, files: ${files}).`);
    console.log(`Keep the ledger of erasures with it: ${ledgerBeside(file)}`);
  });
}
