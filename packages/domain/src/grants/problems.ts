import type { ProblemWording } from '../problems/wording';

export const grantProblems = {} as const satisfies Record<string, ProblemWording>;
