import type { EntryPage } from '../src/services/api/generated';
import { pressSave, startEntry } from './support/editor';
import { saveEntry } from './support/entries';
import { expect, test } from './support/fixtures';
import { pickPhoto, uploadPhoto } from './support/photos';
import { setOffline } from './support/switches';
import { createEmail, createHandle, createUser, type TestUser } from './support/users';
import { padVideo, pickVideo } from './support/videos';

const MEBIBYTE = 1024 * 1024;

async function listEntries(user: TestUser) {
  return (await user.api.get<EntryPage>('/me/entries')).results;
}

async function createUserWithPhotos(photoCount: number) {
  const user = await createUser();
  const photos = await Promise.all(Array.from({ length: photoCount }, () => uploadPhoto(user)));
  await saveEntry(user, { mediaIds: photos.map(photo => photo.id) });
  return user;
}

test('an entry with a photo saved offline is a draft, and uploads on reconnect', async ({
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp(user);
  await startEntry(page, ['Frost on the hills']);
  await setOffline(page, true);
  await pickPhoto(page.getByRole('button', { name: 'Library' }));

  await pressSave(page);
  await expect(page.getByText('Draft', { exact: true })).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByText('Draft', { exact: true })).toBeHidden();
  await expect(page.getByAltText('Photo')).toBeVisible();
  expect(await listEntries(user)).toMatchObject([
    { items: ['Frost on the hills'], media: [{ kind: 'photo', status: 'ready' }] },
  ]);
});

test('an upload cut halfway resumes after a restart without resending', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  let deliveredChunkCount = 0;
  let maxChunkCount = 3;
  await page.route('**/api/media', route => {
    if (deliveredChunkCount === maxChunkCount) {
      return route.abort();
    }
    deliveredChunkCount += 1;
    return route.continue();
  });
  await startEntry(page, ['The dog in the snow']);
  await pickVideo(page, padVideo(4 * MEBIBYTE));
  await Promise.all([
    page.waitForEvent('requestfailed', request => request.url().endsWith('/api/media')),
    pressSave(page),
  ]);
  await setOffline(page, true);

  await page.reload();
  await expect(page.getByText('Draft', { exact: true })).toBeVisible();
  maxChunkCount = Infinity;
  await setOffline(page, false);

  await expect
    .poll(() => listEntries(user))
    .toMatchObject([{ media: [{ kind: 'video', receivedBytes: 4 * MEBIBYTE }] }]);
  // One chunk for the poster and four for the video.
  expect(deliveredChunkCount).toBe(5);
});

test('a corrupt file is refused with its cause, and the draft stays', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await startEntry(page, ['The dog in the snow']);
  const truncatedVideo = padVideo(MEBIBYTE).subarray(0, MEBIBYTE / 2);
  await pickVideo(page, truncatedVideo);

  await pressSave(page);
  await expect(page.getByText("A photo or video couldn't be read.")).toBeVisible();
  await page.getByRole('button', { name: 'Fix' }).click();
  await page.getByRole('button', { name: 'Remove video' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await pressSave(page);

  await expect
    .poll(() => listEntries(user))
    .toMatchObject([{ items: ['The dog in the snow'], media: [] }]);
});

test('the viewer opens on the tapped photo and pages onward', async ({ openApp }) => {
  const page = await openApp(await createUserWithPhotos(3));

  await page.getByRole('button', { name: 'Photo 2 of 3' }).click();
  await expect(page.getByAltText('Photo 2 of 3')).toBeInViewport({ ratio: 0.99 });
  await page.getByRole('button', { name: 'Next' }).click();

  await expect(page.getByAltText('Photo 3 of 3')).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('heading', { name: 'Photo 3 of 3' })).toBeVisible();
});

test('a double tap zooms a photo in, and another zooms it out', async ({ openApp }) => {
  const page = await openApp(await createUserWithPhotos(2));
  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  const measureWidth = async () => (await page.getByAltText('Photo 1 of 2').boundingBox())?.width;
  await expect.poll(measureWidth).toBe(390);

  await page.mouse.dblclick(195, 420);
  await expect.poll(measureWidth).toBe(975);
  await page.mouse.dblclick(195, 420);

  await expect.poll(measureWidth).toBe(390);
});

test('an avatar picked during profile setup is saved', async ({ openApp }) => {
  const page = await openApp({ email: createEmail() });
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya Chen');
  await page.getByRole('textbox', { name: 'Handle' }).fill(createHandle());
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click();

  await page.getByRole('button', { name: 'Add a photo' }).click();
  await pickPhoto(page.getByRole('button', { name: 'Choose from library' }));
  const [response] = await Promise.all([
    page.waitForResponse('**/api/me/profile'),
    page.getByRole('button', { name: 'Start my journal' }).click(),
  ]);

  expect(await response.json()).toHaveProperty('avatarUrl');
});
