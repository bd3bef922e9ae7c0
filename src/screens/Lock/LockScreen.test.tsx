import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import { emitAppState } from '../../../test/emitAppState';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { startTestStore, TEST_TOKENS } from '../../../test/startTestStore';
import { buildProblem, stubApi } from '../../../test/stubApi';
import { buildVersion, getPastDate, SAVE_ROUTE, stubJournal } from '../../../test/stubJournal';
import { App } from '../../App';
import { navigationRef } from '../../navigation/navigationRef';
import type { AuthenticationResult } from '../../platform/deviceAuthentication';
import { appLockToggled } from '../../store/appLockSlice';
import { saveDraft } from '../../store/journal/entryThunks';

const LOCK_TITLE = 'Threefold is locked';
const DRAFT_ITEM = 'A private thought';

/** Starts a device with the lock on and an unsent draft. Only the first prompt gets `result`. */
async function startLockedApp(result: AuthenticationResult) {
  stubJournal();
  stubApi({ [SAVE_ROUTE]: buildProblem(503, 'unavailable') });
  const device = await startTestStore();
  device.store.dispatch(appLockToggled(true));
  await device.store.dispatch(
    saveDraft(getPastDate(0), buildVersion({ items: [DRAFT_ITEM, 'Tea'] })),
  );
  device.stop();
  const { authenticate } = device.services.deviceAuthentication;
  authenticate.mockResolvedValue('cancelled').mockResolvedValueOnce(result);

  const { services } = await renderApp({ services: device.services });
  await screen.findByText(result === 'authenticated' ? DRAFT_ITEM : LOCK_TITLE);

  function unlockApp() {
    authenticate.mockResolvedValueOnce('authenticated');
    return pressButton('Unlock');
  }
  return { services, authenticate, unlockApp };
}

function setAppState(appState: AppStateStatus) {
  return act(async () => emitAppState(appState));
}

async function leaveAndReturn(appState: AppStateStatus = 'background') {
  await setAppState(appState);
  await setAppState('active');
}

test('the app starts locked, with the journal invisible and hidden from screen readers', async () => {
  await startLockedApp('cancelled');

  expect(await screen.findByText(DRAFT_ITEM, { includeHiddenElements: true })).not.toBeVisible();
  expect(screen.queryByText(DRAFT_ITEM)).toBeNull();
});

test('a cancelled prompt does not reopen by itself', async () => {
  const { authenticate } = await startLockedApp('cancelled');

  await leaveAndReturn('inactive');

  expect(authenticate).toHaveBeenCalledTimes(1);
});

test('leaving the app locks it, and the prompt waits for the return', async () => {
  const { authenticate } = await startLockedApp('authenticated');

  await setAppState('background');
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(authenticate).toHaveBeenCalledTimes(1);

  await setAppState('active');
  expect(authenticate).toHaveBeenCalledTimes(2);
});

test('a system prompt on iOS does not lock', async () => {
  await startLockedApp('authenticated');

  await leaveAndReturn('inactive');

  expect(screen.getByText(DRAFT_ITEM)).toBeVisible();
});

test('a new mount in the same process is locked and covered in the app switcher', async () => {
  const { services } = await startLockedApp('authenticated');
  await screen.unmountAsync();

  await renderAsync(<App services={services} />);

  expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(services.appSwitcher.setContentHidden.mock.calls).toEqual([[true], [true]]);
});

test('typed text survives the lock', async () => {
  const { unlockApp } = await startLockedApp('authenticated');
  await act(async () => navigationRef.navigate('EditProfile'));
  await fireEventAsync.changeText(screen.getByDisplayValue('Maya Chen'), 'Maya C');

  await leaveAndReturn();
  await unlockApp();

  expect(screen.getByDisplayValue('Maya C')).toBeVisible();
});

test('an open sheet is hidden until the app is unlocked', async () => {
  const { unlockApp } = await startLockedApp('authenticated');
  await pressButton('Send as thanks');
  await screen.findByText('Which gratitude?');

  await leaveAndReturn();
  expect(screen.queryByText('Which gratitude?')).toBeNull();

  await unlockApp();
  expect(screen.getByText('Which gratitude?')).toBeOnTheScreen();
});

test('an open dialog is removed until the app is unlocked', async () => {
  const { unlockApp } = await startLockedApp('authenticated');
  await pressButton('Edit');
  await pressButton(/^Delete/);

  await leaveAndReturn();
  expect(screen.queryByText('Delete this entry?', { includeHiddenElements: true })).toBeNull();

  await unlockApp();
  expect(screen.getByText('Delete this entry?')).toBeOnTheScreen();
});

test('signing out from the lock screen does not uncover an open dialog', async () => {
  const { authenticate } = await startLockedApp('authenticated');
  await pressButton('Edit');
  await pressButton(/^Delete/);
  authenticate.mockResolvedValue('failed');
  await leaveAndReturn();

  await pressButton('Sign in with email');
  await pressButton('Continue');

  await screen.findByText('Continue with email');
  expect(screen.queryByText('Delete this entry?')).toBeNull();
});

test('a notification tap waits behind the lock', async () => {
  const { services, unlockApp } = await startLockedApp('cancelled');

  await act(async () =>
    services.notifications.dispatchTap({ action: 'liked', targetId: 'entry-1' }),
  );
  expect(navigationRef.getCurrentRoute()?.name).toBe('Today');

  await unlockApp();
  expect(navigationRef.getCurrentRoute()?.name).toBe('PostDetail');
});

test.each([
  ['unavailable', /no passcode/],
  ['failed', /couldn't confirm/],
] as const)('the result %s keeps the lock and says what to do', async (result, expectedMessage) => {
  await startLockedApp(result);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.queryByText(DRAFT_ITEM)).toBeNull();
});

test('after the passcode is removed, an emailed code opens the journal with its unsent draft', async () => {
  await startLockedApp('unavailable');
  stubApi({ 'POST /auth/code': null, 'POST /auth/verify': TEST_TOKENS });

  await pressButton('Sign in with email');
  await pressButton('Continue');
  await pressButton('Continue with email');
  await fireEventAsync.changeText(screen.getByLabelText('Email'), 'maya@example.com');
  await pressButton('Send code');
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), '482913');

  expect(await screen.findByText(DRAFT_ITEM)).toBeVisible();
});
