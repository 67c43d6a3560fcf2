import type { Catalogue } from '../catalogue';

export const files = {} satisfies Catalogue<'files'>;
