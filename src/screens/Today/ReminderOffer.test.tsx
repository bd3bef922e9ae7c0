import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/pressButton';
import { renderWithProviders } from '../../../test/render';
import { buildVersion, getPastDate } from '../../../test/stubJournal';
import { saveDraft } from '../../store/journal/entryThunks';
import { ReminderOffer } from './ReminderOffer';

const OFFER_TITLE = 'Make it a habit';

async function renderAfterFirstEntry() {
  const device = await renderWithProviders(<ReminderOffer />);
  await act(() => device.store.dispatch(saveDraft(getPastDate(0), buildVersion())));
  return device;
}

test('there is no offer before the first entry', async () => {
  await renderWithProviders(<ReminderOffer />);

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});

test('accepting schedules the reminder and opens its screen', async () => {
  const { services, onNavigate } = await renderAfterFirstEntry();

  await pressButton('Remind me');

  await waitFor(() => expect(services.notifications.reminders).not.toEqual([]));
  expect(onNavigate).toHaveBeenCalledWith('Reminder', undefined);
});

test('a declined offer does not return after a restart', async () => {
  const { services, killApp } = await renderAfterFirstEntry();
  await pressButton('Not now');
  await killApp();

  await renderWithProviders(<ReminderOffer />, { services });

  expect(screen.queryByText(OFFER_TITLE)).toBeNull();
});
