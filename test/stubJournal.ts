import type { Entry, SaveEntryRequest } from '../src/services/api/generated';
import type { EntryContent, EntryVersion } from '../src/services/sync/draft';
import { addLocalDays, toLocalDate } from '../src/utils/dates';
import { buildEntry, buildMedia } from './builders';
import { buildProblem, stubApi, type StubRequest } from './stubApi';

export const SAVE_ROUTE = 'PUT /me/entries/:date';

export function getPastDate(dayCount: number) {
  return addLocalDays(toLocalDate(new Date()), -dayCount);
}

export function buildVersion(
  content: Partial<EntryContent> = {},
  baseRevision?: number,
): EntryVersion {
  return {
    content: { items: ['Tea'], visibility: 'private', media: [], ...content },
    baseRevision,
  };
}

/** Stubs the journal routes with the contract's revisions and idempotency keys. */
export function stubJournal(initialEntries: Entry[] = []) {
  const entries = new Map(initialEntries.map(entry => [entry.date, entry]));
  const idempotencyKeys = new Map<string, string>();
  let lastRevision = 100;

  function saveEntry({ params: { date }, body }: StubRequest) {
    const { idempotencyKey, baseRevision, mediaIds = [], ...fields } = body as SaveEntryRequest;
    const currentEntry = entries.get(date);
    if (currentEntry && idempotencyKeys.get(date) === idempotencyKey) {
      return currentEntry;
    }
    if (currentEntry?.revision !== baseRevision) {
      return buildProblem(409, currentEntry ? 'revision_conflict' : 'entry_deleted', {
        currentEntry,
      });
    }
    lastRevision += 1;
    const media = mediaIds.map(id => buildMedia({ id }));
    entries.set(date, buildEntry({ ...fields, date, media, revision: lastRevision }));
    idempotencyKeys.set(date, idempotencyKey);
    return entries.get(date);
  }

  function deleteEntry({ params: { date }, query }: StubRequest) {
    const currentEntry = entries.get(date);
    if (currentEntry && currentEntry.revision !== query.baseRevision) {
      return buildProblem(409, 'revision_conflict', { currentEntry });
    }
    entries.delete(date);
    return null;
  }

  /** Saves are committed, but their connection fails, until `answerSaves` is called. */
  function dropSaveResponses() {
    stubApi({
      'GET /healthz': () => Promise.reject(new Error('the connection was cut')),
      [SAVE_ROUTE]: request => {
        saveEntry(request);
        throw new Error('the connection was cut');
      },
    });
  }

  function answerSaves() {
    stubApi({ 'GET /healthz': { isReady: true }, [SAVE_ROUTE]: saveEntry });
  }

  answerSaves();
  stubApi({
    'GET /me/entry-dates': () => ({ results: [...entries.keys()].sort() }),
    'GET /me/entries': ({ query }) => ({
      results: [...entries.values()]
        .sort((first, second) => second.date.localeCompare(first.date))
        .slice(0, query.limit),
    }),
    'GET /me/entries/:date': ({ params }) =>
      entries.get(params.date) ?? buildProblem(404, 'not_found'),
    'DELETE /me/entries/:date': deleteEntry,
  });
  return { entries, dropSaveResponses, answerSaves };
}
