import type { Page } from '@playwright/test';

import { captureScreen, captureWithText } from './captureScreen';
import { failRoute, holdRoute, type Endpoint } from './routes';

/** Captures `<name>-loading` and `<name>-error`, then presses Retry, which loads the content. */
export async function captureLoadStates(
  page: Page,
  name: string,
  endpoint: Endpoint,
  openScreen: () => Promise<unknown>,
): Promise<void> {
  const stopFailing = await failRoute(page, endpoint);
  const releaseRequests = await holdRoute(page, endpoint);
  await openScreen();
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, `${name}-loading`);
  releaseRequests();
  await captureWithText(page, `${name}-error`, 'Retry');
  stopFailing();
  await page.getByRole('button', { name: 'Retry' }).click();
}
