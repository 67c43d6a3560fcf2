import { Text, type TextProps } from 'react-native';
import { lettering, palette, tones, type Tone } from '@/theme';

type Variant = keyof typeof lettering;

type Props = TextProps & {
  variant?: Variant;
  tone?: Tone;
  color?: string;
  /** Makes the text a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
};

const inks: Record<Variant, string> = {
  title: palette.title,
  section: palette.title,
  strong: palette.title,
  label: palette.title,
  body: palette.body,
  supporting: palette.supporting,
  caption: palette.supporting,
};

export function Txt({ variant = 'body', tone, color, heading, style, ...rest }: Props) {
  const ink = color ?? (tone ? tones[tone].ink : inks[variant]);
  return (
    <Text
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[lettering[variant], { color: ink }, style]}
      {...rest}
    />
  );
}
