import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildMedia } from '../../../test/builders';
import { createDeferred } from '../../../test/createDeferred';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { stubJournal } from '../../../test/stubJournal';
import type { PickResult } from '../../platform/mediaPicker';
import { EntryEditorScreen } from './EntryEditorScreen';

async function renderEditor(mediaCount = 0) {
  const entry = buildEntry({ media: Array.from({ length: mediaCount }, () => buildMedia()) });
  stubJournal([entry]);
  const { services } = await renderScreen('EntryEditor', EntryEditorScreen, {
    params: { date: entry.date },
  });
  const pick = createDeferred<PickResult>();
  services.mediaPicker.pickMedia.mockReturnValue(pick.promise);
  await screen.findByText(`${mediaCount} / 4`);
  return { ...services, finishPick: (result: PickResult) => act(async () => pick.resolve(result)) };
}

describe('the limit of four', () => {
  test('the library offers only the remaining count', async () => {
    const { mediaPicker } = await renderEditor(3);

    await pressButton('Library');

    expect(mediaPicker.pickMedia).toHaveBeenCalledWith({
      source: 'library',
      kind: 'mixed',
      maxCount: 1,
    });
  });

  test('a full entry offers no source', async () => {
    await renderEditor(4);

    expect(screen.queryByRole('button', { name: /Library|Camera/ })).toBeNull();
  });

  test('an entry past the limit says how many to remove', async () => {
    await renderEditor(6);

    expect(screen.getByRole('alert')).toHaveTextContent('Remove 2 to save this entry.');
  });
});

describe('picking', () => {
  test('the camera can record a video', async () => {
    const { mediaPicker } = await renderEditor();

    await pressButton('Camera');
    await pressButton(/Record a video/);

    expect(mediaPicker.pickMedia).toHaveBeenCalledWith({ source: 'camera', kind: 'video' });
  });

  test.each([
    ['video', 'tooLong', /limit is 60 seconds/],
    ['video', 'tooLarge', /limit is 100 MB/],
    ['photo', 'tooLarge', /limit is 10 MB/],
    ['photo', 'unreadable', /couldn't be read/],
  ] as const)(
    'a %s refused as %s says why and the rest are kept',
    async (kind, reason, message) => {
      const { files, finishPick } = await renderEditor();
      await pressButton('Library');

      await finishPick({
        status: 'picked',
        media: [files.addPhoto()],
        rejections: [{ kind, reason }],
      });

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByText('1 / 4')).toBeOnTheScreen();
    },
  );

  test('a denied permission is explained, with a link to Settings', async () => {
    const { systemSettings, finishPick } = await renderEditor();
    await pressButton('Library');
    await finishPick({ status: 'permissionDenied' });
    expect(screen.getByText(/needs access to your photos/)).toBeOnTheScreen();

    await pressButton('Open Settings');

    expect(systemSettings.open).toHaveBeenCalledTimes(1);
  });

  test('removing a picked photo deletes its file', async () => {
    const { files, finishPick } = await renderEditor();
    await pressButton('Library');
    await finishPick({ status: 'picked', media: [files.addPhoto()], rejections: [] });

    await pressButton('Remove photo');
    await pressButton('Remove');

    await waitFor(() => expect(files.fileNames.size).toBe(0));
  });
});

describe('while a video is being compressed', () => {
  test('Save is disabled', async () => {
    await renderEditor();

    await pressButton('Library');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('typed text is kept', async () => {
    const { files, finishPick } = await renderEditor();
    await pressButton('Library');

    await fireEventAsync.changeText(screen.getByLabelText('Gratitude 2'), 'Rain');
    await finishPick({ status: 'picked', media: [files.addVideo()], rejections: [] });

    expect(screen.getByLabelText('Gratitude 2')).toHaveDisplayValue('Rain');
  });

  test('closing the editor asks before it discards the video', async () => {
    const { files, finishPick } = await renderEditor();
    await pressButton('Library');

    await pressButton('Close');
    expect(await screen.findByText(/is still being added/)).toBeOnTheScreen();
    await pressButton('Discard changes');
    await finishPick({ status: 'picked', media: [files.addVideo()], rejections: [] });

    await waitFor(() => expect(files.fileNames.size).toBe(0));
  });
});
