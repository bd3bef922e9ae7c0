import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildEntry } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { stubJournal } from '../../../test/stubJournal';
import { ShareEntryScreen } from './ShareEntryScreen';

const DATE = '2026-01-15';

function renderShareEntry(date = DATE) {
  stubJournal([buildEntry({ date: DATE, items: ['Warm bread', 'A secret'], emotion: 'sad' })]);
  return renderScreen('ShareEntry', ShareEntryScreen, { params: { date } });
}

async function omitSecondItem() {
  await fireEventAsync.press(await screen.findByRole('switch', { name: 'Second gratitude' }));
}

test('the captured image goes to the share sheet', async () => {
  const { services } = await renderShareEntry();

  await pressButton('Share image');

  expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
    uri: 'file:///captures/view.png',
    mimeType: 'image/png',
  });
});

test('an omitted item is not in the image', async () => {
  await renderShareEntry();

  await omitSecondItem();

  expect(screen.getByTestId('entry-image')).toHaveTextContent(/Warm bread/);
  expect(screen.getByTestId('entry-image')).not.toHaveTextContent(/A secret/);
});

test('the emotion can be left out of the image', async () => {
  await renderShareEntry();
  const emotionSwitch = await screen.findByRole('switch', { name: 'Mood' });
  const queryFace = () => screen.queryByTestId('emotion-face', { includeHiddenElements: true });
  expect(queryFace()).not.toBeNull();

  await fireEventAsync.press(emotionSwitch);

  expect(queryFace()).toBeNull();
});

test('the last included item cannot be omitted', async () => {
  await renderShareEntry();

  await omitSecondItem();

  expect(screen.getByRole('switch', { name: 'First gratitude' })).toBeDisabled();
});

test('a failed capture says so and can be tried again', async () => {
  const { services } = await renderShareEntry();
  services.viewCapture.capturePng.mockRejectedValueOnce(new Error('the disk is full'));

  await pressButton('Share image');

  expect(screen.getByText(/couldn't share the image/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
});

test('a date without an entry is not available', async () => {
  await renderShareEntry('2026-01-14');

  expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
});
