import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildMedia } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { startTestStore } from '../../../test/startTestStore';
import { buildVersion, stubJournal } from '../../../test/stubJournal';
import type { Entry, Media } from '../../services/api/generated';
import { saveDraft } from '../../store/journal/entryThunks';
import { EntryConflictScreen } from './EntryConflictScreen';

const DATE = '2026-01-15';
const REMOTE_ENTRY = buildEntry({ date: DATE, items: ['From the tablet'], revision: 2 });

async function renderConflict(remoteEntries: Entry[], media: Media[] = []) {
  const journal = stubJournal(remoteEntries);
  const { store, services, stop } = await startTestStore();
  await store.dispatch(saveDraft(DATE, buildVersion({ items: ['From the phone'], media }, 1)));
  await waitFor(() => expect(store.getState().drafts[DATE]?.failure).toBeDefined());
  stop();
  const app = await renderScreen('EntryConflict', EntryConflictScreen, {
    params: { date: DATE },
    services,
  });
  return {
    store: app.store,
    getServerItems: () => journal.entries.get(DATE)?.items,
    getServerMediaIds: () => journal.entries.get(DATE)?.media.map(({ id }) => id),
  };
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

describe('a photo that the other device deleted', () => {
  const keptPhoto = buildMedia({ id: 'kept' });
  const deletedPhoto = buildMedia({ id: 'deleted' });
  const remoteEntry = { ...REMOTE_ENTRY, media: [keptPhoto] };

  test('is reported', async () => {
    await renderConflict([remoteEntry], [keptPhoto, deletedPhoto]);

    expect(screen.getByText(/One photo or video was deleted/)).toBeOnTheScreen();
  });

  test('is left out of a restored entry', async () => {
    const { getServerMediaIds } = await renderConflict([], [deletedPhoto]);

    await pressButton('Restore entry');

    await waitFor(() => expect(getServerMediaIds()).toEqual([]));
  });

  test('is left out of the combined version', async () => {
    const { store } = await renderConflict([remoteEntry], [keptPhoto, deletedPhoto]);

    await pressButton('Combine both');

    expect(store.getState().autosaves[DATE]?.content.media).toEqual([keptPhoto]);
  });
});
