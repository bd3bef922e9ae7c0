import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

import type { Entry, SaveEntryRequest } from '../../src/services/api/generated';
import type { TestUser } from './users';

export const SAMPLE_ITEMS = [
  'Frost on the hills during my morning walk',
  'Mom called just to say hello',
  'Soup that lasted two days',
];

/** The local date `dayCount` days before today, as YYYY-MM-DD. */
export function getPastDate(dayCount: number): string {
  return formatISO(subDays(new Date(), dayCount), { representation: 'date' });
}

/** Saves a public entry for today, unless `date` or `visibility` says otherwise. */
export function saveEntry(
  author: TestUser,
  { date = getPastDate(0), ...fields }: Partial<SaveEntryRequest> & { date?: string } = {},
): Promise<Entry> {
  return author.api.put(`/me/entries/${date}`, {
    idempotencyKey: randomUUID(),
    items: ['A quiet morning'],
    visibility: 'public',
    ...fields,
  });
}

/** Reports an entry on each of the last `dayCount` dates, without saving any. */
export async function stubStreak(page: Page, dayCount: number): Promise<void> {
  const results = Array.from({ length: dayCount }, (_, index) => getPastDate(index)).reverse();
  await page.route('**/api/me/entry-dates', route => route.fulfill({ json: { results } }));
}
