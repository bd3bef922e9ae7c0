import { screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { listRequests, stubApi } from '../../../test/stubApi';
import { stubUploads } from '../../../test/stubUploads';
import { EditProfileScreen } from './EditProfileScreen';

beforeEach(() => stubApi({ 'PATCH /me': buildUser() }));

async function renderWithPickedPhoto() {
  const { services } = await renderScreen('EditProfile', EditProfileScreen);
  services.mediaPicker.pickMedia.mockResolvedValue({
    status: 'picked',
    media: [services.files.addPhoto()],
    rejections: [],
  });
  await pressButton('Add a photo');
  await pressButton('Choose from library');
  return services;
}

async function saveAndGetBody() {
  await pressButton('Save');
  await waitFor(() => expect(listRequests('PATCH /me')).toHaveLength(1));
  return listRequests('PATCH /me')[0].body;
}

test('Save uploads the picked photo and makes it the avatar', async () => {
  const { files } = await renderWithPickedPhoto();
  const { mediaByClientId } = stubUploads(files);

  const { avatarMediaId } = await saveAndGetBody();

  expect([...mediaByClientId.values()]).toMatchObject([{ id: avatarMediaId }]);
});

test('a failed upload says why, and keeps the photo for another Save', async () => {
  await renderWithPickedPhoto();

  await pressButton('Save');

  expect(await screen.findByText(/We can't reach Threefold/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Change photo' })).toBeEnabled();
  expect(listRequests('PATCH /me')).toEqual([]);
});

test('discarding the form deletes the picked file', async () => {
  const { files } = await renderWithPickedPhoto();

  await pressButton('Close');
  await pressButton('Discard');

  await waitFor(() => expect(files.fileNames.size).toBe(0));
});

test('removing the saved avatar sends null', async () => {
  await renderScreen('EditProfile', EditProfileScreen, {
    user: buildUser({ avatarUrl: '/media/1' }),
  });
  await pressButton('Change photo');
  await pressButton('Remove photo');

  expect(await saveAndGetBody()).toMatchObject({ avatarMediaId: null });
});
