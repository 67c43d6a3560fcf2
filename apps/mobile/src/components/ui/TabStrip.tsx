import { Link, usePathname, type Href } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { measures, palette, space } from '@/theme';
import { arrowKeys, tabStop } from './arrowKeys';
import { Touch } from './Touch';
import { Txt } from './Txt';

type Props = { label: string; tabs: readonly { label: string; href: Href }[] };

/** Tabs that are sub-routes, so that each has its own URL. */
export function TabStrip({ label, tabs }: Props) {
  const pathname = usePathname();
  const chosenIndex = tabs.findIndex(({ href }) => Link.resolveHref(href).split('?')[0] === pathname);
  const scroll = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chosen = useRef<View>(null);
  const [width, setWidth] = useState(0);

  // In the middle the chosen tab is whole, and its neighbours show that there are more.
  useEffect(() => {
    if (!row.current || !width) return;
    chosen.current?.measureLayout(row.current, (left, _top, tabWidth) =>
      scroll.current?.scrollTo({ x: left + (tabWidth - width) / 2, animated: false }),
    );
  }, [chosenIndex, width]);

  return (
    <ScrollView
      ref={scroll}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.strip}
    >
      <View ref={row} collapsable={false} {...arrowKeys} role="tablist" aria-label={label} style={styles.tabs}>
        {tabs.map((tab, index) => {
          const selected = index === chosenIndex;
          return (
            <Touch
              key={tab.label}
              ref={selected ? chosen : undefined}
              {...tabStop(index, chosenIndex)}
              role="tab"
              aria-selected={selected}
              href={tab.href}
              via="replace"
              style={[styles.tab, selected && styles.selected]}
              activeStyle={styles.active}
            >
              <Txt variant="strong" color={selected ? palette.accent : palette.supporting}>
                {tab.label}
              </Txt>
            </Touch>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: palette.cautionBorder },
  tabs: { flexDirection: 'row' },
  tab: {
    minHeight: measures.control,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderBottomWidth: 3,
    borderColor: 'transparent',
    outlineOffset: -3,
  },
  selected: { borderColor: palette.accent },
  active: { backgroundColor: palette.caution },
});
