import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, Txt } from '@/components/ui';
import { useViewport } from '@/hooks/useViewport';
import { useWords } from '@/i18n';
import { corners, palette, space, textSize } from '@/theme';
import { DestinationLink, type DestinationProps } from './DestinationLink';
import { useDestinations } from './destinations';

/** Five labels share the width of a phone, so they follow large text only a little way. */
const GREATEST_SCALE = 1.15;

function Tab({ destination, here }: DestinationProps) {
  const { t } = useWords();
  const { isNarrow, isRoomy } = useViewport();
  const { icon, label, tabLabel, Badge } = destination;
  const ink = here ? palette.accent : palette.supporting;
  return (
    <DestinationLink destination={destination} here={here} accessibilityState={{ selected: here }} style={styles.tab}>
      <View style={[styles.icon, isNarrow && styles.slim, here && styles.here]}>
        <Glyph name={icon} size={24} color={ink} />
        {Badge && (
          <View style={styles.badge}>
            <Badge />
          </View>
        )}
      </View>
      <Txt
        variant="caption"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={isRoomy ? undefined : GREATEST_SCALE}
        style={!isRoomy && (isNarrow ? styles.small : styles.label)}
      >
        {t(tabLabel ?? label)}
      </Txt>
    </DestinationLink>
  );
}

export function TabBar() {
  const { t } = useWords();
  const { bottom } = useSafeAreaInsets();
  const { tabs, currentTab } = useDestinations();

  return (
    <View role="navigation" aria-label={t('shell.navigation')} style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map((tab) => (
        <Tab key={tab.href} destination={tab} here={tab.href === currentTab?.href} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: palette.card, borderTopWidth: 1, borderColor: palette.cardBorder },
  // Tabs share the spare width, so a long word gets more room than a short one.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    paddingHorizontal: 2,
    outlineOffset: -3,
  },
  icon: { paddingHorizontal: space.md, paddingVertical: 3, borderRadius: corners.round },
  // On a narrow phone the short tabs give up room, which keeps the long labels apart.
  slim: { paddingHorizontal: space.xs + 2 },
  label: textSize(13, 18, GREATEST_SCALE),
  small: textSize(11, 18, GREATEST_SCALE),
  here: { backgroundColor: palette.accentTint },
  badge: { position: 'absolute', top: -space.xs, left: '58%' },
});
