export type PageTarget = { href: string } | 'back';

/** Shows the mounted page that an address or Back leads to, and says whether there was one. */
type ShowAhead = (target: PageTarget) => boolean;

const holders = new Set<ShowAhead>();

export function offerPagesAhead(show: ShowAhead) {
  holders.add(show);
  return () => void holders.delete(show);
}

/** The router's work takes longer than drawing a page that is still mounted, so such a page is drawn first. */
export function navigateTo(target: PageTarget, route: () => void) {
  if ([...holders].some((show) => show(target))) requestAnimationFrame(() => setTimeout(route));
  else route();
}
