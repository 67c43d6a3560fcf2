import type { Catalogue } from '../catalogue';

export const people = {
  'people.apprentice': 'Apprentice',
  'people.tab.contract': 'Contract',
  'people.contractShown': 'Contract shown',
} satisfies Catalogue<'people'>;
