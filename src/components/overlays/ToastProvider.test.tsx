import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { useToast } from '../../hooks/useToast';
import { Button } from '../Button';
import { ToastProvider } from './ToastProvider';

function SaveButton() {
  const showToast = useToast();
  return <Button label="Save" onPress={() => showToast('Saved')} />;
}

jest.useFakeTimers();

test('a toast shows for three seconds', () => {
  render(<SaveButton />, { wrapper: ToastProvider });
  fireEvent.press(screen.getByRole('button'));

  act(() => jest.advanceTimersByTime(2999));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Saved')).toBeNull();
});
