import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../test/builders';
import { renderWithProviders } from '../../../test/render';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import { AppearanceSection } from './AppearanceSection';
import { DefaultVisibilityRow } from './DefaultVisibilityRow';
import { FirstDayOfWeekRow } from './FirstDayOfWeekRow';

async function chooseOption(rowTitle: string, optionLabel: string) {
  await fireEventAsync.press(screen.getByText(rowTitle));
  await fireEventAsync.press(await screen.findByRole('radio', { name: optionLabel }));
}

test('choosing a theme stores it', async () => {
  const { store } = await renderWithProviders(<AppearanceSection />);

  await chooseOption('Theme', 'Dark');

  expect(store.getState().settings.themePreference).toBe('dark');
});

test('choosing Sunday overrides the first day of the week', async () => {
  const { store } = await renderWithProviders(<FirstDayOfWeekRow />);

  await chooseOption('Week starts on', 'Sunday');

  expect(store.getState().settings.firstDayOfWeekOverride).toBe(0);
});

test('choosing a default visibility sends only that field', async () => {
  stubApi({ 'PATCH /me': ({ body }) => buildUser(body) });
  const { store } = await renderWithProviders(<DefaultVisibilityRow />);

  await chooseOption('New entries are', 'Followers');

  await waitFor(() => expect(store.getState().session.user?.defaultVisibility).toBe('followers'));
  expect(listRequests('PATCH /me')[0].body).toEqual({ defaultVisibility: 'followers' });
});

test('a failed change of the default visibility says why and shows the previous value', async () => {
  stubApi({ 'PATCH /me': buildProblem(500, 'internal_error') });
  await renderWithProviders(<DefaultVisibilityRow />);

  await chooseOption('New entries are', 'Public');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('New entries are, Private')).toBeOnTheScreen();
});
