import type { people as english } from '../en/people';

export const people: typeof english = {
  'people.apprentice': 'Lærling',
  'people.tab.contract': 'Kontrakt',
  'people.contractShown': 'Lærekontrakt som vises',
};
