import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Composer } from './Composer';

function renderComposer(value: string) {
  const onSend = jest.fn();
  render(
    <Composer
      label="Message"
      value={value}
      maxLength={5}
      onChangeText={jest.fn()}
      onSend={onSend}
    />,
  );
  return onSend;
}

test('Send passes the trimmed text', () => {
  const onSend = renderComposer(' hello\n');

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(onSend).toHaveBeenCalledWith('hello');
});

test('blank text cannot be sent', () => {
  renderComposer(' \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('text over the limit is flagged and cannot be sent', () => {
  renderComposer('hello!');

  expect(screen.getByRole('alert')).toHaveTextContent(/limit of 5 characters/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test.each([
  [1, 44],
  [2, 66],
  [3, 66],
])('an empty input at font scale %d is one line high', (fontScale, expectedHeight) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  renderComposer('');

  expect(screen.getByLabelText('Message')).toHaveStyle({ height: expectedHeight });
});
