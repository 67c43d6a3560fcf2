import { StyleSheet, Text, type TextProps } from 'react-native';
import { greatestScales, lettering, palette, tones, type Tone } from '@/theme';

type Variant = keyof typeof lettering;

type Props = TextProps & {
  variant?: Variant;
  tone?: Tone;
  color?: string;
  /** Makes the text a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
};

export function Txt({ variant = 'body', tone, color, heading, style, ...rest }: Props) {
  const ink = color ?? (tone && tones[tone].ink);
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={greatestScales[variant]}
      style={[styles[variant], !!ink && { color: ink }, style]}
      {...rest}
    />
  );
}

// Registered styles become CSS classes on the web, which cost far less to draw than inline ones.
const styles = StyleSheet.create({
  title: { ...lettering.title, color: palette.title },
  section: { ...lettering.section, color: palette.title },
  strong: { ...lettering.strong, color: palette.title },
  label: { ...lettering.label, color: palette.title },
  body: { ...lettering.body, color: palette.body },
  supporting: { ...lettering.supporting, color: palette.supporting },
  caption: { ...lettering.caption, color: palette.supporting },
});
