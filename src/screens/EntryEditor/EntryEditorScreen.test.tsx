import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildCommunity, buildEntry, buildMedia, buildUser } from '../../../test/builders';
import { pressButton } from '../../../test/pressButton';
import { PREVIOUS_ROUTE_NAME, renderScreen } from '../../../test/render';
import type { DeviceOptions } from '../../../test/startTestStore';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import { buildVersion, SAVE_ROUTE, stubJournal } from '../../../test/stubJournal';
import type { RouteParamList } from '../../navigation/routes';
import { saveDraft } from '../../store/journal/entryThunks';
import { EntryEditorScreen } from './EntryEditorScreen';

const DATE = '2026-01-15';

async function renderEditor(
  params: Partial<RouteParamList['EntryEditor']> = {},
  options: DeviceOptions = {},
) {
  const app = await renderScreen('EntryEditor', EntryEditorScreen, {
    params: { date: DATE, ...params },
    ...options,
  });
  await screen.findByLabelText('Gratitude 1');
  return app;
}

const getField = (number: number) => screen.getByLabelText(`Gratitude ${number}`);
const typeItem = (number: number, text: string) =>
  fireEventAsync.changeText(getField(number), text);
const chooseOption = async (name: string | RegExp) =>
  fireEventAsync.press(await screen.findByRole('radio', { name }));

async function saveAndGetRequest() {
  await pressButton('Save');
  await waitFor(() => expect(listRequests(SAVE_ROUTE)).toHaveLength(1));
  return listRequests(SAVE_ROUTE)[0];
}

beforeEach(() => {
  stubJournal();
});

describe('saving', () => {
  test("sends the items and emotion privately, under the editor's date", async () => {
    await renderEditor();
    await typeItem(1, 'Tea');
    await typeItem(3, 'Rain');
    await chooseOption('Calm');

    expect(await saveAndGetRequest()).toMatchObject({
      params: { date: DATE },
      body: { items: ['Tea', 'Rain'], emotion: 'calm', visibility: 'private' },
    });
  });

  test('closes the editor with a success haptic', async () => {
    const { navigationRef, services } = await renderEditor();
    await typeItem(1, 'Tea');

    await saveAndGetRequest();

    expect(navigationRef.getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME);
    expect(services.haptics.trigger).toHaveBeenCalledWith('success');
  });

  test('the seventh entry asks for a rating', async () => {
    stubJournal([1, 2, 3, 4, 5, 6].map(day => buildEntry({ date: `2026-01-0${day}` })));
    const { services } = await renderEditor();
    await typeItem(1, 'Tea');

    await saveAndGetRequest();

    expect(services.appReview.requestReview).toHaveBeenCalledTimes(1);
  });

  test('an edit carries the revision that it started from', async () => {
    stubJournal([buildEntry({ date: DATE, revision: 7 })]);
    await renderEditor();
    await typeItem(2, 'Rain');

    expect((await saveAndGetRequest()).body.baseRevision).toBe(7);
  });

  test('needs one item that is not blank', async () => {
    await renderEditor();
    await typeItem(1, '   ');

    await pressButton('Save');

    expect(screen.getByText('Write at least one gratitude.')).toBeOnTheScreen();
  });

  test('drops NUL, and items of only zero-width characters', async () => {
    await renderEditor();
    await typeItem(1, '\u200b \u2060');
    await typeItem(2, 'T\0ea\ufeff');

    expect((await saveAndGetRequest()).body.items).toEqual(['Tea']);
  });

  test('stops asking for an item once one is written', async () => {
    await renderEditor();
    await pressButton('Save');

    await typeItem(3, 'Tea');

    expect(screen.queryByText('Write at least one gratitude.')).toBeNull();
  });

  test('accepts 500 emoji', async () => {
    await renderEditor();
    await typeItem(1, '🙏'.repeat(500));

    expect((await saveAndGetRequest()).body.items).toEqual(['🙏'.repeat(500)]);
  });

  test('flags text past the limit without cutting it', async () => {
    await renderEditor();
    await typeItem(2, 'a'.repeat(501));

    await pressButton('Save');

    expect(screen.getByText('Gratitude 2 can be up to 500 characters.')).toBeOnTheScreen();
    expect(getField(2)).toHaveDisplayValue('a'.repeat(501));
  });

  test('shows a failed write and keeps the text', async () => {
    const { services } = await renderEditor();
    await typeItem(1, 'Tea');
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await pressButton('Save');

    expect(await screen.findByText(/couldn't save to this phone/)).toBeOnTheScreen();
    expect(getField(1)).toHaveDisplayValue('Tea');
  });
});

test('a keystroke re-renders no other field', async () => {
  await renderEditor();
  // Each render of a field creates a new handler.
  const listHandlers = () => [1, 2, 3].map(number => getField(number).props.onChangeText);
  const previousHandlers = listHandlers();

  await typeItem(2, 'T');

  const wasRendered = listHandlers().map((handler, index) => handler !== previousHandlers[index]);
  expect(wasRendered).toEqual([false, true, false]);
});

describe('unsaved changes', () => {
  test('return after the app is killed, and are not synced', async () => {
    const { services, killApp } = await renderEditor();
    await typeItem(2, 'Half a thou');
    await chooseOption('Tired');
    await killApp();

    await renderEditor({}, { services });

    expect(getField(2)).toHaveDisplayValue('Half a thou');
    expect(screen.getByRole('radio', { name: 'Tired' })).toBeChecked();
    expect(listRequests(SAVE_ROUTE)).toEqual([]);
  });

  test('keep a picked photo and its file after the app is killed', async () => {
    const { services, killApp } = await renderEditor();
    const photo = services.files.addPhoto();
    services.mediaPicker.pickMedia.mockResolvedValue({
      status: 'picked',
      media: [photo],
      rejections: [],
    });
    await pressButton(/library/i);
    await killApp();

    await renderEditor({}, { services });

    expect(screen.getByTestId('cached-image').props.uri).toContain(photo.fileName);
    expect([...services.files.fileNames]).toEqual([photo.fileName]);
  });

  test('stay if the user keeps editing after system Back', async () => {
    const { navigationRef } = await renderEditor();
    await typeItem(1, 'Tea');

    await act(async () => navigationRef.goBack());
    await pressButton('Keep editing');

    expect(getField(1)).toHaveDisplayValue('Tea');
  });

  test('stay on the device, unsent, if the user finishes later', async () => {
    const { navigationRef, store } = await renderEditor();
    await typeItem(1, 'Tea');

    await pressButton('Close');
    await pressButton('Finish later');

    expect(navigationRef.getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME);
    expect(store.getState().autosaves[DATE]?.content.items[0]).toBe('Tea');
    expect(listRequests(SAVE_ROUTE)).toEqual([]);
  });

  test('are removed once the user discards them', async () => {
    const { navigationRef, store } = await renderEditor();
    await typeItem(1, 'Tea');

    await pressButton('Close');
    await pressButton('Discard changes');

    expect(store.getState().autosaves).toEqual({});
    expect(navigationRef.getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME);
  });

  test('do not include text that was typed and erased', async () => {
    const { navigationRef } = await renderEditor({ emotion: 'calm' });
    await typeItem(1, 'T');
    await typeItem(1, '');

    await pressButton('Close');

    expect(navigationRef.getCurrentRoute()?.name).toBe(PREVIOUS_ROUTE_NAME);
  });
});

test('a draft names the file that the server refused', async () => {
  const { services, store } = await renderEditor();
  const body = JSON.stringify(buildProblem(422, 'media_corrupt').problem);
  services.files.uploadChunk.mockResolvedValue({ status: 422, body });
  const media = [buildMedia(), services.files.addPhoto()];

  await act(() => store.dispatch(saveDraft(DATE, buildVersion({ media }))));

  expect(await screen.findByText(/^Photo 2 of 2 can't be uploaded/)).toBeOnTheScreen();
});

test('deleting asks first', async () => {
  const journal = stubJournal([buildEntry({ date: DATE })]);
  await renderEditor();
  await pressButton('Delete entry');
  expect(journal.entries.size).toBe(1);

  await pressButton('Delete');

  await waitFor(() => expect(journal.entries.size).toBe(0));
});

describe('the audience', () => {
  test.each([
    [false, 'Anyone on Threefold can see this entry'],
    [true, 'Your followers can see this entry, and anyone if your account goes public'],
  ])("follows the account's public default, with isPrivate=%s", async (isPrivate, expectedText) => {
    await renderEditor({}, { user: buildUser({ defaultVisibility: 'public', isPrivate }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('has no Community option for a pending member', async () => {
    const community = buildCommunity({ membership: { role: 'member', status: 'pending' } });
    stubApi({ 'GET /communities': { results: [community] } });

    await renderEditor();

    expect(screen.queryByRole('radio', { name: 'Community' })).toBeNull();
  });
});

describe('for a community member', () => {
  const community = buildCommunity({ name: 'Choir', prompt: 'Who helped you this week?' });
  const communityAudience = { visibility: 'community', communityId: community.id };

  beforeEach(() =>
    stubApi({ 'GET /communities': { results: [community] }, 'GET /communities/:id': community }),
  );

  test('the picker sets the community', async () => {
    await renderEditor();
    await typeItem(1, 'Tea');

    await chooseOption('Community');
    await chooseOption(/Choir/);

    expect((await saveAndGetRequest()).body).toMatchObject(communityAudience);
  });

  test('Post starts a new entry in the community, under its pinned prompt', async () => {
    await renderEditor({ communityId: community.id });

    expect(await screen.findByText('Who helped you this week?')).toBeOnTheScreen();
    expect(screen.getByText('Members of Choir can see this entry')).toBeOnTheScreen();
  });

  test('Post changes an existing entry after a confirmation that names both audiences', async () => {
    stubJournal([buildEntry({ date: DATE })]);
    await renderEditor({ communityId: community.id });
    expect(await screen.findByText(/only you can see it.*members of Choir/)).toBeOnTheScreen();

    await pressButton('Change');

    expect((await saveAndGetRequest()).body).toMatchObject(communityAudience);
  });

  test('declining that confirmation keeps the audience', async () => {
    stubJournal([buildEntry({ date: DATE })]);
    await renderEditor({ communityId: community.id });

    await pressButton('Keep as is');

    expect(screen.getByText('Only you can see this entry')).toBeOnTheScreen();
  });
});
