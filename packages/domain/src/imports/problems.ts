import type { ProblemWording } from '../problems/wording';

export const importProblems = {} as const satisfies Record<string, ProblemWording>;
