import { Navigator } from 'expo-router';
import { cloneElement, useEffect, useState, type ComponentType } from 'react';
import { onErasure } from '@/services/api';
import { afterVisit, type KeptPage, type Visit } from './keptPages';
import { PageLayer } from './PageLayer.web';

/** Room for a whole menu and a few records. */
const MAX_HIDDEN = CSS.supports('content-visibility', 'hidden') ? 16 : 0;

function KeptPages({ route, content }: Visit) {
  const [pages, setPages] = useState<KeptPage[]>([]);
  if (pages[0]?.content !== content) setPages(afterVisit(pages, route, content, MAX_HIDDEN));

  // Someone was erased, and a hidden page may still hold their data.
  useEffect(() => onErasure(() => setPages((all) => all.slice(0, 1))), []);

  const [drop] = useState(() => (id: number) => setPages((all) => all.filter((page) => page.id !== id)));

  // The order in the document stays fixed, since a moved element loses its layout and its scroll position.
  return [...pages]
    .sort((a, b) => a.id - b.id)
    .map((page) => <PageLayer key={page.id} page={page} shown={page === pages[0]} onDrop={drop} />);
}

// The router keys its content by the visit, which would mount the tab anew when a kept page is visited again.
const Tab = ({ route, content }: Visit) => cloneElement(content, { key: route.name });

function CurrentVisit({ Show }: { Show: ComponentType<Visit> }) {
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  const route = state.routes[state.index]!;
  return (
    <NavigationContent>
      <Show route={route} content={descriptors[route.key]!.render()} />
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
