import type { Catalogue } from '../catalogue';

export const offices = {
  'offices.trade': 'Trade',
} satisfies Catalogue<'offices'>;
