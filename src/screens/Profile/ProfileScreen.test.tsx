import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../../test/render';
import { buildBadges, buildProfile } from '../../../test/socialBuilders';
import { stubApi } from '../../../test/stubApi';
import { ProfileScreen } from './ProfileScreen';

async function renderProfile(followRequestCount: number) {
  stubApi({
    'GET /users/:id': buildProfile(),
    'GET /users/:id/entries': { results: [] },
    'GET /me/badges': buildBadges({ followRequestCount }),
  });
  const view = await renderScreen('Profile', ProfileScreen);
  await screen.findByText('Good things gather here');
  return view;
}

test('waiting follow requests open from the profile', async () => {
  const { onNavigate } = await renderProfile(2);

  await pressButton('Follow requests, 2 waiting');

  expect(onNavigate).toHaveBeenCalledWith('FollowRequests', undefined);
});

test('a follow request that no notification announced shows on return', async () => {
  const { navigationRef } = await renderProfile(0);
  await act(async () => navigationRef.dispatch(StackActions.push(PREVIOUS_ROUTE_NAME)));
  stubApi({ 'GET /me/badges': buildBadges({ followRequestCount: 1 }) });

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText('Follow requests')).toBeOnTheScreen();
});
