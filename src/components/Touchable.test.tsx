import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { PRESS_DELAY_MS, Touchable } from './Touchable';

jest.useFakeTimers();

function holdButton(durationMs: number) {
  const event = { persist: () => {}, nativeEvent: {}, currentTarget: { measure: () => {} } };
  fireEvent(screen.getByRole('button'), 'responderGrant', event);
  act(() => jest.advanceTimersByTime(durationMs));
}

test('a touch that may still become a scroll does not dim the control', () => {
  render(<Touchable />);

  holdButton(PRESS_DELAY_MS - 1);

  expect(screen.getByRole('button')).not.toHaveStyle({ opacity: 0.8 });
});

test('a held control is dimmed', () => {
  render(<Touchable />);

  holdButton(PRESS_DELAY_MS);

  expect(screen.getByRole('button')).toHaveStyle({ opacity: 0.8 });
});
