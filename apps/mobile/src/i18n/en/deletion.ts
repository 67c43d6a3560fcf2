import type { Catalogue } from '../catalogue';

export const deletion = {} satisfies Catalogue<'deletion'>;
