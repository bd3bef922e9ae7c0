import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const chosenDate = new Date(2024, 0, 10, 7, 45);

function renderTimePicker(os: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', os);
  const onChange = jest.fn();
  render(
    <TimePicker
      value={{ hour: 21, minute: 30 }}
      onChange={onChange}
      accessibilityLabel="Reminder time"
      colorScheme="light"
      accentColor="blue"
    >
      <Text>9:30 PM</Text>
    </TimePicker>,
  );
  return onChange;
}

test('reports the time chosen in the iOS control', () => {
  const onChange = renderTimePicker('ios');

  fireEvent(screen.getByLabelText('Reminder time'), 'valueChange', {}, chosenDate);

  expect(onChange).toHaveBeenCalledWith({ hour: 7, minute: 45 });
});

test('opens the Android dialog at the current value, and changes nothing until it is confirmed', () => {
  const onChange = renderTimePicker('android');

  fireEvent.press(screen.getByText('9:30 PM'));

  const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
  expect(dialog.value.toTimeString()).toMatch(/^21:30/);
  expect(onChange).not.toHaveBeenCalled();
});
