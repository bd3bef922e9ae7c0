import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../../test/render';
import { buildListedUser } from '../../../test/socialBuilders';
import { stubApi } from '../../../test/stubApi';
import { FollowListScreen } from './FollowListScreen';

test('a user who was followed on another screen is listed on return', async () => {
  stubApi({ 'GET /users/:id/following': { results: [] } });
  const { navigationRef } = await renderScreen('FollowList', FollowListScreen, {
    params: { userId: buildUser().id, kind: 'following' },
  });
  await screen.findByText('Not following anyone yet');
  await act(async () => navigationRef.dispatch(StackActions.push(PREVIOUS_ROUTE_NAME)));
  stubApi({ 'GET /users/:id/following': { results: [buildListedUser()] } });

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText('Rosa Diaz')).toBeOnTheScreen();
});
