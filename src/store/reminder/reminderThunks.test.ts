/**
 * @jest-environment ./test/timeZoneEnvironment.js
 * @time-zone America/Los_Angeles
 */
import { buildEntry } from '../../../test/builders';
import { emitAppState } from '../../../test/emitAppState';
import { startTestProcess, startTestStore } from '../../../test/startTestStore';
import { setServerReachable } from '../../../test/stubApi';
import { buildVersion, stubJournal } from '../../../test/stubJournal';
import { runBackgroundTask } from '../../runBackgroundTask';
import { deleteEntry, saveDraft } from '../journal/entryThunks';
import { signOut } from '../sessionThunks';
import { reminderToggled } from './reminderSlice';
import { enableReminder, refreshReminders } from './reminderThunks';

declare function setTimeZone(timeZone: string): void;

// Daylight saving starts in Los Angeles on March 8.
const TODAY = '2026-03-07';
const TOMORROW = '2026-03-08';

beforeEach(() => {
  setTimeZone('America/Los_Angeles');
  jest.useFakeTimers({ now: new Date(`${TODAY}T09:00:00-08:00`) });
});
afterEach(() => jest.useRealTimers());

function flushEffects() {
  return jest.advanceTimersByTimeAsync(0);
}

async function startWithReminder() {
  const { entries } = stubJournal();
  const device = await startTestStore();
  await device.store.dispatch(enableReminder());
  await flushEffects();
  return { ...device, entries, notifications: device.services.notifications };
}

test('the reminder keeps its local time across the start of daylight saving', async () => {
  const { notifications } = await startWithReminder();

  expect(notifications.reminders.slice(0, 2).map(({ fireAt }) => fireAt)).toEqual([
    new Date(`${TODAY}T20:00:00-08:00`),
    new Date(`${TOMORROW}T20:00:00-07:00`),
  ]);
});

test('a time that has passed today starts tomorrow', async () => {
  jest.setSystemTime(new Date(`${TODAY}T20:00:00-08:00`));

  const { notifications } = await startWithReminder();

  expect(notifications.reminders[0].data.reminderDate).toBe(TOMORROW);
});

test("an offline save cancels today's reminder and keeps tomorrow's", async () => {
  const { store, notifications } = await startWithReminder();
  setServerReachable(false);

  await store.dispatch(saveDraft(TODAY, buildVersion()));
  await flushEffects();

  expect(notifications.reminders[0].data.reminderDate).toBe(TOMORROW);
});

test("deleting today's entry restores today's reminder", async () => {
  const { store, entries, notifications } = await startWithReminder();
  await store.dispatch(saveDraft(TODAY, buildVersion()));
  await flushEffects();

  await store.dispatch(deleteEntry(TODAY, entries.get(TODAY)?.revision));
  await flushEffects();

  expect(notifications.reminders[0].data.reminderDate).toBe(TODAY);
});

test("a background fetch cancels today's reminder after an entry from another device", async () => {
  const { store, entries, notifications } = await startWithReminder();
  entries.set(TODAY, buildEntry({ date: TODAY }));

  await store.dispatch(refreshReminders());

  expect(notifications.reminders[0].data.reminderDate).toBe(TOMORROW);
});

test('an offline background start does not restore the reminder of a written day', async () => {
  const { store, stop, services, notifications } = await startWithReminder();
  await store.dispatch(saveDraft(TODAY, buildVersion()));
  await flushEffects();
  stop();
  setServerReachable(false);

  await runBackgroundTask((await startTestProcess({ services })).services);

  expect(notifications.reminders[0].data.reminderDate).toBe(TOMORROW);
});

test('a background start leaves a reminder that is due but has not fired', async () => {
  const { stop, services, notifications } = await startWithReminder();
  stop();
  emitAppState('background');
  jest.setSystemTime(new Date(`${TODAY}T20:05:00-08:00`));

  await runBackgroundTask((await startTestProcess({ services })).services);
  await flushEffects();

  expect(notifications.reminders[0].data.reminderDate).toBe(TODAY);
});

test('opening the app leaves a reminder that is due but has not fired', async () => {
  const { notifications } = await startWithReminder();
  jest.setSystemTime(new Date(`${TODAY}T20:05:00-08:00`));

  emitAppState('active');
  await flushEffects();

  expect(notifications.reminders[0].data.reminderDate).toBe(TODAY);
});

describe('after travel, the reminder keeps its local time', () => {
  const expectedFireAt = new Date(`${TODAY}T20:00:00-05:00`);

  test('on returning to the foreground', async () => {
    const { notifications } = await startWithReminder();
    setTimeZone('America/New_York');

    emitAppState('active');
    await flushEffects();

    expect(notifications.reminders[0].fireAt).toEqual(expectedFireAt);
  });

  test('on a background fetch', async () => {
    const { store, notifications } = await startWithReminder();
    setTimeZone('America/New_York');

    await store.dispatch(refreshReminders());

    expect(notifications.reminders[0].fireAt).toEqual(expectedFireAt);
  });
});

test('turning the reminder off cancels every date', async () => {
  const { store, notifications } = await startWithReminder();

  store.dispatch(reminderToggled(false));
  await flushEffects();

  expect(notifications.reminders).toEqual([]);
});

test('signing out cancels every date', async () => {
  const { store, notifications } = await startWithReminder();

  await store.dispatch(signOut());
  await flushEffects();

  expect(notifications.reminders).toEqual([]);
});
