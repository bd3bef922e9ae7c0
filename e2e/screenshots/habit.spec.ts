import { setAppState } from '../support/appState';
import { captureScreen, captureWithText } from '../support/captureScreen';
import { getPastDate, SAMPLE_ITEMS, saveEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { LONGEST_ITEMS } from '../support/sampleText';
import { openSettings } from '../support/settings';
import { setDeviceSwitch } from '../support/switches';
import { createUser } from '../support/users';

test('Milestone, reminder offer and Share entry', async ({ openApp }) => {
  const user = await createUser();
  for (let dayCount = 0; dayCount < 7; dayCount++) {
    await saveEntry(user, { date: getPastDate(dayCount), items: SAMPLE_ITEMS, emotion: 'calm' });
  }
  const page = await openApp(user);
  await expect(page.getByText('A whole week')).toBeVisible();
  await captureScreen(page, 'today-milestone');

  await captureScreen(
    page,
    'today-reminder-offer',
    page.getByRole('button', { name: 'Remind me' }),
  );

  await page.getByRole('button', { name: 'Share as image' }).click();
  await captureScreen(page, 'share-entry');
});

test('Share entry with the longest items', async ({ openApp }) => {
  const user = await createUser();
  await saveEntry(user, { items: LONGEST_ITEMS });
  const page = await openApp(user);
  await page.getByRole('button', { name: 'Share as image' }).click();
  await captureScreen(page, 'share-entry-longest');

  await page.getByRole('switch', { name: 'First gratitude' }).click();
  await page.getByRole('switch', { name: 'Third gratitude' }).click();
  await captureScreen(page, 'share-entry-one-item', page.getByRole('switch').last());

  await user.api.delete(`/me/entries/${getPastDate(0)}`);
  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await captureWithText(page, 'share-entry-missing', "This isn't available");
});

test('Reminder', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await openSettings(page);
  await page.getByRole('button', { name: 'Daily reminder' }).click();
  await captureScreen(page, 'reminder-off');

  await page.getByRole('switch', { name: 'Remind me to write' }).click();
  await captureScreen(page, 'reminder-on');

  await setDeviceSwitch(page, 'notificationsDenied', true);
  await page.reload();
  await openSettings(page);
  await captureScreen(page, 'settings-notifications-denied');

  await page.getByRole('button', { name: 'Daily reminder' }).click();
  await captureScreen(page, 'reminder-denied');
});

test('App lock', async ({ openApp }) => {
  const page = await openApp(await createUser());
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  await openSettings(page);
  await setDeviceSwitch(page, 'noPasscode', true);
  await lockSwitch.click();
  await captureScreen(page, 'lock-needs-passcode');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await setDeviceSwitch(page, 'noPasscode', false);
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await setDeviceSwitch(page, 'authenticationCancelled', true);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Unlock' })).toBeEnabled();
  await captureScreen(page, 'lock');

  await setDeviceSwitch(page, 'noPasscode', true);
  await page.getByRole('button', { name: 'Unlock' }).click();
  await captureScreen(page, 'lock-passcode-removed');

  await page.getByRole('button', { name: 'Sign in with email' }).click();
  await captureScreen(page, 'lock-sign-in');
});
