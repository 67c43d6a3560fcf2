import type { Catalogue } from '../catalogue';

export const notices = {} satisfies Catalogue<'notices'>;
