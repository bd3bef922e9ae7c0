import type { Locator, Page } from '@playwright/test';

export function openSuggestions(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Suggest', exact: true }).click();
}

/** The model stand-in fails for a `note` that contains `[fail]`. */
export async function submitNote(page: Page, note: string): Promise<void> {
  await page.getByRole('textbox', { name: 'A note about your day' }).fill(note);
  await page.getByRole('button', { name: /^Suggest (ideas|again)$/ }).click();
}

export function getSuggestions(page: Page): Locator {
  return page.getByRole('group', { name: 'Suggestions' }).getByRole('button');
}
