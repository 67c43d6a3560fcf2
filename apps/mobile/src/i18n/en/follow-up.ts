import type { Catalogue } from '../catalogue';

export const followUp = {} satisfies Catalogue<'followUp'>;
