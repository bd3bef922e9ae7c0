import { waitFor } from '@testing-library/react-native';

import { buildEntry } from '../../../test/builders';
import { emitAppState } from '../../../test/emitAppState';
import { startTestStore } from '../../../test/startTestStore';
import { buildProblem, listRequests, setServerReachable, stubApi } from '../../../test/stubApi';
import { buildVersion, SAVE_ROUTE, stubJournal } from '../../../test/stubJournal';
import type { AppStore } from '../startStore';
import { autosaveUpdated } from './autosavesSlice';
import { selectDrafts } from './draftsSlice';
import { deleteEntry, saveDraft } from './entryThunks';

const DATE = '2026-01-15';

function waitUntilSynced(store: AppStore) {
  return waitFor(() => expect(selectDrafts(store.getState())).toEqual([]));
}

function waitUntilFailed(store: AppStore, expectedCode: string) {
  return waitFor(() => expect(store.getState().drafts[DATE]?.failure?.code).toBe(expectedCode));
}

/** Leaves a stopped app whose save reached the server without an answer. */
async function killAppAfterUnansweredSave(...laterItems: string[]) {
  const journal = stubJournal();
  journal.dropSaveResponses();
  const { store, services, stop } = await startTestStore();
  await store.dispatch(saveDraft(DATE, buildVersion()));
  await waitUntilFailed(store, 'network_error');
  for (const item of laterItems) {
    await store.dispatch(saveDraft(DATE, buildVersion({ items: [item] })));
  }
  stop();
  journal.answerSaves();
  return { journal, services };
}

async function startStoreWithUndeliveredPublicSave() {
  stubJournal();
  const { store } = await startTestStore();
  setServerReachable(false);
  await store.dispatch(saveDraft(DATE, buildVersion({ visibility: 'public' })));
  await waitUntilFailed(store, 'network_error');
  setServerReachable(true);
  return store;
}

test('a save is trimmed and its blank items are dropped', async () => {
  const journal = stubJournal();
  const { store } = await startTestStore();

  await store.dispatch(saveDraft(DATE, buildVersion({ items: [' ', ' Tea\n', ''] })));

  await waitUntilSynced(store);
  expect(journal.entries.get(DATE)?.items).toEqual(['Tea']);
});

test('a draft saved offline syncs on reconnect', async () => {
  const journal = stubJournal();
  const { store, services } = await startTestStore();
  services.network.setOnline(false);
  await store.dispatch(saveDraft(DATE, buildVersion()));
  expect(listRequests(SAVE_ROUTE)).toEqual([]);

  services.network.setOnline(true);

  await waitUntilSynced(store);
  expect(journal.entries.has(DATE)).toBe(true);
});

test('a failed draft syncs on returning to the foreground', async () => {
  const journal = stubJournal();
  stubApi({ [SAVE_ROUTE]: buildProblem(503, 'unavailable') });
  const { store } = await startTestStore();
  await store.dispatch(saveDraft(DATE, buildVersion()));
  await waitUntilFailed(store, 'unavailable');

  journal.answerSaves();
  emitAppState('active');

  await waitFor(() => expect(journal.entries.has(DATE)).toBe(true));
});

test('a rate-limited draft retries by itself after the stated delay', async () => {
  const journal = stubJournal();
  stubApi({
    [SAVE_ROUTE]: () => {
      journal.answerSaves();
      return buildProblem(429, 'rate_limited', { retryAfterSec: 0 });
    },
  });
  const { store } = await startTestStore();

  await store.dispatch(saveDraft(DATE, buildVersion()));

  await waitFor(() => expect(journal.entries.has(DATE)).toBe(true));
});

test('an unanswered request is resent unchanged after a restart', async () => {
  const { services } = await killAppAfterUnansweredSave();

  const { store } = await startTestStore({ services });

  await waitUntilSynced(store);
  const [firstRequest, secondRequest] = listRequests(SAVE_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a save after an unanswered one is based on the revision that the replay returns', async () => {
  const { journal, services } = await killAppAfterUnansweredSave('Tea with honey');
  const firstRevision = journal.entries.get(DATE)?.revision;

  const { store } = await startTestStore({ services });

  await waitUntilSynced(store);
  const [first, replay, second] = listRequests(SAVE_ROUTE).map(request => request.body);
  expect(replay).toEqual(first);
  expect(second).toMatchObject({ items: ['Tea with honey'], baseRevision: firstRevision });
  expect(second.idempotencyKey).not.toBe(first.idempotencyKey);
});

test('an undelivered save is not published after the user narrows its audience', async () => {
  const store = await startStoreWithUndeliveredPublicSave();

  await store.dispatch(saveDraft(DATE, buildVersion({ visibility: 'followers' })));
  emitAppState('active');

  await waitUntilSynced(store);
  const [replay, save] = listRequests(SAVE_ROUTE).slice(-2);
  expect([replay.body.visibility, save.body.visibility]).toEqual(['private', 'followers']);
});

test('an undelivered save is not published by deleting it', async () => {
  const store = await startStoreWithUndeliveredPublicSave();

  await store.dispatch(deleteEntry(DATE, undefined));

  expect(listRequests(SAVE_ROUTE).at(-1)?.body.visibility).toBe('private');
});

test('an edit in progress moves onto the revision of the draft that syncs under it', async () => {
  const journal = stubJournal();
  const { store, services } = await startTestStore();
  services.network.setOnline(false);
  await store.dispatch(saveDraft(DATE, buildVersion()));
  store.dispatch(autosaveUpdated({ date: DATE, version: buildVersion({ items: ['Tea and'] }) }));

  services.network.setOnline(true);

  await waitUntilSynced(store);
  expect(store.getState().autosaves[DATE]).toEqual(
    buildVersion({ items: ['Tea and'] }, journal.entries.get(DATE)?.revision),
  );
});

test('a conflict overwrites neither version', async () => {
  const remoteEntry = buildEntry({ date: DATE, items: ['From the tablet'] });
  const journal = stubJournal([remoteEntry]);
  const { store } = await startTestStore();

  await store.dispatch(saveDraft(DATE, buildVersion({ items: ['From the phone'] })));

  await waitUntilFailed(store, 'revision_conflict');
  expect(store.getState().drafts[DATE]?.content.items).toEqual(['From the phone']);
  expect(journal.entries.get(DATE)).toEqual(remoteEntry);
});

test('a draft in conflict does not hold up other dates', async () => {
  const journal = stubJournal([buildEntry({ date: DATE })]);
  const { store, services } = await startTestStore();
  services.network.setOnline(false);
  await store.dispatch(saveDraft(DATE, buildVersion()));
  await store.dispatch(saveDraft('2026-01-14', buildVersion()));

  services.network.setOnline(true);

  await waitFor(() => expect(journal.entries.has('2026-01-14')).toBe(true));
});

test('a save that cannot be written reports it and sends nothing', async () => {
  stubJournal();
  const { store, services } = await startTestStore();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  const error = await store.dispatch(saveDraft(DATE, buildVersion()));

  expect(error?.code).toBe('storage_error');
  expect(selectDrafts(store.getState())).toEqual([]);
  expect(listRequests(SAVE_ROUTE)).toEqual([]);
});

describe('deleting', () => {
  test('a draft that never left the device works offline', async () => {
    const { store, services } = await startTestStore();
    services.network.setOnline(false);
    await store.dispatch(saveDraft(DATE, buildVersion()));

    await store.dispatch(deleteEntry(DATE, undefined));

    expect(selectDrafts(store.getState())).toEqual([]);
  });

  test('a draft also deletes the entry that its unanswered save created', async () => {
    const journal = stubJournal();
    journal.dropSaveResponses();
    const { store } = await startTestStore();
    await store.dispatch(saveDraft(DATE, buildVersion()));
    await waitUntilFailed(store, 'network_error');
    journal.answerSaves();

    await store.dispatch(deleteEntry(DATE, undefined));

    expect(journal.entries.size).toBe(0);
    expect(listRequests(SAVE_ROUTE)).toHaveLength(2);
  });

  test('an entry that another device has changed is refused', async () => {
    const journal = stubJournal([buildEntry({ date: DATE, revision: 2 })]);
    const { store } = await startTestStore();

    const error = await store.dispatch(deleteEntry(DATE, 1));

    expect(error?.code).toBe('revision_conflict');
    expect(journal.entries.has(DATE)).toBe(true);
  });
});
