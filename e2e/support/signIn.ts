import type { Page } from '@playwright/test';

import { readSignInCode } from './users';

/** Goes from Welcome to the Code screen. */
export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('heading', { name: 'Check your email' }).waitFor();
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  await requestSignInCode(page, email);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(await readSignInCode(email));
}

/** Returns a code that differs from the one sent to `email`. */
export async function createWrongCode(email: string): Promise<string> {
  return (await readSignInCode(email)) === '482913' ? '482914' : '482913';
}
