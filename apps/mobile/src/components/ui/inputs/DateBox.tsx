import { formatDate, todayInOslo } from '@laeretid/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useWords } from '@/i18n';
import { palette } from '@/theme';
import { ActionButton } from '../ActionButton';
import { Dialog } from '../Dialog';
import type { InputProps } from './Labelled';
import { Opener } from './Opener';

// The picker speaks in instants. It runs in UTC, so the phone's zone can never shift the day.
const toInstant = (date: string) => new Date(`${date}T12:00:00Z`);
const toDate = (instant: Date) => instant.toISOString().slice(0, 10);

/** `onEnter` is for the web, where a date is typed. */
export type DateBoxProps = InputProps<string> & { onEnter?: () => void };

/** The value is `YYYY-MM-DD`, or empty. */
export function DateBox({ value, onChange, ...field }: DateBoxProps) {
  const { t, language } = useWords();
  const [picking, setPicking] = useState<string>();
  const close = () => setPicking(undefined);

  const open = () => {
    const start = value || todayInOslo();
    if (Platform.OS === 'ios') return setPicking(start);
    DateTimePickerAndroid.open({
      value: toInstant(start),
      timeZoneName: 'UTC',
      firstDayOfWeek: 1,
      onValueChange: (_event, instant) => onChange(toDate(instant)),
    });
  };

  return (
    <>
      <Opener
        {...field}
        icon="calendar"
        text={value && formatDate(value)}
        onOpen={open}
        onClear={field.optional ? () => onChange('') : undefined}
      />
      {picking && (
        <Dialog
          title={field.label}
          onClose={close}
          actions={
            <ActionButton
              label={t('common.done')}
              onPress={() => {
                onChange(picking);
                close();
              }}
            />
          }
        >
          <DateTimePicker
            value={toInstant(picking)}
            display="inline"
            timeZoneName="UTC"
            locale={language === 'nb' ? 'nb-NO' : 'en-GB'}
            themeVariant="light"
            accentColor={palette.accent}
            onValueChange={(_event, instant) => setPicking(toDate(instant))}
          />
        </Dialog>
      )}
    </>
  );
}
