import type { ReactElement } from 'react';

/** Pages that show what the server holds. A form's own page or a wizard starts afresh at each visit. */
const keptRoutes = new Set([
  'index',
  'apprentices/index',
  'companies/index',
  'companies/[id]/index',
  'contracts/index',
  'contracts/attention',
  'contracts/[id]/index',
  'deletion-requests/index',
  'evaluations/index',
  'evaluations/[id]',
  'follow-up/index',
  'follow-up/notes',
  'grants/index',
  'grants/claims/index',
  'grants/rates',
  'grants/shares',
  'grants/statements',
  'grants/to-settle',
  'messages/index',
  'more',
  'notices',
  'people/index',
  'profile',
  'settings',
]);

type Route = { key: string; name: string; params?: object };

export type KeptPage = {
  /** Rises with each page that is mounted. */
  id: number;
  /** The latest visit that showed it. */
  route: Route;
  content: ReactElement;
};

function addressOf({ name, params = {} }: Route) {
  const given = Object.entries(params).filter(([, value]) => value !== undefined);
  return JSON.stringify([name, given.sort()]);
}

/** Puts the visited page first. It takes over the mounted page of the same visit, or else of the same address. */
export function afterVisit(pages: readonly KeptPage[], route: Route, content: ReactElement, limit: number) {
  const kept = pages.filter((page) => page.route.key === route.key || keptRoutes.has(page.route.name));
  const same =
    kept.find((page) => page.route.key === route.key) ??
    kept.find((page) => addressOf(page.route) === addressOf(route));
  const id = same?.id ?? Math.max(0, ...pages.map((page) => page.id)) + 1;
  return [{ id, route, content }, ...kept.filter((page) => page !== same).slice(0, limit)];
}
