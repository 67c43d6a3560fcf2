import { StyleSheet, View } from 'react-native';
import { corners, palette, space, textSize, tones, type Tone } from '@/theme';
import { Txt } from './Txt';

export type PillProps = { label: string; tone?: Tone };

export function Pill({ label, tone = 'neutral' }: PillProps) {
  return (
    <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
      <Txt variant="caption" tone={tone} style={styles.word}>
        {label}
      </Txt>
    </View>
  );
}

/** How many things wait. Draws nothing at zero. */
export function CountBadge({ count }: { count: number | undefined }) {
  if (!count) return null;
  return (
    <View style={styles.badge}>
      <Txt variant="caption" color={palette.onAccent} maxFontSizeMultiplier={1.3} style={[styles.word, styles.count]}>
        {count > 99 ? '99+' : count}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: corners.round },
  word: { fontWeight: '700', textAlign: 'center' },
  count: textSize(13, 18, 1.3),
  badge: {
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: corners.round,
    backgroundColor: tones.wrong.ink,
  },
});
