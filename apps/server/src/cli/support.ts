import { parseArgs } from 'node:util';
import { describeProblem, problemOfIssue } from '@laeretid/domain';
import type { z } from 'zod';
import { OperatorError } from '../core/operator-error';
import { openServices, type Services } from '../core/services';
import { readSettings } from '../core/settings';
import { migrate } from '../database/migrate';

/** Reads `--name value` options, each checked by the schema that the API uses for the same field. */
export function readOptions<S extends z.ZodObject>(args: string[], schema: S): z.output<S> {
  const options = Object.fromEntries(Object.keys(schema.shape).map((name) => [name, { type: 'string' as const }]));
  const parsed = schema.safeParse({ ...parseArgs({ args, options }).values }, { reportInput: true });
  if (parsed.success) return parsed.data;
  throw new OperatorError(
    parsed.error.issues
      .map((issue) => `--${issue.path.join()}: ${describeProblem(problemOfIssue(issue), 'en')}`)
      .join(' '),
  );
}

/** Opens and migrates the installation that the environment names, for the length of `work`. */
export async function withInstallation(work: (services: Services) => Promise<void>): Promise<void> {
  const services = await openServices(readSettings(process.env));
  try {
    await migrate(services.database);
    await work(services);
  } finally {
    await services.database.close();
  }
}
