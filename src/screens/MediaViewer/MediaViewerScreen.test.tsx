import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildMedia } from '../../../test/builders';
import { FakeFileStore } from '../../../test/fakes/FakeFileStore';
import { pressButton } from '../../../test/pressButton';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../../test/render';
import { stubApi } from '../../../test/stubApi';
import type { EntryMedia } from '../../services/sync/draft';
import { appLockToggled } from '../../store/appLockSlice';
import { uploadsReset, uploadUpdated } from '../../store/uploads/uploadsSlice';
import { MediaViewerScreen } from './MediaViewerScreen';

const VIDEO = buildMedia({ kind: 'video', durationSec: 12 });

function renderViewer(media: EntryMedia[]) {
  stubApi({ 'POST /auth/refresh': { accessToken: 'access-2', refreshToken: 'refresh-2' } });
  return renderScreen('MediaViewer', MediaViewerScreen, { params: { media, initialIndex: 0 } });
}

const getPlayer = () => screen.getByTestId('video-player');

test('the tapped video plays, and shows its poster until it has loaded', async () => {
  await renderViewer([VIDEO]);
  expect(screen.getByTestId('cached-image').props.uri).toContain('size=thumbnail');

  await fireEventAsync(getPlayer(), 'load');

  expect(screen.queryByTestId('cached-image')).toBeNull();
});

test('a video reached by paging waits for a tap', async () => {
  await renderViewer([buildMedia(), VIDEO]);
  await pressButton('Next');
  expect(screen.queryByTestId('video-player')).toBeNull();

  await pressButton('Play video');

  expect(getPlayer().props.uri).toContain(VIDEO.url);
});

test('the app lock unloads a video', async () => {
  const { store } = await renderViewer([VIDEO]);

  await act(async () => store.dispatch(appLockToggled(true)));

  expect(screen.queryByTestId('video-player')).toBeNull();
});

test('paging away stops a video', async () => {
  await renderViewer([VIDEO, buildMedia()]);

  await pressButton('Next');

  expect(screen.queryByTestId('video-player')).toBeNull();
});

test('a failed video loads again with a refreshed token', async () => {
  await renderViewer([VIDEO]);

  await fireEventAsync(getPlayer(), 'error');

  expect(getPlayer().props.headers).toEqual({ Authorization: 'Bearer access-2' });
});

test('after a second failure, Retry loads the video again', async () => {
  await renderViewer([VIDEO]);
  await fireEventAsync(getPlayer(), 'error');
  await fireEventAsync(getPlayer(), 'error');
  expect(screen.getByText("We couldn't play this video.")).toBeOnTheScreen();

  await pressButton('Retry');

  expect(getPlayer()).toBeOnTheScreen();
});

test("a draft's video plays from the device", async () => {
  await renderViewer([new FakeFileStore().addVideo({ fileName: 'walk.mp4' })]);

  expect(getPlayer().props.uri).toBe('file:///media/walk.mp4');
});

test('a video plays from the server once its draft has synced', async () => {
  const fileName = 'walk.mp4';
  const { store } = await renderViewer([new FakeFileStore().addVideo({ fileName })]);

  await act(async () =>
    store.dispatch(
      uploadUpdated({ fileName, clientId: 'client-1', receivedBytes: 9, mediaId: 'media-1' }),
    ),
  );
  await act(async () => store.dispatch(uploadsReset([fileName])));

  expect(getPlayer().props.uri).toBe('https://threefold.invalid/media/media-1');
});

test('paging is off while a photo is zoomed by a pinch', async () => {
  await renderViewer([buildMedia(), VIDEO]);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }]),
  );

  await waitFor(() => expect(screen.getByTestId('media-pager')).toHaveProp('scrollEnabled', false));
});

test.each([
  [200, PREVIOUS_ROUTE_NAME],
  [40, 'MediaViewer'],
])('a downward drag of %d ends on %s', async (translationY, expectedRouteName) => {
  const { navigationRef } = await renderViewer([buildMedia()]);

  await act(async () =>
    fireGestureHandler(getByGestureTestId('drag-to-close'), [
      { translationY: 0 },
      { translationY },
    ]),
  );

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRouteName);
});
