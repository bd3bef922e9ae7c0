import { captureScreen, captureWithText } from '../support/captureScreen';
import { createCommunity } from '../support/communities';
import { fillItems, pressSave, startEntry } from '../support/editor';
import { getPastDate, SAMPLE_ITEMS, saveEntry, stubStreak } from '../support/entries';
import { test } from '../support/fixtures';
import { uploadPhoto } from '../support/photos';
import { failRoute, holdRoute } from '../support/routes';
import { LONGEST_COMMUNITY_NAME, LONGEST_ITEMS, MULTILINGUAL_ITEMS } from '../support/sampleText';
import { setOffline } from '../support/switches';
import { createUser } from '../support/users';

test('the editor, from empty to closing', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await startEntry(page, []);
  await captureScreen(page, 'editor-empty');

  await pressSave(page);
  await captureWithText(page, 'editor-item-missing', 'Write at least one gratitude.');

  await page.getByRole('radio', { name: 'Calm' }).click();
  await fillItems(page, SAMPLE_ITEMS.slice(0, 2));
  await captureScreen(page, 'editor');

  await setOffline(page, true);
  await captureWithText(page, 'editor-offline', 'You can still save');

  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await captureWithText(page, 'editor-unsaved-changes', 'Finish later');
});

test('the editor with the longest entry, in a community', async ({ openApp }) => {
  const user = await createUser();
  const { id } = await createCommunity(user, { name: LONGEST_COMMUNITY_NAME });
  await user.api.put(`/communities/${id}/prompt`, { text: 'Who helped you this week?' });
  const photos = await Promise.all([1, 2, 3, 4].map(() => uploadPhoto(user)));
  await saveEntry(user, {
    items: MULTILINGUAL_ITEMS,
    emotion: 'grateful',
    visibility: 'community',
    communityId: id,
    mediaIds: photos.map(photo => photo.id),
  });
  const page = await openApp(user);
  const editButton = page.getByRole('button', { name: 'Edit' });
  await captureScreen(page, 'today-community', editButton);

  await editButton.click();
  await captureWithText(page, 'editor-multilingual', 'Who helped you');

  await fillItems(page, [`${LONGEST_ITEMS[0]} And more.`, ...LONGEST_ITEMS.slice(1)]);
  await captureScreen(page, 'editor-too-long', page.getByRole('alert'));

  const deleteButton = page.getByRole('button', { name: 'Delete entry' });
  await captureScreen(page, 'editor-four-photos', deleteButton);

  await deleteButton.click();
  await captureWithText(page, 'editor-delete', 'Delete this entry?');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('radio', { name: 'Community' }).click();
  await captureScreen(page, 'editor-community-picker');
});

test('the editor with a refused draft', async ({ openApp }) => {
  const page = await openApp(await createUser());
  await failRoute(page, 'PUT /me/entries/*', { status: 403, code: 'not_a_member' });
  await startEntry(page, SAMPLE_ITEMS);
  await pressSave(page);
  await page.getByRole('button', { name: 'Fix' }).click();
  await captureScreen(page, 'editor-refused');
});

test('the editor, loading and error', async ({ openApp }) => {
  let releaseDates!: () => void;
  const page = await openApp(await createUser(), {
    beforeStart: async newPage => {
      await stubStreak(newPage, 1);
      await failRoute(newPage, 'GET /me/entries/*');
      releaseDates = await holdRoute(newPage, 'GET /me/entry-dates');
    },
  });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Write/ }).click();
  await captureScreen(page, 'editor-loading');

  releaseDates();
  await captureWithText(page, 'editor-error', 'Retry');
});

test('conflicts', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user);
  await startEntry(page, SAMPLE_ITEMS.slice(0, 2));
  const mediaIds = [(await uploadPhoto(user)).id];
  await saveEntry(user, { items: SAMPLE_ITEMS.slice(2), emotion: 'joyful', mediaIds });
  await pressSave(page);
  await captureWithText(page, 'today-conflict', 'Review');

  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'conflict');

  await page.getByRole('button', { name: 'Combine both' }).click();
  await user.api.delete(`/me/entries/${getPastDate(0)}`);
  await pressSave(page);
  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'conflict-deleted');
});

test('a conflict between the longest entries', async ({ openApp }) => {
  const user = await createUser();
  const { id } = await createCommunity(user, { name: LONGEST_COMMUNITY_NAME });
  const page = await openApp(user);
  await startEntry(page, LONGEST_ITEMS);
  const mediaIds = [(await uploadPhoto(user)).id, (await uploadPhoto(user)).id];
  await saveEntry(user, {
    items: MULTILINGUAL_ITEMS,
    visibility: 'community',
    communityId: id,
    mediaIds,
  });
  await pressSave(page);
  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(
    page,
    'conflict-longest',
    page.getByRole('button', { name: 'Keep the other' }),
  );
});
