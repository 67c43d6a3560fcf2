import type { Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { corners, palette, space, tones, type Tone } from '@/theme';
import { Glyph } from './Glyph';
import type { GlyphName } from './glyphs';
import { surface } from './Panel';
import { Touch } from './Touch';
import { Txt } from './Txt';

type Props = { label: string; value: number | string; icon?: GlyphName; tone?: Tone; href?: Href };

/** A figure that opens the list behind it. Put several in `<Columns min={150}>`. */
export function CounterTile({ label, value, icon, tone, href }: Props) {
  // Nothing is late or waiting at zero, so the figure stays calm.
  const colours = tone && value !== 0 ? tones[tone] : undefined;
  const content = (
    <>
      <Txt variant="supporting" color={palette.body}>
        {label}
      </Txt>
      <View style={styles.top}>
        <Txt variant={String(value).length > 6 ? 'section' : 'title'} color={colours?.ink} style={styles.value}>
          {value}
        </Txt>
        {icon && (
          <View style={[styles.icon, { backgroundColor: colours?.tint ?? palette.page }]}>
            <Glyph name={icon} color={colours?.ink} />
          </View>
        )}
      </View>
    </>
  );
  if (!href) return <View style={[surface.card, styles.tile]}>{content}</View>;
  return (
    <Touch
      href={href}
      aria-label={`${label}: ${value}`}
      style={[surface.card, styles.tile]}
      activeStyle={styles.active}
    >
      {content}
    </Touch>
  );
}

const styles = StyleSheet.create({
  // The label is read first and drawn last.
  tile: { flexDirection: 'column-reverse', justifyContent: 'flex-end', flexGrow: 1, gap: space.xs, padding: space.lg },
  active: { borderColor: palette.accent },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1, fontVariant: ['tabular-nums'] },
  icon: { padding: space.sm, borderRadius: corners.control },
});
