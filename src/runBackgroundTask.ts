import { isChatOpen } from './navigation/currentRoute';
import type { Services } from './platform/services';
import { openStore } from './store/openStore';
import { displayMissedPushes } from './store/push/pushThunks';
import { refreshReminders } from './store/reminder/reminderThunks';
import { selectSessionStatus } from './store/sessionSlice';

/** Runs on the system's background fetch, whether or not the app is mounted. */
export async function runBackgroundTask(services: Services): Promise<void> {
  const { store } = await openStore(services);
  if (selectSessionStatus(store.getState()) === 'signed-in') {
    await Promise.all([
      store.dispatch(displayMissedPushes(isChatOpen)),
      store.dispatch(refreshReminders()),
    ]);
  }
}
