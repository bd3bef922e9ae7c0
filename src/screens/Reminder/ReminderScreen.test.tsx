import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../test/render';
import { ReminderScreen } from './ReminderScreen';

test('reminders follow the chosen time', async () => {
  const { services } = await renderScreen('Reminder', ReminderScreen);
  await fireEventAsync.press(screen.getByRole('switch'));

  await fireEventAsync(screen.getByTestId('time-picker'), 'change', { hour: 7, minute: 30 });

  await waitFor(() =>
    expect(services.notifications.reminders[0].fireAt.toTimeString()).toMatch(/^07:30:00/),
  );
});

test('a refused permission says how to allow the reminder', async () => {
  const { services } = await renderScreen('Reminder', ReminderScreen);
  services.notifications.permissionAnswer = 'denied';

  await fireEventAsync.press(screen.getByRole('switch'));

  expect(screen.getByText(/Allow notifications in your phone's settings/)).toBeOnTheScreen();
});
