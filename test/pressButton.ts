import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the button once it appears. The handler is not awaited, as it may wait for a dialog. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}
