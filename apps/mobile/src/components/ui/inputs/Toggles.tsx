import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, measures, palette, space } from '@/theme';
import { Glyph } from '../Glyph';
import { Touch } from '../Touch';
import { Txt } from '../Txt';
import { Labelled, type InputProps } from './Labelled';

type Props = InputProps<boolean> & { hideLabel?: boolean };

/** The whole line is the control, so that a gloved thumb can hit it. */
function Toggle({
  role,
  value,
  onChange,
  disabled,
  focusRef,
  hideLabel,
  children,
  ...field
}: Props & { role: 'switch' | 'checkbox'; children: ReactNode }) {
  return (
    <Labelled {...field} hideLabel>
      {(described) => (
        <Touch
          {...described}
          ref={focusRef}
          role={role}
          aria-checked={value}
          disabled={disabled}
          onPress={() => onChange(!value)}
          style={[
            styles.line,
            role === 'switch' && styles.reversed,
            hideLabel && styles.alone,
            disabled && styles.disabled,
          ]}
        >
          {children}
          {!hideLabel && (
            <Txt color={palette.title} style={styles.label}>
              {field.label}
            </Txt>
          )}
        </Touch>
      )}
    </Labelled>
  );
}

export function SwitchBox(props: InputProps<boolean>) {
  return (
    <Toggle {...props} role="switch">
      <View style={[styles.track, props.value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Toggle>
  );
}

export function CheckBox(props: Props) {
  return (
    <Toggle {...props} role="checkbox">
      <View style={[styles.tick, props.value && styles.ticked]}>
        {props.value && <Glyph name="check" size={18} color={palette.onAccent} />}
      </View>
    </Toggle>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: measures.touch,
    minWidth: measures.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.control,
  },
  reversed: { flexDirection: 'row-reverse' },
  alone: { justifyContent: 'center' },
  label: { flex: 1 },
  disabled: { opacity: 0.45 },
  track: { width: 52, padding: 3, borderRadius: corners.round, backgroundColor: palette.fieldBorder },
  trackOn: { backgroundColor: palette.accent, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: corners.round, backgroundColor: palette.card },
  tick: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 6,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
  },
  ticked: { borderColor: palette.accent, backgroundColor: palette.accent },
});
