import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { TimeOfDay } from '../../platform/timePicker';
import type { LocalDate } from '../../utils/dates';

interface ReminderState {
  /** `undecided` lasts until the user answers the offer or uses the switch. */
  status: 'undecided' | 'on' | 'off';
  time: TimeOfDay;
  /** A stored copy of the newest entry dates, for when the query cache does not hold them. */
  recentEntryDates: LocalDate[];
}

const initialState: ReminderState = {
  status: 'undecided',
  time: { hour: 20, minute: 0 },
  recentEntryDates: [],
};

export const reminderSlice = createSlice({
  name: 'reminder',
  initialState,
  reducers: {
    reminderToggled(state, action: PayloadAction<boolean>) {
      state.status = action.payload ? 'on' : 'off';
    },
    reminderTimeChanged(state, action: PayloadAction<TimeOfDay>) {
      state.time = action.payload;
    },
    recentEntryDatesRead(state, action: PayloadAction<LocalDate[]>) {
      if (!shallowEqual(state.recentEntryDates, action.payload)) {
        state.recentEntryDates = action.payload;
      }
    },
  },
  selectors: {
    selectReminderStatus: state => state.status,
    selectReminderTime: state => state.time,
  },
});

export const { reminderToggled, reminderTimeChanged, recentEntryDatesRead } = reminderSlice.actions;
export const { selectReminderStatus, selectReminderTime } = reminderSlice.selectors;
