import type { ReactNode } from 'react';

export interface TimeOfDay {
  /** From 0 to 23. */
  hour: number;
  minute: number;
}

/** A compact control for the end of a row. It shows the time and opens the system's picker. */
export interface TimePickerProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
  accessibilityLabel: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  /** The formatted time, shown on Android, which has a dialog but no control of its own. */
  children: ReactNode;
}
