import { waitFor } from '@testing-library/react-native';

import { buildEntry } from '../../../test/builders';
import { readStoredPage } from '../../../test/readStoredPage';
import { startTestStore } from '../../../test/startTestStore';
import { stubApi } from '../../../test/stubApi';
import { buildVersion, stubJournal } from '../../../test/stubJournal';
import { journalApi } from '../../services/api/journalApi';
import { usersApi } from '../../services/api/usersApi';
import { selectDrafts } from './draftsSlice';
import { deleteEntry, saveDraft } from './entryThunks';

test('a sync without an open screen keeps the earlier dates in the offline copy', async () => {
  stubJournal([buildEntry({ date: '2026-01-14' })]);
  const { store } = await startTestStore();

  await store.dispatch(saveDraft('2026-01-15', buildVersion()));

  await waitFor(() => expect(selectDrafts(store.getState())).toEqual([]));
  expect(await readStoredPage(store, { queryCacheKey: 'listEntryDates(undefined)' })).toEqual({
    results: ['2026-01-14', '2026-01-15'],
  });
});

test('a deleted entry leaves the offline copy of a list that is not open', async () => {
  const entry = buildEntry();
  stubJournal([entry]);
  stubApi({ 'GET /users/:id/entries': { results: [entry] } });
  const { store } = await startTestStore();
  const { listUserEntryPages } = usersApi.endpoints;
  const query = store.dispatch(listUserEntryPages.initiate(entry.authorId, { subscribe: false }));
  await query;
  await store.dispatch(journalApi.endpoints.listRecentEntries.initiate());

  await store.dispatch(deleteEntry(entry.date, entry.revision));

  expect(await readStoredPage(store, query)).toMatchObject({ pages: [{ results: [] }] });
});
