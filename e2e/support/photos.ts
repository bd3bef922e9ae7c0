import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { join } from 'node:path';
import type { Locator } from '@playwright/test';

import type { Media } from '../../src/services/api/generated';
import type { TestUser } from './users';

const SAMPLE_PHOTO_PATH = join(__dirname, 'samplePhoto.jpg');

/** Uploads the sample photo through the API. */
export async function uploadPhoto(owner: TestUser): Promise<Media> {
  const photo = await openAsBlob(SAMPLE_PHOTO_PATH);
  const form = new FormData();
  form.set('clientId', randomUUID());
  form.set('kind', 'photo');
  form.set('totalBytes', String(photo.size));
  form.set('byteOffset', '0');
  form.set('file', photo);
  return owner.api.post('/media', form);
}

/** Presses the control that opens the media picker, and picks the sample photo. */
export async function pickPhoto(pickerButton: Locator, photoCount = 1): Promise<void> {
  const [fileChooser] = await Promise.all([
    pickerButton.page().waitForEvent('filechooser'),
    pickerButton.click(),
  ]);
  await fileChooser.setFiles(Array(photoCount).fill(SAMPLE_PHOTO_PATH));
}
