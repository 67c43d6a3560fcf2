import type { evaluations as english } from '../en/evaluations';

export const evaluations: typeof english = {};
