import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildEntry } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/render';
import { buildProblem, setServerReachable, stubApi } from '../../../test/stubApi';
import { buildVersion, getPastDate, SAVE_ROUTE, stubJournal } from '../../../test/stubJournal';
import { autosaveUpdated } from '../../store/journal/autosavesSlice';
import { saveDraft } from '../../store/journal/entryThunks';
import type { AppStore } from '../../store/startStore';
import { TodayScreen } from './TodayScreen';

function saveDraftFor(store: AppStore, date: string) {
  return act(() => store.dispatch(saveDraft(date, buildVersion())));
}

test('a mood opens the editor with that mood', async () => {
  stubJournal();
  const { onNavigate } = await renderScreen('Today', TodayScreen);

  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Hopeful' }));

  expect(onNavigate).toHaveBeenCalledWith('EntryEditor', {
    date: getPastDate(0),
    emotion: 'hopeful',
  });
});

test('writing stays possible when the journal fails to load', async () => {
  await renderScreen('Today', TodayScreen);

  expect(await screen.findByText("We couldn't load your journal.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start writing' })).toBeOnTheScreen();
});

test('the like count opens the post', async () => {
  const entry = buildEntry({ date: getPastDate(0), visibility: 'followers', likeCount: 4 });
  stubJournal([entry]);
  const { onNavigate } = await renderScreen('Today', TodayScreen);

  await pressButton('4 likes');

  expect(onNavigate).toHaveBeenCalledWith('PostDetail', { entryId: entry.id });
});

test('an offline start shows the entry and the streak', async () => {
  stubJournal([0, 1].map(dayCount => buildEntry({ date: getPastDate(dayCount) })));
  const { services, killApp } = await renderScreen('Today', TodayScreen);
  await screen.findByText('2-day streak');
  await killApp();
  setServerReachable(false);

  await renderScreen('Today', TodayScreen, { services });

  expect(await screen.findByText('Morning coffee')).toBeOnTheScreen();
  expect(await screen.findByText('2-day streak')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});

test('an offline draft counts toward the streak', async () => {
  stubJournal([buildEntry({ date: getPastDate(1) })]);
  const { store, services } = await renderScreen('Today', TodayScreen);
  act(() => services.network.setOnline(false));

  await saveDraftFor(store, getPastDate(0));

  expect(screen.getByText('Uploads when online')).toBeOnTheScreen();
  expect(await screen.findByText('2-day streak')).toBeOnTheScreen();
});

test('a waiting draft names its audience', async () => {
  stubJournal();
  const { store, services } = await renderScreen('Today', TodayScreen);
  act(() => services.network.setOnline(false));

  await act(() =>
    store.dispatch(saveDraft(getPastDate(0), buildVersion({ visibility: 'public' }))),
  );

  expect(screen.getByText('Public')).toBeOnTheScreen();
});

test('Calendar stays reachable when the journal fails to load', async () => {
  const { onNavigate } = await renderScreen('Today', TodayScreen);
  await screen.findByText("We couldn't load your journal.");

  await pressButton('Calendar');

  expect(onNavigate).toHaveBeenCalledWith('Calendar', undefined);
});

test('Retry sends a failed draft again', async () => {
  const journal = stubJournal();
  stubApi({ [SAVE_ROUTE]: buildProblem(503, 'unavailable') });
  const { store } = await renderScreen('Today', TodayScreen);
  await saveDraftFor(store, getPastDate(0));
  await screen.findByText(/The upload didn't finish/);
  journal.answerSaves();

  await pressButton('Retry');

  await waitFor(() => expect(journal.entries.size).toBe(1));
});

test('a refused draft of an earlier date says why and opens the editor', async () => {
  stubJournal();
  stubApi({ [SAVE_ROUTE]: buildProblem(403, 'not_a_member') });
  const { store, onNavigate } = await renderScreen('Today', TodayScreen);
  await saveDraftFor(store, getPastDate(2));

  await pressButton(/not a member of that community/);

  expect(onNavigate).toHaveBeenCalledWith('EntryEditor', { date: getPastDate(2) });
});

test("last night's unsaved text is offered under its own date", async () => {
  stubJournal();
  const { store, onNavigate } = await renderScreen('Today', TodayScreen);
  await act(async () =>
    store.dispatch(autosaveUpdated({ date: getPastDate(1), version: buildVersion() })),
  );

  await pressButton(/Not saved yet/);

  expect(onNavigate).toHaveBeenCalledWith('EntryEditor', { date: getPastDate(1) });
});
