import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { listRequests, stubApi } from '../../../test/stubApi';
import { stubCommunity } from '../../../test/stubCommunity';
import { generatedApi, type Community } from '../../services/api/generated';
import { CommunitySettingsScreen } from './CommunitySettingsScreen';

jest.useFakeTimers();

function renderSettings({ id: communityId }: Community) {
  return renderScreen('CommunitySettings', CommunitySettingsScreen, { params: { communityId } });
}

async function typeName(name: string) {
  await fireEventAsync.changeText(await screen.findByLabelText('Name'), name);
}

test('a Co-Leader gets no form', async () => {
  await renderSettings(stubCommunity('coleader'));

  expect(await screen.findByText('For the Leader')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('saving a new name leaves the cover unchanged', async () => {
  const community = stubCommunity('leader', { coverUrl: '/media/1' });
  stubApi({ 'PATCH /communities/:id': community });
  await renderSettings(community);

  await typeName(' Harbor Choir ');
  await pressButton('Save');

  await screen.findByText('Community saved');
  const [{ body }] = listRequests('PATCH /communities/:id');
  expect(body).toEqual({ name: 'Harbor Choir', description: '', joinMode: 'open' });
});

test('a change from another device updates only the unedited fields', async () => {
  const community = stubCommunity('leader', { joinMode: 'open' });
  const { store } = await renderSettings(community);
  await typeName('Harbor Choir');

  stubCommunity('leader', { id: community.id, joinMode: 'approval' });
  await act(async () => store.dispatch(generatedApi.util.invalidateTags(['communities'])));

  await screen.findByRole('radio', { name: 'By approval', checked: true });
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbor Choir');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a community is opened to all only after a confirmation', async () => {
  await renderSettings(stubCommunity('leader', { joinMode: 'approval' }));
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Open to all' }));
  await pressButton('Save');
  await screen.findByText(/read every earlier post/);
  expect(listRequests('PATCH /communities/:id')).toEqual([]);

  await pressButton('Open');

  expect(listRequests('PATCH /communities/:id')).toMatchObject([{ body: { joinMode: 'open' } }]);
});

test('unsaved changes block a transfer, which would discard them', async () => {
  await renderSettings(stubCommunity('leader'));

  await typeName('Harbor Choir');

  expect(screen.getByRole('button', { name: 'Transfer leadership' })).toBeDisabled();
});

test('deletion first says that the posts become private', async () => {
  await renderSettings(stubCommunity('leader'));

  await pressButton('Delete community');

  expect(await screen.findByText(/Your posts and theirs become private/)).toBeOnTheScreen();
  expect(listRequests('DELETE /communities/:id')).toEqual([]);
});
