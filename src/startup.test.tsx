import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildEntry } from '../test/builders';
import { pressButton } from '../test/pressButton';
import { renderApp } from '../test/renderApp';
import { buildPost } from '../test/socialBuilders';
import { stubApi } from '../test/stubApi';
import { getPastDate, stubJournal } from '../test/stubJournal';

function openFeed() {
  return fireEventAsync.press(screen.getByRole('tab', { name: 'Feed' }));
}

/** Unlike an offline start, this one gets no failure either, so nothing may wait for a request. */
async function restartWithUnansweredRequests() {
  stubJournal([0, 1].map(dayCount => buildEntry({ date: getPastDate(dayCount) })));
  stubApi({ 'GET /feed': { results: [buildPost('Fresh bread')] } });
  const { services, killApp } = await renderApp();
  await screen.findByText('2-day streak');
  await openFeed();
  await screen.findByText('Fresh bread');
  await killApp();
  stubApi({ '.*': () => new Promise(() => {}) });
  await renderApp({ services });
}

test('Today shows the entry and the streak before any response', async () => {
  await restartWithUnansweredRequests();

  expect(await screen.findByText('Morning coffee')).toBeOnTheScreen();
  expect(await screen.findByText('2-day streak')).toBeOnTheScreen();
});

test('Calendar shows the written days before any response', async () => {
  await restartWithUnansweredRequests();

  await pressButton('Calendar');

  await screen.findByRole('button', { name: 'Previous month' });
  expect(await screen.findByRole('button', { name: /^Today, .*, written$/ })).toBeOnTheScreen();
});

test('Feed shows its last page before any response', async () => {
  await restartWithUnansweredRequests();
  await screen.findByText('2-day streak');

  await openFeed();

  expect(await screen.findByText('Fresh bread')).toBeOnTheScreen();
});
