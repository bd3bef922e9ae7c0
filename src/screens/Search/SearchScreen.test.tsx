import { fireEvent, screen } from '@testing-library/react-native';

import { buildCommunity, buildUser } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { buildListedUser } from '../../../test/socialBuilders';
import { stubApi } from '../../../test/stubApi';
import { SearchScreen } from './SearchScreen';

test('the current user is listed without a follow button', async () => {
  stubApi({ 'GET /users': { results: [buildListedUser(buildUser()), buildListedUser()] } });
  await renderScreen('Search', SearchScreen);

  fireEvent.changeText(screen.getByRole('searchbox'), 'a');

  await screen.findByText('Maya Chen');
  expect(screen.getAllByText('Follow')).toHaveLength(1);
});

test('a community result opens its home', async () => {
  const community = buildCommunity();
  stubApi({ 'GET /communities': { results: [community] } });
  const { onNavigate } = await renderScreen('Search', SearchScreen, {
    params: { scope: 'communities' },
  });
  fireEvent.changeText(screen.getByRole('searchbox'), 'walk');

  await pressButton(community.name);

  expect(onNavigate).toHaveBeenCalledWith('CommunityHome', { communityId: community.id });
});

test("the copied invitation names the user's handle", async () => {
  const { services } = await renderScreen('Search', SearchScreen);

  await pressButton('Copy an invitation');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(expect.stringContaining('@maya'));
});

test('a community search without results leads to creating one', async () => {
  stubApi({ 'GET /communities': { results: [] } });
  const { onNavigate } = await renderScreen('Search', SearchScreen, {
    params: { scope: 'communities' },
  });
  fireEvent.changeText(screen.getByRole('searchbox'), 'choir');

  await pressButton('Create a community');

  expect(onNavigate).toHaveBeenCalledWith('CreateCommunity', undefined);
});
