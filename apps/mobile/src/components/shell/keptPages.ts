import { Link, type Href } from 'expo-router';
import type { ReactElement } from 'react';

/** Pages that show what the server holds. A form's own page or a wizard starts afresh at each visit. */
const keptRoutes = new Set([
  'index',
  'apprentices/index',
  'apprentices/[id]/index',
  'apprentices/[id]/evaluations',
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

type Place = { name: string; params?: object; state?: { routes: readonly Place[] } };

export type Route = Place & { key: string };

export type Visit = { route: Route; content: ReactElement };

/** A mounted page, with the latest visit that showed it. A later page has a higher `id`. */
export type KeptPage = Visit & { id: number };

/** A layout's route names the page inside it in its state, or in its parameters until it has one. */
function innermost(place: Place): Place {
  const { id, screen, params } = (place.params ?? {}) as { id?: string; screen?: string; params?: object };
  const inner = place.state?.routes.at(-1) ?? (screen && { name: screen, params });
  if (!inner) return place;
  const page = innermost(inner);
  return { name: `${place.name}/${page.name}`, params: { id, ...page.params } };
}

/** The same for any order of the filters. */
function addressOfHref(href: string) {
  const [path, query = ''] = href.split('?');
  return `${path}?${query.split('&').sort().join('&')}`;
}

function addressOf(route: Route) {
  const { name, params } = innermost(route);
  const pathname = `/${name.replace(/\/?index$/, '')}`;
  return addressOfHref(Link.resolveHref({ pathname, params } as Href));
}

const pageAt = (pages: readonly KeptPage[], address: string) => pages.find(({ route }) => addressOf(route) === address);

export const pageOfHref = (pages: readonly KeptPage[], href: string) => pageAt(pages, addressOfHref(href));

/** The mounted page of the same visit, or else of the same address. */
export const pageOfVisit = (pages: readonly KeptPage[], route: Route) =>
  pages.find((page) => page.route.key === route.key) ?? pageAt(pages, addressOf(route));

/** Puts the visited page first. It takes over its mounted page, if there is one. */
export function afterVisit(pages: readonly KeptPage[], route: Route, content: ReactElement, limit: number) {
  const kept = pages.filter((page) => page.route.key === route.key || keptRoutes.has(innermost(page.route).name));
  const same = pageOfVisit(kept, route);
  const id = same?.id ?? Math.max(0, ...pages.map((page) => page.id)) + 1;
  return [{ id, route, content }, ...kept.filter((page) => page !== same).slice(0, limit)];
}
