import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { describeProblem, problemOfIssue } from '@laeretid/domain';
import type { z } from 'zod';
import type { Services } from '../core';
import { OperatorError } from '../core/operator-error';
import { openInstallation } from './installation';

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

/** The one FILE that `backup` and `restore` take. */
export function onlyFile([file, ...others]: string[]): string {
  if (!file || others.length > 0) throw new OperatorError('Name one archive file, such as laeretid.tar.gz.');
  return resolve(file);
}

/** Keeps the installation open for the length of `work`. */
export async function withInstallation(work: (services: Services) => Promise<void>): Promise<void> {
  const services = await openInstallation();
  try {
    await work(services);
  } finally {
    await services.database.close();
  }
}
