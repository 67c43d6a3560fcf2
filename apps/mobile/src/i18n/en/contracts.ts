import type { Catalogue } from '../catalogue';

export const contracts = {} satisfies Catalogue<'contracts'>;
