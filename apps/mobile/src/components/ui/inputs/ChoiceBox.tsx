import { StyleSheet, View } from 'react-native';
import { corners, measures, palette, space, textScale, tones } from '@/theme';
import { arrowKeys, tabStop } from '../keyboard';
import { Touch } from '../Touch';
import { Txt } from '../Txt';
import { Labelled, type InputProps, type Option } from './Labelled';

export type ChoiceBoxProps<Value> = Omit<InputProps<Value>, 'value'> & {
  value: Value | null | undefined;
  options: readonly Option<Value>[];
  /** `list` for choices that need explaining, `segments` for a scale, `pills` for a few words. */
  layout?: 'list' | 'segments' | 'pills';
  hideLabel?: boolean;
};

/** One choice among a few, all in sight. */
export function ChoiceBox<Value extends string | number>({
  value,
  onChange,
  options,
  layout = 'list',
  disabled,
  focusRef,
  ...field
}: ChoiceBoxProps<Value>) {
  const isList = layout === 'list';
  const chosenIndex = options.findIndex((option) => option.value === value);
  return (
    <Labelled {...field}>
      {(described) => (
        <View {...described} {...arrowKeys} role="radiogroup" style={[styles.group, !isList && styles.across]}>
          {options.map((option, index) => {
            const checked = index === chosenIndex;
            const ink = checked && !isList ? palette.onAccent : undefined;
            return (
              <Touch
                key={option.value}
                ref={index === 0 ? focusRef : undefined}
                {...(!disabled && tabStop(index, chosenIndex))}
                role="radio"
                aria-checked={checked}
                disabled={disabled}
                onPress={() => onChange(option.value)}
                style={[
                  styles.option,
                  styles[layout],
                  !!field.error && styles.invalid,
                  checked && (isList ? styles.marked : styles.filled),
                  disabled && !checked && styles.disabled,
                ]}
                activeStyle={!checked && styles.marked}
              >
                {isList && <View style={[styles.dot, checked && styles.dotOn]} />}
                <View style={styles.words}>
                  <Txt variant={layout === 'pills' ? 'label' : 'strong'} color={ink} style={!isList && styles.centred}>
                    {option.label}
                  </Txt>
                  {!!option.hint && (
                    <Txt variant="supporting" color={ink} style={!isList && styles.centred}>
                      {option.hint}
                    </Txt>
                  )}
                </View>
              </Touch>
            );
          })}
        </View>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  across: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    minHeight: measures.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: corners.control,
  },
  list: { padding: space.md },
  segments: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * textScale, justifyContent: 'center', padding: space.sm },
  pills: { maxWidth: '100%', paddingHorizontal: space.lg, borderRadius: corners.round },
  marked: { borderColor: palette.accent, backgroundColor: palette.caution },
  filled: { borderColor: palette.accent, backgroundColor: palette.accent },
  invalid: { borderColor: tones.wrong.ink, backgroundColor: tones.wrong.tint },
  disabled: { opacity: 0.45 },
  words: { flexShrink: 1 },
  centred: { textAlign: 'center' },
  dot: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderRadius: corners.round,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.card,
  },
  dotOn: { borderWidth: 7, borderColor: palette.accent },
});
