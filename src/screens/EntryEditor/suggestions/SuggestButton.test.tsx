import { act, fireEventAsync, screen, within } from '@testing-library/react-native';

import { pressButton } from '../../../../test/pressButton';
import { renderWithProviders } from '../../../../test/render';
import { buildProblem, listRequests, stubApi } from '../../../../test/stubApi';
import { SuggestButton } from './SuggestButton';

jest.useFakeTimers();

const SUGGEST_ROUTE = 'POST /ai/suggest';

async function openSheet(items = ['Tea', '', '']) {
  stubApi({
    [SUGGEST_ROUTE]: {
      suggestions: ['A dry home', 'A short meeting', 'Dinner'],
      remainingRequestCount: 9,
    },
    'GET /ai/quota': () => ({ remainingRequestCount: 10 - listRequests(SUGGEST_ROUTE).length }),
  });
  const onFillItem = jest.fn();
  const app = await renderWithProviders(<SuggestButton items={items} onFillItem={onFillItem} />);
  await pressButton('Suggest');
  return { ...app, onFillItem };
}

async function submitNote(note = 'A long day') {
  await fireEventAsync.changeText(await screen.findByLabelText('A note about your day'), note);
  await pressButton(/^Suggest (ideas|again)$/);
}

const listPrompts = () => within(screen.getByLabelText('Writing prompts')).getAllByRole('button');

describe('requesting', () => {
  test('only the note is sent, as the sheet says', async () => {
    await openSheet();

    await submitNote(' A long day ');

    expect(listRequests(SUGGEST_ROUTE)[0].body).toEqual({ note: 'A long day' });
    expect(screen.getByText(/Only this note goes to the AI/)).toBeOnTheScreen();
  });

  test.each([
    ['blank', '  ', /Write a few words/],
    ['too long', 'a'.repeat(301), /limit of 300/],
  ])('a note that is %s is flagged and not sent', async (_name, note, expectedMessage) => {
    await openSheet();

    await submitNote(note);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(listRequests(SUGGEST_ROUTE)).toEqual([]);
  });

  test('the remaining count also falls after a request that the model failed', async () => {
    await openSheet();
    stubApi({ [SUGGEST_ROUTE]: buildProblem(503, 'unavailable') });

    await submitNote();

    expect(await screen.findByText('9 left today')).toBeOnTheScreen();
  });

  test('a request without an answer fails after 10 seconds', async () => {
    await openSheet();
    stubApi({ [SUGGEST_ROUTE]: () => new Promise(() => {}) });
    await submitNote();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByText('Suggestions unavailable, try again.')).toBeOnTheScreen();
  });
});

describe('choosing', () => {
  test('a suggestion fills the first blank item', async () => {
    const { onFillItem } = await openSheet(['Tea', ' ', '']);
    await submitNote();

    await pressButton('Dinner');

    expect(onFillItem).toHaveBeenCalledWith(1, 'Dinner');
  });

  test('with all items filled, the user chooses which to replace', async () => {
    const { onFillItem } = await openSheet(['Tea', 'Rain', 'Sleep']);
    await submitNote();

    await pressButton('Dinner');
    await pressButton('Replace gratitude 3: Sleep');

    expect(onFillItem.mock.calls).toEqual([[2, 'Dinner']]);
  });

  test('reopening shows the same suggestions without another request', async () => {
    await openSheet();
    await submitNote();
    await pressButton('Dinner');

    await pressButton('Suggest');

    expect(await screen.findByText('A dry home')).toBeOnTheScreen();
    expect(listRequests(SUGGEST_ROUTE)).toHaveLength(1);
  });
});

describe('without suggestions', () => {
  test.each([
    ['an outage', buildProblem(503, 'unavailable')],
    ['an exhausted quota', buildProblem(429, 'quota_exceeded')],
    ['a timeout', () => Promise.reject(new Error('timeout'))],
  ])('%s shows the error text and three writing prompts', async (_name, response) => {
    await openSheet();
    stubApi({ [SUGGEST_ROUTE]: response });

    await submitNote();

    expect(await screen.findByText('Suggestions unavailable, try again.')).toBeOnTheScreen();
    expect(listPrompts()).toHaveLength(3);
  });

  test('an exhausted quota names the local time of its reset', async () => {
    await openSheet();
    stubApi({
      [SUGGEST_ROUTE]: buildProblem(429, 'quota_exceeded'),
      'GET /ai/quota': { remainingRequestCount: 0 },
    });

    await submitNote();

    expect(await screen.findByText(/You get more at \d+:\d\d [AP]M/)).toBeOnTheScreen();
  });

  test('offline, a writing prompt starts the sentence of a blank item', async () => {
    const { onFillItem, services } = await openSheet();
    await screen.findByText('Need an idea?');
    await act(async () => services.network.setOnline(false));

    await fireEventAsync.press(listPrompts()[0]);

    expect(onFillItem).toHaveBeenCalledWith(1, expect.stringMatching(/\w $/));
  });

  test('the sheet links to Support', async () => {
    const { onNavigate } = await openSheet();

    await pressButton('Need support?');

    expect(onNavigate).toHaveBeenCalledWith('Support', undefined);
  });
});
