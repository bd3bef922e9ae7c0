import { randomUUID } from 'node:crypto';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

import type { Entry, SaveEntryRequest } from '../../src/services/api/generated';
import type { TestUser } from './users';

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
