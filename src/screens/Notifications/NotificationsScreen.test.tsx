import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { buildBadges, buildNotification } from '../../../test/socialBuilders';
import { listRequests, stubApi } from '../../../test/stubApi';
import type { Notification } from '../../services/api/generated';
import { serverEvents } from '../../store/realtime/socketSlice';
import { NotificationsScreen } from './NotificationsScreen';

async function renderNotifications(results: Notification[]) {
  stubApi({
    'GET /notifications': { results },
    'GET /me/badges': buildBadges({ unreadNotificationCount: results.length }),
    'POST /notifications/read': () => {
      const readResults = results.map(result => ({ ...result, readAt: result.createdAt }));
      stubApi({ 'GET /notifications': { results: readResults } });
    },
  });
  const view = await renderScreen('Notifications', NotificationsScreen);
  await screen.findByText(results.length > 0 ? 'Earlier' : 'All quiet for now');
  return view;
}

test('notifications are grouped under Today and Earlier', async () => {
  const recentNotification = buildNotification({ createdAt: new Date().toISOString() });

  await renderNotifications([recentNotification, buildNotification(), buildNotification()]);

  const sectionLabels = screen.getAllByText(/^(Today|Earlier)$/);
  expect(sectionLabels.map(label => label.props.children)).toEqual(['Today', 'Earlier']);
});

test.each([
  ['followed', 'UserProfile', { userId: 'target-1' }],
  ['follow_requested', 'FollowRequests', undefined],
  ['liked', 'PostDetail', { entryId: 'target-1' }],
  ['commented', 'PostDetail', { entryId: 'target-1', startsAtComments: true }],
  ['group_messaged', 'Chat', { chatId: 'target-1' }],
  ['join_requested', 'Members', { communityId: 'target-1' }],
  ['made_coleader', 'CommunityHome', { communityId: 'target-1' }],
  ['announced', 'Announcement', { announcementId: 'target-1' }],
] as const)('the action %s opens %s', async (action, expectedName, expectedParams) => {
  const { onNavigate } = await renderNotifications([
    buildNotification({ action, targetId: 'target-1' }),
  ]);

  await pressButton(/^Rosa Diaz/);

  expect(onNavigate).toHaveBeenCalledWith(expectedName, expectedParams);
});

test('a press marks only that notification as read', async () => {
  const notification = buildNotification({ summary: 'started following you' });
  await renderNotifications([notification, buildNotification()]);

  await pressButton(/started following you/);

  expect(listRequests('POST /notifications/read')).toMatchObject([
    { body: { ids: [notification.id] } },
  ]);
});

test('Mark all as read sends no ids and clears the unread state', async () => {
  await renderNotifications([buildNotification()]);

  await pressButton('Mark all as read');

  expect(await screen.findByLabelText(/^Rosa Diaz(?!.*unread)/)).toBeOnTheScreen();
  expect(listRequests('POST /notifications/read')[0].body).toEqual({});
});

test('notification:new updates the open list', async () => {
  const { store } = await renderNotifications([]);
  const notification = buildNotification();
  stubApi({ 'GET /notifications': { results: [notification] } });

  await act(async () => store.dispatch(serverEvents['notification:new'](notification)));

  expect(await screen.findByText('Rosa Diaz liked your entry')).toBeOnTheScreen();
});
