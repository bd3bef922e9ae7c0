import { screen, userEvent } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderWithProviders } from '../../../test/render';
import { listRequests, stubApi } from '../../../test/stubApi';
import { PrivateAccountRow } from './PrivateAccountRow';

async function toggleAccount({ isPrivate }: { isPrivate: boolean }) {
  stubApi({ 'PATCH /me': buildUser({ isPrivate: !isPrivate }) });
  await renderWithProviders(<PrivateAccountRow />, { user: buildUser({ isPrivate }) });
  await userEvent.press(screen.getByRole('switch'));
}

test('going private needs no confirmation', async () => {
  await toggleAccount({ isPrivate: false });

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('going public is sent only after a confirmation', async () => {
  await toggleAccount({ isPrivate: true });
  expect(listRequests('PATCH /me')).toEqual([]);

  await pressButton('Go public');

  await screen.findByRole('switch', { checked: false });
  expect(listRequests('PATCH /me')).toMatchObject([{ body: { isPrivate: false } }]);
});
