import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderWithProviders } from '../../../test/render';
import { setServerReachable, stubApi } from '../../../test/stubApi';
import { ContactRow } from './ContactRow';

beforeEach(() => stubApi({ 'GET /legal/terms': { contactEmail: 'help@example.org' } }));

function pressContact() {
  return userEvent.press(screen.getByRole('button', { name: 'Contact us' }));
}

test("opens an email to the operator's address", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderWithProviders(<ContactRow />);

  await pressContact();

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith('mailto:help@example.org'));
});

test('copies the address on a phone without a mail app', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no activity handles mailto'));
  const { services } = await renderWithProviders(<ContactRow />);

  await pressContact();

  await screen.findByText(/Copied our address/);
  expect(services.clipboard.copyText).toHaveBeenCalledWith('help@example.org');
});

test('says so when the address cannot be loaded', async () => {
  await renderWithProviders(<ContactRow />);
  setServerReachable(false);

  await pressContact();

  expect(await screen.findByText(/can't reach Threefold/)).toBeOnTheScreen();
});
