import { StyleSheet, View } from 'react-native';
import { useWords } from '@/i18n';
import { palette, space } from '@/theme';
import { ActionButton } from '../ActionButton';
import { Glyph } from '../Glyph';
import type { GlyphName } from '../glyphs';
import { Touch } from '../Touch';
import { Txt } from '../Txt';
import { boxStyle, inputStyles, Labelled, type InputProps } from './Labelled';

type Props = Omit<InputProps<string>, 'value' | 'onChange'> & {
  text: string | undefined;
  placeholder?: string;
  icon: GlyphName;
  onOpen: () => void;
  onClear?: () => void;
};

/** A field that shows its value and opens a picker. */
export function Opener({ text, placeholder, icon, onOpen, onClear, focusRef, ...field }: Props) {
  const { t } = useWords();
  const shown = text || (placeholder ?? t('common.choose'));
  const clearable = !!text && !!onClear && !field.disabled;

  return (
    <Labelled {...field}>
      {(described) => (
        <View>
          <Touch
            {...described}
            ref={focusRef}
            aria-label={`${field.label}: ${shown}`}
            disabled={field.disabled}
            onPress={onOpen}
            style={[boxStyle(field), styles.box, clearable && inputStyles.roomForEnd]}
          >
            <Txt color={text ? palette.title : palette.supporting} style={styles.text}>
              {shown}
            </Txt>
            {!clearable && <Glyph name={icon} color={palette.supporting} />}
          </Touch>
          {clearable && (
            <View style={inputStyles.end}>
              <ActionButton
                variant="text"
                iconOnly
                icon="close"
                label={t('common.clearField', { field: field.label })}
                onPress={onClear}
              />
            </View>
          )}
        </View>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
