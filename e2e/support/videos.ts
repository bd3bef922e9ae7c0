import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';

export const SAMPLE_VIDEO = readFileSync(join(__dirname, 'sampleVideo.mp4'));

/** Returns the sample video, extended to `byteCount` by an MP4 `free` box, which players skip. */
export function padVideo(byteCount: number): Buffer {
  const freeBox = Buffer.alloc(byteCount - SAMPLE_VIDEO.length);
  freeBox.writeUInt32BE(freeBox.length);
  freeBox.write('free', 4);
  return Buffer.concat([SAMPLE_VIDEO, freeBox]);
}

/** Presses the editor's Library button, and picks a video file with the content `buffer`. */
export async function pickVideo(page: Page, buffer: Buffer = SAMPLE_VIDEO): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Library' }).click(),
  ]);
  await fileChooser.setFiles({ name: 'video.mp4', mimeType: 'video/mp4', buffer });
}
