import { act, renderAsync, screen } from '@testing-library/react-native';

import { buildPushMessage } from '../test/buildPushMessage';
import { renderApp } from '../test/renderApp';
import { startTestProcess } from '../test/startTestStore';
import { buildProblem, listRequests, stubApi } from '../test/stubApi';
import { App } from './App';
import { registerApp } from './registerApp';
import { runBackgroundTask } from './runBackgroundTask';
import { openStore } from './store/openStore';

const MISSED_ROUTE = 'GET /me/push-messages';

test('the registered task displays a missed push while no component is mounted', async () => {
  stubApi({ [MISSED_ROUTE]: { results: [buildPushMessage()] } });
  const { services } = await startTestProcess();
  services.notifications.permission = 'granted';
  registerApp(services);
  const [task] = services.backgroundFetch.registerTask.mock.calls[0];

  await task();

  expect(services.notifications.displayed).toHaveLength(1);
});

test('the task requests nothing while signed out', async () => {
  const { services } = await startTestProcess({ user: null });

  await runBackgroundTask(services);

  expect(listRequests(MISSED_ROUTE)).toEqual([]);
});

test('callers that start at the same time get the same store', async () => {
  const { services } = await startTestProcess();

  const [first, second] = await Promise.all([openStore(services), openStore(services)]);

  expect(second.store).toBe(first.store);
});

test('the task and a remounted app share one token refresh', async () => {
  const newTokens = { accessToken: 'access-2', refreshToken: 'refresh-2' };
  const { services } = await renderApp();
  await screen.findByRole('tab', { name: 'Today' });
  await screen.unmountAsync();
  const listResults = ({ accessToken }: { accessToken?: string }) =>
    accessToken === newTokens.accessToken ? { results: [] } : buildProblem(401, 'unauthenticated');
  stubApi({
    'POST /auth/refresh': newTokens,
    'GET /me/entry-dates': listResults,
    [MISSED_ROUTE]: listResults,
  });

  const task = runBackgroundTask(services);
  await renderAsync(<App services={services} />);
  await act(() => task);

  expect(await screen.findByText('0-day streak')).toBeOnTheScreen();
  expect(listRequests('POST /auth/refresh')).toHaveLength(1);
});
