import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';

import type { TimePickerProps } from '../timePicker';

export function TimePicker(props: TimePickerProps): ReactElement {
  const { value, onChange, accessibilityLabel, colorScheme, accentColor, children } = props;
  const pickerProps = {
    mode: 'time' as const,
    // A fixed date, because today may lack an hour when daylight saving starts.
    value: new Date(2024, 0, 10, value.hour, value.minute),
    onValueChange: (_event: unknown, date: Date) =>
      onChange({ hour: date.getHours(), minute: date.getMinutes() }),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant={colorScheme}
        accentColor={accentColor}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock() })}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 44, minHeight: 44, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
