import { Link, usePathname, type Href } from 'expo-router';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { measures, palette, space } from '@/theme';
import { Touch } from './Touch';
import { Txt } from './Txt';

type Props = { label: string; tabs: readonly { label: string; href: Href }[] };

/** Tabs that are sub-routes, so that each has its own URL. */
export function TabStrip({ label, tabs }: Props) {
  const pathname = usePathname();
  const scroll = useRef<ScrollView>(null);

  return (
    <ScrollView ref={scroll} horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {tabs.map((tab) => {
          const selected = Link.resolveHref(tab.href).split('?')[0] === pathname;
          return (
            <Touch
              key={tab.label}
              role="tab"
              aria-selected={selected}
              href={tab.href}
              via="replace"
              onLayout={({ nativeEvent }) =>
                selected && scroll.current?.scrollTo({ x: nativeEvent.layout.x - 120, animated: false })
              }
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
