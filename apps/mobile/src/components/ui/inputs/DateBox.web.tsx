import { formatDate, parseTypedDate } from '@laeretid/domain';
import { useRef, useState } from 'react';
import { useWords } from '@/i18n';
import { ActionButton } from '../ActionButton';
import type { DateBoxProps } from './DateBox';
import { TextBox } from './TextBox';

const understood = (text: string) => parseTypedDate(text) ?? text.trim();

/** Text that is not a date is passed on as it is, so that the form's schema refuses it. */
export function DateBox({ value, onChange, onBlur, ...field }: DateBoxProps) {
  const { t } = useWords();
  const calendar = useRef<HTMLInputElement>(null);
  const [typed, setTyped] = useState<string>();
  const date = parseTypedDate(value);
  const tidy = date ? formatDate(date) : value;

  return (
    <TextBox
      {...field}
      kind="decimal"
      placeholder={t('common.datePattern')}
      value={typed !== undefined && understood(typed) === value ? typed : tidy}
      onChange={(text) => {
        setTyped(text);
        onChange(understood(text));
      }}
      onBlur={() => {
        setTyped(undefined);
        onBlur?.();
      }}
      end={
        !field.disabled && (
          <>
            <ActionButton
              variant="text"
              iconOnly
              icon="calendar"
              label={t('common.openCalendar')}
              onPress={() => calendar.current?.showPicker()}
            />
            {/* Only its calendar is used: the box itself would show the browser's date order. */}
            <input
              ref={calendar}
              type="date"
              aria-hidden
              tabIndex={-1}
              value={date ?? ''}
              onChange={(event) => onChange(event.target.value)}
              style={hidden}
            />
          </>
        )
      }
    />
  );
}

const hidden = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  width: 1,
  height: 1,
  padding: 0,
  border: 0,
  opacity: 0,
  pointerEvents: 'none',
} as const;
