import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { DateBox, SelectBox } from '@/components/ui';

const onIos = Platform.OS === 'ios';
const press = (name: RegExp) => fireEvent.press(screen.getByRole('button', { name }));

test('the date picker opens on the value and gives the chosen day', () => {
  const onChange = jest.fn();
  const chosen = new Date('2026-03-29T12:00:00Z');
  renderRouter({ index: () => <DateBox label="Date" value="2026-01-31" onChange={onChange} /> });
  press(/Date/);

  const picker = onIos
    ? screen.UNSAFE_getByType(DateTimePicker)
    : { props: jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0] };
  expect(picker.props.value.toISOString()).toMatch(/^2026-01-31/);
  if (onIos) {
    fireEvent(picker, 'valueChange', {}, chosen);
    press(/Done/);
  } else picker.props.onValueChange({}, chosen);
  expect(onChange.mock.calls).toEqual([['2026-03-29']]);
});

test('the select offers its options and gives the chosen one', () => {
  const onChange = jest.fn();
  const options = ['visit', 'call'].map((value) => ({ value, label: value }));
  renderRouter({ index: () => <SelectBox label="Type" value="visit" options={options} onChange={onChange} /> });
  if (onIos) press(/Type/);

  const picker = screen.UNSAFE_getByType(Picker);
  expect(picker.props.children).toHaveLength(2);
  fireEvent(picker, 'valueChange', 'call', 1);
  expect(onChange.mock.calls).toEqual([['call']]);
});
