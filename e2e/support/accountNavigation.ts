import type { Page } from '@playwright/test';

import { openSettings } from './settings';

export async function openSettingsRow(page: Page, name: string): Promise<void> {
  await openSettings(page);
  await page.getByRole('button', { name }).click();
}

/** Opens the Report screen for the feed's only post. */
export async function openPostReport(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Feed' }).click();
  await page.getByRole('button', { name: 'Post options' }).click();
  await page.getByRole('button', { name: 'Report' }).click();
}
