import type { Page } from '@playwright/test';

import { openProfile } from './social';

export async function openSettings(page: Page): Promise<void> {
  await openProfile(page);
  await page.getByRole('button', { name: 'Settings' }).click();
}

export async function openEditProfile(page: Page): Promise<void> {
  await openProfile(page);
  await page.getByRole('button', { name: 'Edit profile' }).click();
}

export async function openSettingsRow(page: Page, name: string): Promise<void> {
  await openSettings(page);
  await page.getByRole('button', { name }).click();
}
