// The entry point of a worker thread: runs the routes that are marked `offThread`.
import { refuse, Refusal } from '@laeretid/domain';
import { workerData } from 'piscina';
import { openServices } from './core/services';
import type { Settings } from './core/settings';
import { routeKey, type WorkerOutcome, type WorkerTask } from './core/workers';
import { routes } from './routes';

const services = await openServices(workerData as Settings);

export default async function runTask({ route: key, caller, input, now }: WorkerTask): Promise<WorkerOutcome> {
  const route = routes.find((candidate) => routeKey(candidate) === key) ?? refuse('not_found');
  try {
    return { reply: await route.run({ ...services, clock: () => new Date(now) }, caller, input) };
  } catch (error) {
    if (error instanceof Refusal) return { problem: error.problem, fieldProblems: error.fieldProblems };
    const { name, message, stack, code } = error as NodeJS.ErrnoException;
    return { fault: { name, message, stack, code } };
  }
}
