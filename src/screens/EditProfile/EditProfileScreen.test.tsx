import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../../test/render';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import { EditProfileScreen } from './EditProfileScreen';

jest.useFakeTimers();

async function renderWithEditedBio(bio: string) {
  const view = await renderScreen('EditProfile', EditProfileScreen);
  await fireEventAsync.changeText(screen.getByLabelText('Bio'), bio);
  return view;
}

test('Save is disabled until something changes', async () => {
  await renderScreen('EditProfile', EditProfileScreen);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Save updates the user and closes the screen', async () => {
  stubApi({ 'PATCH /me': ({ body }) => buildUser(body) });
  const { navigationRef, store } = await renderWithEditedBio(' Walks and soup. ');

  await pressButton('Save');

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME));
  expect(store.getState().session.user?.bio).toBe('Walks and soup.');
});

test('Save sends only the edited field', async () => {
  stubApi({ 'PATCH /me': ({ body }) => buildUser(body) });
  await renderWithEditedBio('Walks and soup.');

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(listRequests('PATCH /me').map(({ body }) => body)).toEqual([{ bio: 'Walks and soup.' }]);
});

test('a bio over the limit is not sent', async () => {
  await renderWithEditedBio('a'.repeat(161));

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/limit of 160 characters/);
  expect(listRequests('PATCH /me')).toEqual([]);
});

test('a failed save says why and keeps the text', async () => {
  stubApi({ 'PATCH /me': buildProblem(500, 'internal_error') });
  await renderWithEditedBio('Walks and soup.');

  await pressButton('Save');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Walks and soup.');
});

test.each([
  ['Keep editing', 'EditProfile'],
  ['Discard', PREVIOUS_ROUTE_NAME],
])('closing with changes and choosing "%s" ends on %s', async (answer, expectedRouteName) => {
  const { navigationRef } = await renderWithEditedBio('Walks and soup.');

  await pressButton('Close');
  await pressButton(answer);

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRouteName);
});
