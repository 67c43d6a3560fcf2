import type { Catalogue } from '../catalogue';

export const people = {} satisfies Catalogue<'people'>;
