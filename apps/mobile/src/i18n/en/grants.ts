import type { Catalogue } from '../catalogue';

export const grants = {} satisfies Catalogue<'grants'>;
