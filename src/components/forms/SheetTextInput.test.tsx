import BottomSheet from '@gorhom/bottom-sheet';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { SheetTextInput } from './SheetTextInput';

function NoteSheet({ value }: { value: string }) {
  return (
    <BottomSheet>
      <SheetTextInput aria-label="Note" value={value} />
    </BottomSheet>
  );
}

test('typed text shows before the value arrives', () => {
  render(<NoteSheet value="" />);

  fireEvent.changeText(screen.getByLabelText('Note'), 'Rain');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rain');
});

test('the value controls the input again once it has arrived', () => {
  render(<NoteSheet value="" />);
  fireEvent.changeText(screen.getByLabelText('Note'), 'Rain');
  screen.rerender(<NoteSheet value="Rain" />);

  screen.rerender(<NoteSheet value="" />);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});
