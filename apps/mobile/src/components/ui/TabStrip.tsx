import { Link, useIsFocused, usePathname, type Href } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { measures, palette, space } from '@/theme';
import { arrowKeys, tabStop } from './keyboard';
import { Glyph } from './Glyph';
import { Touch } from './Touch';
import { Txt } from './Txt';

type Props = { label: string; tabs: readonly { label: string; href: Href }[] };

const MoreTabs = ({ side }: { side: 'back' | 'forward' }) => (
  <View style={[styles.more, styles[side]]}>
    <Glyph name={side} size={20} />
  </View>
);

/** The URL is another page's while this one is hidden, and the choice then stays as it was. */
function useChosenIndex(tabs: Props['tabs']) {
  const pathname = usePathname();
  const inUrl = tabs.findIndex(({ href }) => Link.resolveHref(href).split('?')[0] === pathname);
  const [chosen, setChosen] = useState(inUrl);
  if (useIsFocused() && inUrl >= 0 && inUrl !== chosen) setChosen(inUrl);
  return chosen;
}

/** Tabs that are sub-routes, so that each has its own URL. */
export function TabStrip({ label, tabs }: Props) {
  const chosenIndex = useChosenIndex(tabs);
  const scroll = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chosen = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [rowWidth, setRowWidth] = useState(0);
  const [scrolled, setScrolled] = useState(0);

  // Brings the chosen tab to the middle.
  useEffect(() => {
    if (!row.current || !width) return;
    chosen.current?.measureLayout(row.current, (left, _top, tabWidth) =>
      scroll.current?.scrollTo({ x: left + (tabWidth - width) / 2, animated: false }),
    );
  }, [chosenIndex, width]);

  return (
    <View>
      <ScrollView
        ref={scroll}
        horizontal
        showsHorizontalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={(contentWidth) => setRowWidth(contentWidth)}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.x)}
        scrollEventThrottle={100}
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
      {scrolled > space.lg && <MoreTabs side="back" />}
      {rowWidth - width - scrolled > space.lg && <MoreTabs side="forward" />}
    </View>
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
  more: {
    position: 'absolute',
    top: 0,
    bottom: 4,
    justifyContent: 'center',
    backgroundColor: palette.page,
    pointerEvents: 'none',
  },
  back: { left: 0 },
  forward: { right: 0 },
  selected: { borderColor: palette.accent },
  active: { backgroundColor: palette.caution },
});
