import type { Catalogue } from '../catalogue';

export const evaluations = {} satisfies Catalogue<'evaluations'>;
