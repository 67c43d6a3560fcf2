import type { ProblemWording } from '../problems/wording';

export const followUpProblems = {} as const satisfies Record<string, ProblemWording>;
