import { Navigator } from 'expo-router';
import { cloneElement, useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import { offerPagesAhead, type PageTarget } from '@/components/ui';
import { onErasure } from '@/services/api';
import { afterVisit, pageOfHref, pageOfVisit, type KeptPage, type Route, type Visit } from './keptPages';
import { PageLayer } from './PageLayer.web';

/** Room for a whole menu and a few records. */
const MAX_HIDDEN = CSS.supports('content-visibility', 'hidden') ? 16 : 0;

type ShowProps = Visit & { previous?: Route };

function KeptPages({ route, content, previous }: ShowProps) {
  const [pages, setPages] = useState<KeptPage[]>([]);
  const [ahead, setAhead] = useState<{ id: number; visit: string }>();
  if (pages[0]?.content !== content) {
    setPages(afterVisit(pages, route, content, MAX_HIDDEN));
    setAhead(undefined);
  }

  const showAhead = useEffectEvent((target: PageTarget) => {
    const page = target === 'back' ? previous && pageOfVisit(pages, previous) : pageOfHref(pages, target.href);
    // Between the tabs of one layout the router stays on the page in sight.
    if (!page || page.route.name === route.name) return false;
    setAhead({ id: page.id, visit: target === 'back' && previous ? previous.key : 'new' });
    return true;
  });
  useEffect(() => offerPagesAhead((target) => showAhead(target)), []);

  // Someone was erased, and a hidden page may still hold their data.
  useEffect(() => onErasure(() => setPages((all) => all.slice(0, 1))), []);

  const [drop] = useState(() => (id: number) => setPages((all) => all.filter((page) => page.id !== id)));

  const shown = ahead ?? { id: pages[0]?.id, visit: route.key };

  // The order in the document stays fixed, since a moved element loses its layout and its scroll position.
  return [...pages]
    .sort((a, b) => a.id - b.id)
    .map((page) => (
      <PageLayer
        key={page.id}
        page={page}
        shownFor={page.id === shown.id ? shown.visit : undefined}
        isCurrent={page === pages[0]}
        onDrop={drop}
      />
    ));
}

// The router keys its content by the visit, which would mount the tab anew when a kept page is visited again.
const Tab = ({ route, content }: Visit) => cloneElement(content, { key: route.name });

function CurrentVisit({ Show }: { Show: ComponentType<ShowProps> }) {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const route = state.routes[state.index]!;
  // Back first goes through the tabs that a layout has stacked.
  const previous = route.state?.index ? undefined : state.routes[state.index - 1];
  return (
    <NavigationContent>
      <Show route={route} content={descriptors[route.key]!.render()} previous={previous} />
    </NavigationContent>
  );
}

/** Pages that were left stay mounted and hidden, so that they show again at once. Each covers the whole parent. */
export function Pages() {
  return (
    <Navigator>
      <CurrentVisit Show={KeptPages} />
    </Navigator>
  );
}

export function CurrentTab() {
  return (
    <Navigator>
      <CurrentVisit Show={Tab} />
    </Navigator>
  );
}
