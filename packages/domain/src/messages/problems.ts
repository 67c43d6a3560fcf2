import type { ProblemWording } from '../problems/wording';

export const messageProblems = {} as const satisfies Record<string, ProblemWording>;
