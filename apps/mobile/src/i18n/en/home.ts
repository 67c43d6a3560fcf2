import type { Catalogue } from '../catalogue';

export const home = {
  'home.greeting': 'Hello, {name}',
} satisfies Catalogue<'home'>;
