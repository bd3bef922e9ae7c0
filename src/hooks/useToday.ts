import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../platform/subscription';
import { toLocalDate, type LocalDate } from '../utils/dates';

// In the hour that repeats when daylight saving ends, the next local hour can lie in the past.
const MIN_TICK_DELAY_MS = 1000;

/** Calls `listener` on each local hour, and on app state changes, as timers stop in the background. */
function subscribeToClock(listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function handleTick(): void {
    clearTimeout(timer);
    const delayMs = addHours(startOfHour(new Date()), 1).getTime() - Date.now();
    timer = setTimeout(handleTick, Math.max(delayMs, MIN_TICK_DELAY_MS));
    listener();
  }

  handleTick();
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the local date, which rolls over at midnight and on returning to the foreground. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToClock, () => toLocalDate(new Date()));
}

export function useCurrentHour(): number {
  return useSyncExternalStore(subscribeToClock, () => new Date().getHours());
}
