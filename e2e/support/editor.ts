import type { Page } from '@playwright/test';

export async function fillItems(page: Page, items: string[]): Promise<void> {
  for (const [index, item] of items.entries()) {
    await page.getByRole('textbox', { name: `Gratitude ${index + 1}` }).fill(item);
  }
}

/** Opens the editor from Today's empty state and types `items`. */
export async function startEntry(page: Page, items: string[]): Promise<void> {
  await page.getByRole('button', { name: 'Start writing' }).click();
  await fillItems(page, items);
}

export function pressSave(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Save', exact: true }).click();
}

/** Closes the editor and keeps its unsaved changes. */
export async function finishLater(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await page.getByRole('button', { name: 'Finish later' }).click();
}
