import { StyleSheet, View } from 'react-native';
import { corners, measures, palette, space } from '@/theme';
import { Glyph } from '../Glyph';
import { Touch } from '../Touch';
import { Txt } from '../Txt';
import { Labelled, type InputProps } from './Labelled';

/** The whole line is the switch, so that a gloved thumb can hit it. */
export function SwitchBox({ value, onChange, disabled, focusRef, ...field }: InputProps<boolean>) {
  return (
    <Labelled {...field} hideLabel>
      {(described) => (
        <Touch
          {...described}
          ref={focusRef}
          role="switch"
          aria-checked={value}
          disabled={disabled}
          onPress={() => onChange(!value)}
          style={[styles.line, disabled && styles.disabled]}
        >
          <Txt color={palette.title} style={styles.label}>
            {field.label}
          </Txt>
          <View style={[styles.track, value && styles.trackOn]}>
            <View style={styles.thumb} />
          </View>
        </Touch>
      )}
    </Labelled>
  );
}

export function CheckBox({
  value,
  onChange,
  disabled,
  focusRef,
  hideLabel,
  ...field
}: InputProps<boolean> & { hideLabel?: boolean }) {
  return (
    <Labelled {...field} hideLabel>
      {(described) => (
        <Touch
          {...described}
          ref={focusRef}
          role="checkbox"
          aria-checked={value}
          disabled={disabled}
          onPress={() => onChange(!value)}
          style={[styles.line, hideLabel && styles.alone, disabled && styles.disabled]}
        >
          <View style={[styles.tick, value && styles.ticked]}>
            {value && <Glyph name="check" size={18} color={palette.onAccent} />}
          </View>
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

const styles = StyleSheet.create({
  line: {
    minHeight: measures.touch,
    minWidth: measures.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: corners.control,
  },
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
