import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import { navigationRef } from '../../navigation/navigationRef';

const user = buildUser();

async function typeConfirmation(text: string) {
  const { services } = await renderApp({ user });
  await screen.findByRole('tab', { name: 'Profile' });
  await act(async () => navigationRef.navigate('DeleteAccount'));
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text),
  );
  return services;
}

function getDeleteButton() {
  return screen.getByRole('button', { name: 'Delete my account' });
}

test('another word does not enable deletion', async () => {
  await typeConfirmation('DELET');

  expect(getDeleteButton()).toBeDisabled();
});

test('case and surrounding spaces are ignored', async () => {
  await typeConfirmation('Delete ');

  expect(getDeleteButton()).toBeEnabled();
});

test('the export is offered first', async () => {
  await typeConfirmation('');

  await userEvent.press(screen.getByRole('button', { name: 'Export my journal' }));

  expect(await screen.findByRole('button', { name: 'Start export' })).toBeOnTheScreen();
});

test('deletion signs out and erases the account from the device', async () => {
  stubApi({
    'DELETE /me': null,
    'POST /auth/sign-out': buildProblem(401, 'unauthenticated'),
    'POST /auth/refresh': buildProblem(401, 'unauthenticated'),
  });
  const { files, keystore, storage } = await typeConfirmation('DELETE');
  files.addPhoto();

  await userEvent.press(getDeleteButton());

  await screen.findByText(/Your account is deleted/);
  expect(listRequests('DELETE /me')).toHaveLength(1);
  expect(await keystore.getSecret('tokens')).toBeNull();
  expect(await files.listFileNames()).toEqual([]);
  expect((await storage.getAllKeys()).join()).not.toContain(user.id);
});

test('a failed deletion says so and keeps the user signed in', async () => {
  stubApi({ 'DELETE /me': buildProblem(503, 'unavailable') });
  const { keystore } = await typeConfirmation('DELETE');

  await userEvent.press(getDeleteButton());

  expect(await screen.findByText(/Threefold is busy/)).toBeOnTheScreen();
  expect(await keystore.getSecret('tokens')).not.toBeNull();
});
