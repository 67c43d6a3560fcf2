import type { FlashListRef } from '@shopify/flash-list';
import { useRoute } from 'expo-router';
import { useRef, useState } from 'react';

/** The top row of the list in each visit of the history. */
const places = new Map<string, number>();

/** Props that bring a list back where it was left, since on the web Back mounts the page anew. */
export function useListPlace<Item>(rowCount: number) {
  const { key } = useRoute();
  const ref = useRef<FlashListRef<Item>>(null);
  const [initialScrollIndex] = useState(() => {
    const place = places.get(key) ?? 0;
    return place > 0 && place < rowCount ? place : undefined;
  });
  // The web reports the end of a scroll late, when the list may be gone.
  const onScroll = () => void (ref.current && places.set(key, ref.current.getFirstVisibleIndex()));
  return { ref, initialScrollIndex, onScroll };
}
