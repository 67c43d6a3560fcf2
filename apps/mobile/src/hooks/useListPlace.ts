import type { FlashListRef } from '@shopify/flash-list';
import { useRoute } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PagedList } from '@/services/api';

/** The top row of the list in each visit of the history. */
const places = new Map<string, number>();

/** Props that load more near the end, bring a list back where Back left it, and rewind it for a new visit. */
export function useListPlace<Item>({ data, error, loadMore, rewind }: PagedList<Item>) {
  const { key } = useRoute();
  const ref = useRef<FlashListRef<Item>>(null);
  const visit = useRef({ key, isGoingToTop: false });
  const [initialScrollIndex] = useState(() => {
    const place = places.get(key) ?? 0;
    return place > 0 && place < (data?.length ?? 0) ? place : undefined;
  });

  const begin = useEffectEvent(() => {
    const isNew = !places.has(key);
    visit.current = { key, isGoingToTop: isNew && !!places.get(visit.current.key) };
    if (isNew) rewind();
  });
  useEffect(() => begin(), [key]);

  const onScroll = () => {
    visit.current.isGoingToTop = false;
    // The web reports the end of a scroll late, when the list may be gone.
    if (ref.current) places.set(visit.current.key, ref.current.getFirstVisibleIndex());
  };
  // Until it hears of the scroll to the top, a rewound list believes that it is at its end.
  const onEndReached = () => void (error || visit.current.isGoingToTop || loadMore());
  return { ref, initialScrollIndex, onScroll, onEndReached };
}
