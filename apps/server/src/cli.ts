#!/usr/bin/env node
// The `laeretid` command.
import { Refusal } from '@laeretid/domain';
import { OperatorError } from './core/operator-error';

type Command = (args: string[]) => Promise<void>;

const commands: Record<string, { usage: string; load: () => Promise<{ run: Command }> }> = {
  serve: { usage: 'serve', load: () => import('./cli/serve') },
  'create-office': {
    usage: 'create-office --name NAME --org-number NUMBER --admin-email ADDRESS',
    load: () => import('./cli/create-office'),
  },
  'reset-link': { usage: 'reset-link --email ADDRESS', load: () => import('./cli/reset-link') },
  demo: { usage: 'demo', load: () => import('./cli/demo') },
  backup: { usage: 'backup FILE', load: () => import('./cli/backup') },
  restore: { usage: 'restore FILE [--replace] [--ledger FILE]', load: () => import('./cli/restore') },
};

const usage = `Usage:\n${Object.values(commands)
  .map((command) => `  laeretid ${command.usage}`)
  .join('\n')}`;

// Whatever a command writes holds personal data, so only its owner may read it.
process.umask(0o077);

const [name = '', ...args] = process.argv.slice(2);
const command = Object.hasOwn(commands, name) ? commands[name] : undefined;

if (['--help', '-h', 'help'].includes(name)) {
  console.log(usage);
} else if (!command) {
  console.error(name ? `There is no command "${name}".\n${usage}` : usage);
  process.exitCode = 2;
} else {
  try {
    await (await command.load()).run(args);
  } catch (error) {
    const isBadOption =
      error instanceof TypeError && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
    console.error(error instanceof OperatorError || error instanceof Refusal || isBadOption ? error.message : error);
    process.exit(1);
  }
}
