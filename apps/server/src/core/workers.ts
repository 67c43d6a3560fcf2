import { Refusal, type FieldProblems, type Problem } from '@laeretid/domain';
import { Piscina } from 'piscina';
import type { Route } from './route';
import type { Services } from './services';

export interface WorkerTask {
  route: string;
  caller: Parameters<Route['run']>[1];
  input: unknown;
  now: number;
}

/** An error loses its class and its code between threads, so it travels as data. */
export type WorkerOutcome =
  { reply: unknown } | { problem: Problem; fieldProblems?: FieldProblems } | { fault: NodeJS.ErrnoException };

export const routeKey = ({ endpoint }: Route): string => `${endpoint.method} ${endpoint.path}`;

export interface Workers {
  run(route: Route, caller: WorkerTask['caller'], input: unknown): Promise<unknown>;
  close(): Promise<void>;
}

/** Threads start on demand and end when idle, which gives their memory back. */
export function startWorkers(services: Services, workerFile: URL): Workers {
  const pool = new Piscina<WorkerTask, WorkerOutcome>({
    filename: workerFile.href,
    workerData: services.settings,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
    atomics: 'disabled',
  });
  return {
    async run(route, caller, input) {
      const outcome = await pool.run({ route: routeKey(route), caller, input, now: services.clock().getTime() });
      if ('reply' in outcome) return outcome.reply;
      if ('fault' in outcome) throw Object.assign(new Error(), outcome.fault);
      throw new Refusal(outcome.problem.code, outcome.problem.params, outcome.fieldProblems);
    },
    close: () => pool.close(),
  };
}
