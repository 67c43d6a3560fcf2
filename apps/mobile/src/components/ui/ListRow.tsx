import type { Href } from 'expo-router';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '@/hooks/useViewport';
import { corners, palette, space, textScale } from '@/theme';
import { Inline } from './Arrange';
import { Glyph } from './Glyph';
import type { GlyphName } from './glyphs';
import { surface } from './Panel';
import { Pill, type PillProps } from './Pill';
import { Touch } from './Touch';
import { Txt } from './Txt';

type Props = {
  title: string;
  subtitle?: string | null;
  /** A date or an amount: its own column on a wide screen, a line under the title on a phone. */
  detail?: string | null;
  icon?: GlyphName;
  pills?: readonly [(PillProps | false)?, (PillProps | false)?];
  /** Marks what is unread. */
  bold?: boolean;
  badge?: ReactNode;
  href?: Href;
  onPress?: () => void;
  /** For a row that unfolds in place: whether it is open. */
  expanded?: boolean;
  /** Controls beside the pressable part, such as a tick box before it or buttons after it. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function ListRow({
  title,
  subtitle,
  detail,
  icon,
  pills = [],
  bold,
  badge,
  href,
  onPress,
  expanded,
  leading,
  trailing,
}: Props) {
  const { isRoomy } = useViewport();
  const opens = !!(href ?? onPress);
  const shownPills = pills.flatMap((pill, place) => (pill ? [<Pill key={place} {...pill} />] : []));
  const hasPills = shownPills.length > 0;

  const content = (
    <>
      {icon && (
        <View style={styles.icon}>
          <Glyph name={icon} />
        </View>
      )}
      <View style={styles.text}>
        <Txt variant="strong" style={!bold && styles.regular}>
          {title}
        </Txt>
        {!!subtitle && (
          <Txt variant={bold ? 'label' : 'supporting'} numberOfLines={textScale > 1 ? undefined : 2}>
            {subtitle}
          </Txt>
        )}
        {!isRoomy && (!!detail || hasPills) && (
          <View style={styles.under}>
            {shownPills}
            {!!detail && (
              <Txt variant="supporting" style={styles.shrink}>
                {detail}
              </Txt>
            )}
          </View>
        )}
      </View>
      {isRoomy && !!detail && (
        <Txt variant="supporting" color={palette.body} style={styles.detail}>
          {detail}
        </Txt>
      )}
      {isRoomy && hasPills && <View style={styles.status}>{shownPills}</View>}
      {badge}
      {opens && (
        <Glyph name={expanded === undefined ? 'forward' : expanded ? 'up' : 'down'} color={palette.fieldBorder} />
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {leading && <View style={styles.leading}>{leading}</View>}
      {opens ? (
        <Touch href={href} onPress={onPress} aria-expanded={expanded} style={styles.main} activeStyle={styles.active}>
          {content}
        </Touch>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing && (
        <View style={styles.trailing}>
          <Inline>{trailing}</Inline>
        </View>
      )}
    </View>
  );
}

/** A short list: rows on one white surface, or without it (`bare`) inside a panel or dialog. */
export function RowGroup({ children, bare }: { children: ReactNode; bare?: boolean }) {
  return (
    <View style={bare ? styles.bare : [surface.card, styles.clip]}>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as { key?: string }).key ?? index} style={index > 0 && styles.separated}>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
  active: { backgroundColor: palette.caution },
  icon: { padding: space.sm, borderRadius: corners.control, backgroundColor: palette.page },
  text: { flex: 1, gap: 2 },
  regular: { fontWeight: '500' },
  shrink: { flexShrink: 1 },
  detail: { maxWidth: '35%', textAlign: 'right', fontVariant: ['tabular-nums'] },
  under: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: space.xs },
  status: { minWidth: 104, flexDirection: 'row', justifyContent: 'flex-end', gap: space.xs },
  leading: { paddingLeft: space.sm, marginRight: -space.md, zIndex: 1 },
  trailing: { maxWidth: '100%', paddingHorizontal: space.lg, paddingVertical: space.sm },
  clip: { overflow: 'hidden' },
  bare: { marginHorizontal: -space.lg },
  separated: { borderTopWidth: 1, borderColor: palette.cardBorder },
});
