import type { Href } from 'expo-router';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useViewport } from '@/hooks/useViewport';
import { reportFailure } from '@/services/api';
import { corners, measures, palette, space, textScale, tones } from '@/theme';
import { Glyph } from './Glyph';
import type { GlyphName } from './glyphs';
import { Touch } from './Touch';
import { Txt } from './Txt';

const looks = {
  filled: { fill: palette.accent, edge: palette.accent, ink: palette.onAccent },
  outlined: { fill: palette.card, edge: palette.accent, ink: palette.accent },
  text: { fill: 'transparent', edge: 'transparent', ink: palette.accent },
  confirming: { fill: tones.good.ink, edge: tones.good.ink, ink: palette.onAccent },
  destructive: { fill: tones.wrong.ink, edge: tones.wrong.ink, ink: palette.onAccent },
} as const;

export type ButtonLook = keyof typeof looks;

type Props = {
  ref?: Ref<View>;
  label: string;
  variant?: ButtonLook;
  icon?: GlyphName;
  /** Shows the icon alone; the label is then its spoken name. */
  iconOnly?: boolean;
  compact?: boolean;
  /** While a returned promise runs the button shows it and ignores presses. A failure is toasted. */
  onPress?: () => unknown;
  href?: Href;
  working?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where a list repeats the label. */
  spokenLabel?: string;
};

export function ActionButton({
  ref,
  label,
  variant = 'filled',
  icon,
  iconOnly,
  compact,
  onPress,
  href,
  working,
  disabled,
  spokenLabel,
}: Props) {
  const [running, setRunning] = useState(false);
  // State would let a second press through before the next render.
  const locked = useRef(false);
  const busy = running || working;
  const { fill, edge, ink } = looks[variant];

  const press = () => {
    if (locked.current || working) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    locked.current = true;
    setRunning(true);
    void result.catch(reportFailure).finally(() => {
      locked.current = false;
      setRunning(false);
    });
  };

  return (
    <Touch
      ref={ref}
      href={href}
      onPress={press}
      disabled={disabled}
      aria-busy={busy}
      aria-label={spokenLabel ?? label}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        (compact || variant === 'text') && styles.compact,
        iconOnly && styles.square,
        disabled && styles.disabled,
      ]}
      activeStyle={ink === palette.accent ? styles.tinted : styles.dimmed}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Glyph name={icon} size={20} color={ink} />}
      {!iconOnly && (
        <Txt variant={compact ? 'label' : 'strong'} color={ink} style={styles.label}>
          {label}
        </Txt>
      )}
    </Touch>
  );
}

/** Wide buttons under each other on a phone, side by side where there is room or when `inline`. */
export function ButtonGroup({ children, inline }: { children: ReactNode; inline?: boolean }) {
  const { isRoomy } = useViewport();
  return <View style={[styles.group, (isRoomy || inline) && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  button: {
    minHeight: measures.control,
    maxWidth: '100%',
    paddingHorizontal: space.xl / textScale,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: corners.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: measures.touch, paddingHorizontal: space.md },
  square: { minHeight: measures.touch, width: measures.touch, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.45 },
  tinted: { backgroundColor: palette.accentTint },
  dimmed: { filter: 'brightness(0.9)' },
  group: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
