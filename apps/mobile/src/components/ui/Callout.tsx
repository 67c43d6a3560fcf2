import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, tones, type Tone } from '@/theme';
import { Inline } from './Arrange';
import { Glyph } from './Glyph';
import type { GlyphName } from './glyphs';
import { Txt } from './Txt';

const icons: Record<Tone, GlyphName> = {
  good: 'done',
  attention: 'warning',
  wrong: 'error',
  info: 'info',
  neutral: 'info',
};

type Props = { message: string; title?: string; tone?: Tone; icon?: GlyphName; action?: ReactNode };

/** A tinted note. One in the `wrong` tone is read out as soon as it appears. */
export function Callout({ message, title, tone = 'info', icon, action }: Props) {
  const { ink, tint } = tones[tone];
  return (
    <View
      role={tone === 'wrong' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: tint, borderColor: ink }]}
    >
      <Glyph name={icon ?? icons[tone]} color={ink} />
      <View style={styles.text}>
        {!!title && (
          <Txt variant="strong" tone={tone}>
            {title}
          </Txt>
        )}
        <Txt>{message}</Txt>
        {action && <Inline>{action}</Inline>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: corners.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
  text: { flex: 1, gap: space.xs },
});
