import { act, screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/render';
import { buildPrefs } from '../../../test/socialBuilders';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import { serverEvents } from '../../store/realtime/socketSlice';
import { NotificationsSection } from './NotificationsSection';

const UPDATE_PREFS = 'PATCH /me/notification-prefs';

async function renderSection() {
  stubApi({ 'GET /me/notification-prefs': buildPrefs() });
  const { store } = await renderWithProviders(<NotificationsSection />);
  return { store, likesSwitch: await screen.findByRole('switch', { name: 'Likes' }) };
}

test('a change sends only the changed field', async () => {
  const { likesSwitch } = await renderSection();
  stubApi({ [UPDATE_PREFS]: buildPrefs({ like: false }) });

  await userEvent.press(likesSwitch);

  expect(listRequests(UPDATE_PREFS).map(request => request.body)).toEqual([{ like: false }]);
});

test('a failed change rolls back and says why', async () => {
  const { likesSwitch } = await renderSection();
  stubApi({ [UPDATE_PREFS]: buildProblem(503, 'unavailable') });

  await userEvent.press(likesSwitch);

  await screen.findByText(/Threefold is busy/);
  expect(likesSwitch).toBeChecked();
});

test('of two prefs:updated events, the newer one applies in any order', async () => {
  const { store, likesSwitch } = await renderSection();
  const newerPrefs = buildPrefs({ like: false, updatedAt: '2026-01-17T12:00:00Z' });
  const olderPrefs = buildPrefs({ like: true, updatedAt: '2026-01-16T12:00:00Z' });

  await act(async () => {
    store.dispatch(serverEvents['prefs:updated'](newerPrefs));
    store.dispatch(serverEvents['prefs:updated'](olderPrefs));
  });

  expect(likesSwitch).not.toBeChecked();
});
