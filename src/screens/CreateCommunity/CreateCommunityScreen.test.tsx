import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildCommunity } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import { CreateCommunityScreen } from './CreateCommunityScreen';

jest.useFakeTimers();

function typeName(name: string) {
  return fireEventAsync.changeText(screen.getByLabelText('Name'), name);
}

async function renderAfterFailedAttempt() {
  stubApi({ 'POST /communities': buildProblem(503, 'unavailable') });
  const view = await renderScreen('CreateCommunity', CreateCommunityScreen);
  await typeName('Choir');
  await pressButton('Create community');
  await screen.findByText(/busy right now/);
  const community = buildCommunity();
  stubApi({ 'POST /communities': community, 'PATCH /communities/:id': community });
  return view;
}

test('a new community needs approval to join by default', async () => {
  await renderScreen('CreateCommunity', CreateCommunityScreen);

  expect(screen.getByRole('radio', { name: 'By approval' })).toBeChecked();
});

test.each([
  [' Us ', /at least 3 characters/],
  ['a'.repeat(41), /limit of 40 characters/],
])('the name "%s" is refused with its limit', async (name, expectedError) => {
  await renderScreen('CreateCommunity', CreateCommunityScreen);
  await typeName(name);

  await pressButton('Create community');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
  expect(listRequests('POST /communities')).toEqual([]);
});

test('a retry sends the same client id and values', async () => {
  const { onNavigate } = await renderAfterFailedAttempt();

  await pressButton('Create community');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Tabs', expect.anything()));
  const [firstRequest, secondRequest] = listRequests('POST /communities');
  expect(firstRequest.body).toMatchObject({ name: 'Choir', clientId: expect.any(String) });
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('an edit between two attempts is applied to the created community', async () => {
  const { onNavigate } = await renderAfterFailedAttempt();

  await typeName('Harbor Choir');
  await pressButton('Create community');

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(listRequests('PATCH /communities/:id')).toMatchObject([
    { body: { name: 'Harbor Choir' } },
  ]);
});

test('the new community opens in the Communities tab', async () => {
  const { onNavigate } = await renderAfterFailedAttempt();

  await pressButton('Create community');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Tabs', {
      screen: 'CommunitiesTab',
      params: { screen: 'CommunityHome', params: { communityId: expect.any(String) } },
    }),
  );
});

test('closing with typed text asks first', async () => {
  await renderScreen('CreateCommunity', CreateCommunityScreen);
  await typeName('Choir');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
