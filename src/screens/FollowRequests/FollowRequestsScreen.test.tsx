import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../../test/render';
import { buildListedUser } from '../../../test/socialBuilders';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import { FollowRequestsScreen } from './FollowRequestsScreen';

const requester = buildListedUser();

/** Shows one request. The next fetch finds none. */
async function renderRequests() {
  stubApi({ 'GET /follow-requests': { results: [requester] } });
  const view = await renderScreen('FollowRequests', FollowRequestsScreen);
  await screen.findByText('Rosa Diaz');
  stubApi({ 'GET /follow-requests': { results: [] } });
  return view;
}

test('a declined request leaves the list', async () => {
  stubApi({ 'DELETE /follow-requests/:id': null });
  await renderRequests();

  await pressButton('Decline Rosa Diaz');

  await screen.findByText('No requests waiting');
  const expectedRequests = [{ params: { id: requester.id } }];
  expect(listRequests('DELETE /follow-requests/:id')).toMatchObject(expectedRequests);
});

test('approving a cancelled request says so and removes it', async () => {
  stubApi({ 'POST /follow-requests/:id/approve': buildProblem(404, 'not_found') });
  await renderRequests();

  await pressButton('Approve Rosa Diaz');

  expect(await screen.findByText("This isn't available anymore.")).toBeOnTheScreen();
  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});

test('a request that was cancelled meanwhile is gone on return', async () => {
  const { navigationRef } = await renderRequests();
  await act(async () => navigationRef.dispatch(StackActions.push(PREVIOUS_ROUTE_NAME)));

  await act(async () => navigationRef.goBack());

  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});
