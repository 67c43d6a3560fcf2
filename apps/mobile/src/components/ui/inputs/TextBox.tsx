import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useWords } from '@/i18n';
import { lettering, palette, space } from '@/theme';
import { ActionButton } from '../ActionButton';
import { boxStyle, inputStyles, Labelled, type InputProps } from './Labelled';

const exact = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keypad and autofill for each kind of text. */
const kinds = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...exact, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  url: { ...exact, inputMode: 'url' },
  code: exact,
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  password: { ...exact, autoComplete: 'current-password' },
  newPassword: { ...exact, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

export type TextBoxProps = InputProps<string> &
  Pick<TextInputProps, 'placeholder' | 'autoComplete' | 'multiline'> & {
    kind?: keyof typeof kinds;
    /** Counts down near this length. Longer text is kept, so that a paste is never cut. */
    limit?: number;
    /** Starts the count at this length instead. */
    countFrom?: number;
    /** Called by Enter in a one-line box. */
    onEnter?: () => void;
    end?: ReactNode;
  };

export function TextBox(props: TextBoxProps) {
  const { value, onChange, onBlur, focusRef, disabled, kind = 'text', limit, multiline, onEnter } = props;
  const { t, explain } = useWords();
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';

  const left = limit && value.length >= (props.countFrom ?? limit * 0.75) ? limit - value.length : undefined;
  const counter =
    left === undefined
      ? undefined
      : t(left < 0 ? 'common.charactersOver' : 'common.charactersLeft', { count: Math.abs(left) });
  const error =
    props.error ?? (limit && value.length > limit ? explain({ code: 'too_long', params: { max: limit } }) : undefined);
  const end = secret ? (
    <ActionButton
      variant="text"
      iconOnly
      icon={revealed ? 'hidden' : 'visible'}
      label={t(revealed ? 'common.hideTyped' : 'common.showTyped')}
      onPress={() => setRevealed(!revealed)}
    />
  ) : (
    props.end
  );

  return (
    <Labelled label={props.label} help={props.help} error={error} optional={props.optional} counter={counter}>
      {(described) => (
        <View>
          <TextInput
            {...described}
            {...kinds[kind]}
            {...(props.autoComplete && { autoComplete: props.autoComplete })}
            ref={focusRef}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            onSubmitEditing={multiline ? undefined : onEnter}
            readOnly={disabled}
            multiline={multiline}
            secureTextEntry={secret && !revealed}
            placeholder={props.placeholder}
            placeholderTextColor={palette.supporting}
            style={[
              boxStyle({ error, disabled }),
              inputStyles.text,
              !!end && inputStyles.roomForEnd,
              multiline && styles.lines,
            ]}
          />
          {end && <View style={inputStyles.end}>{end}</View>}
        </View>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  lines: {
    minHeight: 104,
    maxHeight: 320,
    paddingVertical: space.md,
    lineHeight: lettering.body.lineHeight,
    textAlignVertical: 'top',
  },
});
