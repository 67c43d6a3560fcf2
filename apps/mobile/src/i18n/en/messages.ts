import type { Catalogue } from '../catalogue';

export const messages = {} satisfies Catalogue<'messages'>;
