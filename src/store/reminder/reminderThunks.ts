import type { Reminder } from '../../platform/localNotifications';
import { generatedApi } from '../../services/api/generated';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { addLocalDays, toLocalDate } from '../../utils/dates';
import { appForegrounded } from '../connectivitySlice';
import { selectWrittenDates } from '../journal/journalCache';
import { requestNotificationPermission } from '../push/notificationPermission';
import { selectNotificationPermission } from '../push/pushSlice';
import type { AppThunk, RootState, StartAppListening } from '../types';
import { listReminders } from './listReminders';
import {
  recentEntryDatesRead,
  reminderToggled,
  selectReminderStatus,
  selectReminderTime,
} from './reminderSlice';

/** How late Android may fire an inexact alarm. */
const MAX_ALARM_DELAY_MS = 60 * 60 * 1000;

const SETTING_SELECTORS: ((state: RootState) => unknown)[] = [
  selectNotificationPermission,
  selectReminderStatus,
  selectReminderTime,
];

const { listEntryDates } = generatedApi.endpoints;
const selectEntryDatesQuery = listEntryDates.select();

/** The system has one schedule, so an older update must not finish after a newer one. */
const enqueueScheduleUpdate = createSerialQueue();

function selectReminders(state: RootState, now: Date): Reminder[] {
  const { status, time, recentEntryDates } = state.reminder;
  return status === 'on'
    ? listReminders(time, new Set([...recentEntryDates, ...selectWrittenDates(state)]), now)
    : [];
}

function selectIsReminderDue(state: RootState, now: Date): boolean {
  const earliestDueTime = new Date(now.getTime() - MAX_ALARM_DELAY_MS);
  return selectReminders(state, earliestDueTime).some(reminder => reminder.fireAt <= now);
}

function storeRecentEntryDates(): AppThunk {
  return (dispatch, getState) => {
    const entryDates = selectEntryDatesQuery(getState()).data?.results;
    // After traveling west, yesterday can become today again.
    const yesterday = addLocalDays(toLocalDate(new Date()), -1);
    if (entryDates && selectReminderStatus(getState()) === 'on') {
      dispatch(recentEntryDatesRead(entryDates.filter(date => date >= yesterday)));
    }
  };
}

function hasSettingChanged(state: RootState, previousState: RootState): boolean {
  return SETTING_SELECTORS.some(select => select(state) !== select(previousState));
}

/** A due reminder may not have fired yet. Only `isForced` cancels it while its date is unwritten. */
function rescheduleReminders({ isForced = false } = {}): AppThunk<Promise<void>> {
  return (dispatch, getState, { services: { notifications } }) => {
    dispatch(storeRecentEntryDates());
    return enqueueScheduleUpdate(async () => {
      if (!isForced && selectIsReminderDue(getState(), new Date())) {
        return;
      }
      await notifications.cancelReminders();
      const reminders = selectReminders(getState(), new Date());
      await Promise.all(reminders.map(reminder => notifications.scheduleReminder(reminder)));
    });
  };
}

export function enableReminder(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(reminderToggled(true));
    await dispatch(requestNotificationPermission()).catch(services.crashReporter.reportError);
  };
}

/** For the background task: follows entries from other devices and changes of time zone. */
export function refreshReminders(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectReminderStatus(getState()) === 'on') {
      await dispatch(listEntryDates.initiate(undefined, { forceRefetch: true, subscribe: false }));
      await dispatch(rescheduleReminders());
    }
  };
}

export function addReminderListener(startListening: StartAppListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appForegrounded.match(action) ||
      hasSettingChanged(state, previousState) ||
      selectWrittenDates(state) !== selectWrittenDates(previousState),
    effect: (_action, { dispatch, getOriginalState, getState }) =>
      dispatch(
        rescheduleReminders({ isForced: hasSettingChanged(getState(), getOriginalState()) }),
      ),
  });
}
