import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useWords } from '@/i18n';
import { palette, space } from '@/theme';
import { ActionButton } from '../ActionButton';
import { Dialog } from '../Dialog';
import { Glyph } from '../Glyph';
import { boxStyle, inputStyles, Labelled, type InputProps, type Option } from './Labelled';
import { Opener } from './Opener';

export type SelectBoxProps<Value extends string> = InputProps<Value | ''> & {
  options: readonly Option<Value>[];
  /** Names the empty choice, such as "All", and keeps it on offer. */
  emptyLabel?: string;
};

export function SelectBox<Value extends string>({
  value,
  onChange,
  options,
  emptyLabel,
  ...field
}: SelectBoxProps<Value>) {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const offersEmpty = !chosen || !!emptyLabel || field.optional;
  const items = [...(offersEmpty ? [{ value: '', label: emptyLabel ?? t('common.choose') }] : []), ...options].map(
    (option) => <Picker.Item key={option.value} value={option.value} label={option.label} />,
  );
  const picker = {
    selectedValue: value,
    onValueChange: (picked: Value | '') => onChange(picked),
    enabled: !field.disabled,
  };

  // On iOS the picker is a tall wheel, so it waits in a sheet.
  if (Platform.OS === 'ios') {
    const close = () => setOpen(false);
    return (
      <>
        <Opener {...field} icon="down" text={chosen?.label ?? emptyLabel} onOpen={() => setOpen(true)} />
        {open && (
          <Dialog
            title={field.label}
            onClose={close}
            actions={<ActionButton label={t('common.done')} onPress={close} />}
          >
            <Picker {...picker} accessibilityLabel={field.label} itemStyle={{ color: palette.title }}>
              {items}
            </Picker>
          </Dialog>
        )}
      </>
    );
  }

  return (
    <Labelled {...field}>
      {({ accessibilityHint: _hint, ...described }) =>
        Platform.OS === 'web' ? (
          <View>
            <Picker
              {...picker}
              {...described}
              ref={field.focusRef}
              style={[boxStyle(field), inputStyles.text, inputStyles.roomForEnd, styles.web]}
            >
              {items}
            </Picker>
            <View style={[inputStyles.end, styles.arrow]}>
              <Glyph name="down" color={palette.supporting} />
            </View>
          </View>
        ) : (
          <View style={[boxStyle(field), styles.android]}>
            <Picker {...picker} accessibilityLabel={field.label} prompt={field.label} style={inputStyles.text}>
              {items}
            </Picker>
          </View>
        )
      }
    </Labelled>
  );
}

const styles = StyleSheet.create({
  web: {
    width: '100%',
    fontFamily: 'System',
    ...Platform.select({ web: { appearance: 'none' } }),
  },
  arrow: { right: space.md, pointerEvents: 'none' },
  android: { paddingHorizontal: 0, paddingVertical: 0, justifyContent: 'center' },
});
