import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

test('the counter counts an emoji as one character', () => {
  render(<TextField label="Note" value="🥰🥰🥰" maxLength={3} />);

  fireEvent(screen.getByLabelText('Note'), 'focus');

  expect(screen.getByText('3 / 3')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('text over the limit is flagged', () => {
  render(<TextField label="Note" value="abcde" maxLength={3} />);

  expect(screen.getByRole('alert')).toHaveTextContent("That's 2 over the limit of 3 characters.");
});

test('the native input gets no limit, so it truncates no pasted text', () => {
  render(<TextField label="Note" value="" maxLength={3} />);

  expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
});

test('an error replaces the hint', () => {
  render(<TextField label="Note" value="" hint="A hint" error="An error" />);

  expect(screen.getByRole('alert')).toHaveTextContent('An error');
  expect(screen.queryByText('A hint')).toBeNull();
});

test('an error is announced to screen readers', () => {
  render(<TextField label="Name" value="" error="Enter your name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter your name.');
});
