import { parseArgs } from 'node:util';
import { issueSetupLink } from '../accounts/setup';
import { openInstallation } from './installation';
import { listen } from './listen';

export async function run(args: string[]): Promise<void> {
  parseArgs({ args });
  const services = await openInstallation();
  await listen(services);
  console.log(`Læretid is running at ${services.settings.publicUrl}`);
  const setupLink = await issueSetupLink(services);
  if (setupLink) console.log(`Set up your office at ${setupLink}`);
}
