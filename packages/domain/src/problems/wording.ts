import type { Phrase } from '../language';

/** How a problem reads, and its HTTP status where that is not 422. */
export type ProblemWording = Phrase & { status?: number };
