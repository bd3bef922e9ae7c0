import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeServices } from '../test/fakes/createFakeServices';
import { renderApp } from '../test/renderApp';
import { buildProblem, stubApi } from '../test/stubApi';
import { openStore } from './store/openStore';
import { themePreferenceChanged } from './store/settingsSlice';

test('a signed-out device starts on Welcome and hides the splash', async () => {
  const { services } = await renderApp({ user: null });

  expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
  expect(services.splash.hide).toHaveBeenCalled();
});

test('an account without a profile starts on Profile setup', async () => {
  stubApi({ 'GET /me': buildProblem(403, 'profile_required') });

  await renderApp();

  expect(await screen.findByText('Make it yours')).toBeOnTheScreen();
});

test('tabs show their unread counts, up to 99+', async () => {
  stubApi({
    'GET /me/badges': {
      unreadNotificationCount: 0,
      followRequestCount: 0,
      unreadConversationMessageCount: 2,
      unreadCommunityMessageCount: 100,
    },
  });

  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Communities, 99+ unread' })).toBeOnTheScreen();
});

test('the Theme setting also applies to what the system draws', async () => {
  const { services } = await renderApp({ user: null });
  await screen.findByText('Continue with email');
  const { store } = await openStore(services);

  await act(async () => store.dispatch(themePreferenceChanged('dark')));

  expect(services.appearance.setColorScheme.mock.calls).toEqual([['system'], ['dark']]);
});

describe('when the keystore fails once at start', () => {
  async function renderFailedStart() {
    const services = createFakeServices();
    jest.spyOn(services.keystore, 'getSecret').mockRejectedValueOnce(new Error('keystore locked'));
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ services, user: null });
    await screen.findByText('Something went wrong');
    return services;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('the error is reported', async () => {
    const services = await renderFailedStart();

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(new Error('keystore locked'));
  });

  test('the splash does not cover the error', async () => {
    const services = await renderFailedStart();

    expect(services.splash.hide).toHaveBeenCalled();
  });

  test('Try again starts the app', async () => {
    await renderFailedStart();

    await fireEventAsync.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('Continue with email')).toBeOnTheScreen();
  });
});
