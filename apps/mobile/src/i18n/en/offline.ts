import type { Catalogue } from '../catalogue';

export const offline = {} satisfies Catalogue<'offline'>;
