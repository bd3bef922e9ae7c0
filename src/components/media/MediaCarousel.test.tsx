import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildMedia } from '../../../test/builders';
import { FakeFileStore } from '../../../test/fakes/FakeFileStore';
import { pressButton } from '../../../test/pressButton';
import { renderWithProviders } from '../../../test/render';
import { MediaCarousel } from './MediaCarousel';

test('the badge follows the page', async () => {
  await renderWithProviders(<MediaCarousel media={[buildMedia(), buildMedia(), buildMedia()]} />);

  await fireEventAsync.scroll(screen.getByTestId('media-pager'), {
    nativeEvent: { contentOffset: { x: 300 }, layoutMeasurement: { width: 300 } },
  });

  expect(screen.getByText('2/3')).toBeOnTheScreen();
});

test('a tap opens the viewer on that element', async () => {
  const media = [buildMedia(), buildMedia()];
  const { onNavigate } = await renderWithProviders(<MediaCarousel media={media} />);

  await pressButton('Photo 2 of 2');

  expect(onNavigate).toHaveBeenCalledWith('MediaViewer', { media, initialIndex: 1 });
});

test("a draft's video shows its stored poster and its duration", async () => {
  const video = new FakeFileStore().addVideo({ durationSec: 7 });

  await renderWithProviders(<MediaCarousel media={[video]} />);

  expect(screen.getByTestId('cached-image').props.uri).toContain(video.poster.fileName);
  expect(screen.getByText('0:07')).toBeOnTheScreen();
});

test.each([
  [1500, 1000, 1.5],
  [500, 2000, 1],
  [2000, 200, 16 / 9],
])('a %i by %i photo reserves its space before loading', async (width, height, expectedRatio) => {
  await renderWithProviders(<MediaCarousel media={[buildMedia({ width, height })]} />);

  expect(screen.getByTestId('media-carousel')).toHaveStyle({ aspectRatio: expectedRatio });
});
