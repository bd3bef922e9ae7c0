import { captureScreen, captureToast } from '../support/captureScreen';
import { pressSave, startEntry } from '../support/editor';
import { saveEntry } from '../support/entries';
import { expect, test } from '../support/fixtures';
import { pickPhoto, uploadPhoto } from '../support/photos';
import { failRoute, holdRoute } from '../support/routes';
import { setDeviceSwitch } from '../support/switches';
import { createUser } from '../support/users';
import { pickVideo } from '../support/videos';

test('media in the editor, the carousel and the viewer', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, ['Frost on the hills during my morning walk', 'Mom called to say hello']);
  await pickPhoto(page.getByRole('button', { name: 'Library' }));
  await pickVideo(page);
  await expect(page.getByText('2 / 4')).toBeVisible();
  await captureScreen(page, 'media-editor', page.getByText('2 / 4'));

  await holdRoute(page, 'POST /media');
  await pressSave(page);
  await expect(page.getByText('Uploading…')).toBeVisible();
  await captureScreen(page, 'media-carousel', page.getByText('Uploading…'));

  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  await captureScreen(page, 'media-viewer-photo');

  await page.getByRole('button', { name: 'Next' }).click();
  await captureScreen(page, 'media-viewer-poster');

  await page.getByRole('button', { name: 'Play video' }).click();
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await captureScreen(page, 'media-viewer-video');
});

test('a denied permission and a refused file', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, ['Frost on the hills']);
  await setDeviceSwitch(page, 'mediaDenied', true);
  await page.getByRole('button', { name: 'Camera' }).click();
  await captureScreen(page, 'media-camera-menu');

  await page.getByRole('button', { name: 'Take a photo' }).click();
  await captureScreen(page, 'media-denied');

  await page.getByRole('button', { name: 'Not now' }).click();
  await setDeviceSwitch(page, 'mediaDenied', false);
  await captureToast(page, 'media-refused', () => pickVideo(page, Buffer.from('not a video')));
});

test('a photo that the server refuses', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, ['Frost on the hills']);
  await pickPhoto(page.getByRole('button', { name: 'Library' }), 2);
  await failRoute(page, 'POST /media', { status: 422, code: 'media_corrupt' });
  await pressSave(page);
  await page.getByRole('button', { name: 'Fix' }).click();
  await captureScreen(page, 'media-refused-by-server', page.getByRole('alert'));
});

test('the viewer while the full-size photo loads, and when it fails', async ({ openApp }) => {
  const user = await createUser();
  const photo = await uploadPhoto(user);
  await saveEntry(user, { mediaIds: [photo.id] });
  const page = await openApp(user);
  await page.getByAltText('Photo').waitFor();
  await page.route(`**/api${photo.url}`, route => route.abort());
  const releaseRequests = await holdRoute(page, `GET ${photo.url}`);

  await page.getByRole('button', { name: 'Photo' }).click();
  await captureScreen(page, 'media-viewer-loading');

  releaseRequests();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'media-viewer-failed');
});

test('the avatar picker in Edit profile', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickPhoto(page.getByRole('button', { name: 'Choose from library' }));

  await page.getByRole('button', { name: 'Change photo' }).click();
  await captureScreen(page, 'media-avatar');
});
