import type { ProblemWording } from '../problems/wording';

export const deletionProblems = {} as const satisfies Record<string, ProblemWording>;
