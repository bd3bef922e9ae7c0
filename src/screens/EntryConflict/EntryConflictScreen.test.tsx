import { waitFor } from '@testing-library/react-native';

import { buildEntry } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { startTestStore } from '../../../test/startTestStore';
import { buildVersion, stubJournal } from '../../../test/stubJournal';
import type { Entry } from '../../services/api/generated';
import { saveDraft } from '../../store/journal/entryThunks';
import { EntryConflictScreen } from './EntryConflictScreen';

const DATE = '2026-01-15';
const REMOTE_ENTRY = buildEntry({ date: DATE, items: ['From the tablet'], revision: 2 });

async function renderConflict(remoteEntries: Entry[]) {
  const journal = stubJournal(remoteEntries);
  const { store, services, stop } = await startTestStore();
  await store.dispatch(saveDraft(DATE, buildVersion({ items: ['From the phone'] }, 1)));
  await waitFor(() => expect(store.getState().drafts[DATE]?.failure).toBeDefined());
  stop();
  const app = await renderScreen('EntryConflict', EntryConflictScreen, {
    params: { date: DATE },
    services,
  });
  return { store: app.store, getServerItems: () => journal.entries.get(DATE)?.items };
}

test("keeping this phone's version replaces the other", async () => {
  const { getServerItems } = await renderConflict([REMOTE_ENTRY]);

  await pressButton("Keep this phone's version");
  await pressButton('Discard');

  await waitFor(() => expect(getServerItems()).toEqual(['From the phone']));
});

test("keeping the other device's version discards the draft", async () => {
  const { store, getServerItems } = await renderConflict([REMOTE_ENTRY]);

  await pressButton("Keep the other device's version");
  await pressButton('Discard');

  expect(store.getState().drafts).toEqual({});
  expect(getServerItems()).toEqual(['From the tablet']);
});

test('an entry deleted elsewhere can be restored', async () => {
  const { getServerItems } = await renderConflict([]);

  await pressButton('Restore entry');

  await waitFor(() => expect(getServerItems()).toEqual(['From the phone']));
});
