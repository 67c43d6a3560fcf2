import type { Catalogue } from '../catalogue';

export const offices = {} satisfies Catalogue<'offices'>;
