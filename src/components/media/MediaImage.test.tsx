import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { FakeCachedImage } from '../../../test/fakes/fakeComponents';
import { renderWithProviders } from '../../../test/render';
import { listRequests, stubApi } from '../../../test/stubApi';
import { MediaImage } from './MediaImage';

function renderImage() {
  stubApi({ 'POST /auth/refresh': { accessToken: 'access-2', refreshToken: 'refresh-2' } });
  return renderWithProviders(<MediaImage url="/media/1" isThumbnail />);
}

const getImage = () => screen.UNSAFE_getByType(FakeCachedImage);
const failLoad = () => fireEventAsync(getImage(), 'error');

test('loads the thumbnail with the access token', async () => {
  await renderImage();

  expect(getImage().props).toMatchObject({
    uri: 'https://threefold.invalid/media/1?size=thumbnail',
    headers: { Authorization: 'Bearer access-1' },
  });
});

test('reloads with a refreshed token after a failure', async () => {
  await renderImage();

  await failLoad();

  expect(getImage().props.headers).toEqual({ Authorization: 'Bearer access-2' });
});

test('stops after the reload fails too', async () => {
  await renderImage();

  await failLoad();
  await failLoad();

  expect(screen.UNSAFE_queryByType(FakeCachedImage)).toBeNull();
  expect(listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('loads a failed image again on reconnect', async () => {
  const { services } = await renderImage();
  act(() => services.network.setOnline(false));
  await failLoad();

  act(() => services.network.setOnline(true));

  expect(getImage().props.headers).toEqual({ Authorization: 'Bearer access-1' });
});
