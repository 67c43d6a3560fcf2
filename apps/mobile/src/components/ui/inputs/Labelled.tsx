import { useId, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '@/i18n';
import { corners, lettering, measures, palette, space, tones } from '@/theme';
import { Txt } from '../Txt';

export type Focusable = { focus(): void };

type LabelProps = { label: string; help?: string; error?: string; optional?: boolean };

/** What every input takes. */
export type InputProps<Value> = LabelProps & {
  value: Value;
  onChange: (value: Value) => void;
  onBlur?: () => void;
  disabled?: boolean;
  focusRef?: (control: Focusable | null) => void;
};

export type Option<Value> = { value: Value; label: string; hint?: string };

type Described = {
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby'?: string;
  accessibilityHint?: string;
};

type Props = LabelProps & {
  ref?: Ref<View>;
  /** For a control that draws its own label. */
  hideLabel?: boolean;
  /** Stands at the end of the line under the control. */
  counter?: string;
  children: (described: Described) => ReactNode;
};

/** The label above a control, with help or an error below, tied to it for screen readers. */
export function Labelled({ ref, label, help, error, optional, hideLabel, counter, children }: Props) {
  const { t } = useWords();
  const noteId = useId();
  const note = error ?? help;

  return (
    <View ref={ref} style={styles.field}>
      {!hideLabel && (
        <Txt variant="label">
          {label}
          {optional && <Txt variant="supporting"> {t('common.optional')}</Txt>}
        </Txt>
      )}
      {children({
        'aria-label': label,
        'aria-invalid': !!error,
        'aria-describedby': note ? noteId : undefined,
        accessibilityHint: note,
      })}
      {!!(note ?? counter) && (
        <View style={styles.notes}>
          <Txt
            key={error ? 'error' : 'help'}
            id={noteId}
            role={error ? 'alert' : undefined}
            variant="supporting"
            tone={error ? 'wrong' : undefined}
            style={styles.note}
          >
            {note}
          </Txt>
          {!!counter && <Txt variant="supporting">{counter}</Txt>}
        </View>
      )}
    </View>
  );
}

export const inputStyles = StyleSheet.create({
  box: {
    minHeight: measures.control,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: corners.control,
    outlineColor: palette.focus,
    outlineOffset: 0,
  },
  text: { fontSize: lettering.body.fontSize, color: palette.title },
  invalid: { borderColor: tones.wrong.ink, borderWidth: 2 },
  disabled: { backgroundColor: palette.quiet, borderColor: palette.cardBorder },
  /** For a button at the right end of the box. */
  end: { position: 'absolute', right: 3, top: 0, bottom: 0, justifyContent: 'center' },
  roomForEnd: { paddingRight: measures.control },
});

export const boxStyle = ({ error, disabled }: { error?: string; disabled?: boolean }) => [
  inputStyles.box,
  !!error && inputStyles.invalid,
  disabled && inputStyles.disabled,
];

const styles = StyleSheet.create({
  field: { gap: 6 },
  notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  note: { flexGrow: 1, flexShrink: 1 },
});
