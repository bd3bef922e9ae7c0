import { addDays } from 'date-fns/addDays';

import { buildEntry } from '../../../test/builders';
import { startTestStore } from '../../../test/startTestStore';
import { getPastDate, stubJournal } from '../../../test/stubJournal';
import { generatedApi } from '../../services/api/generated';
import { promptForRating } from './promptForRating';

const NOW = new Date('2026-05-01T12:00:00Z');

async function startWithEntries(entryCount: number) {
  stubJournal(
    Array.from({ length: entryCount }, (_, index) => buildEntry({ date: getPastDate(index) })),
  );
  const { store, services } = await startTestStore();
  await store.dispatch(generatedApi.endpoints.listEntryDates.initiate());
  return { store, requestReview: services.appReview.requestReview };
}

test.each([
  [6, 0],
  [7, 1],
])('%d entries give %d prompts', async (entryCount, expectedCount) => {
  const { store, requestReview } = await startWithEntries(entryCount);

  await store.dispatch(promptForRating(NOW));

  expect(requestReview).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [89, 1],
  [90, 2],
])('two saves %d days apart give %d prompts', async (dayCount, expectedCount) => {
  const { store, requestReview } = await startWithEntries(7);

  await store.dispatch(promptForRating(NOW));
  await store.dispatch(promptForRating(addDays(NOW, dayCount)));

  expect(requestReview).toHaveBeenCalledTimes(expectedCount);
});
