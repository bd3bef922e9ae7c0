import { waitFor } from '@testing-library/react-native';

import { createDeferred } from '../../../test/createDeferred';
import { startTestStore } from '../../../test/startTestStore';
import { buildProblem, listRequests, stubApi } from '../../../test/stubApi';
import { buildVersion, SAVE_ROUTE, stubJournal } from '../../../test/stubJournal';
import { stubUploads } from '../../../test/stubUploads';
import { autosaveDiscarded, autosaveUpdated } from './autosavesSlice';
import { saveDraft } from './entryThunks';

const DATE = '2026-01-15';

async function startWithPhoto() {
  const journal = stubJournal();
  const { store, services } = await startTestStore();
  const uploads = stubUploads(services.files);
  const photo = services.files.addPhoto();
  return { journal, store, services, uploads, photo, version: buildVersion({ media: [photo] }) };
}

test('the entry gets the id of its uploaded photo', async () => {
  const { journal, store, uploads, version } = await startWithPhoto();

  await store.dispatch(saveDraft(DATE, version));

  await waitFor(() => expect(journal.entries.has(DATE)).toBe(true));
  const [{ id }] = uploads.mediaByClientId.values();
  expect(journal.entries.get(DATE)?.media).toMatchObject([{ id }]);
});

test('files are deleted once their draft has synced', async () => {
  const { store, services, photo } = await startWithPhoto();

  await store.dispatch(
    saveDraft(DATE, buildVersion({ media: [photo, services.files.addVideo()] })),
  );

  await waitFor(() => expect(services.files.fileNames.size).toBe(0));
});

test('a file stays until the edit that still shows it is discarded', async () => {
  const { store, services, photo, version } = await startWithPhoto();
  services.network.setOnline(false);
  await store.dispatch(saveDraft(DATE, version));
  store.dispatch(autosaveUpdated({ date: DATE, version }));
  services.network.setOnline(true);
  await waitFor(() => expect(store.getState().drafts).toEqual({}));
  expect([...services.files.fileNames]).toEqual([photo.fileName]);

  store.dispatch(autosaveDiscarded(DATE));

  await waitFor(() => expect(services.files.fileNames.size).toBe(0));
});

test('an upload that the server has expired is uploaded again', async () => {
  const { journal, store, uploads, version } = await startWithPhoto();
  stubApi({
    [SAVE_ROUTE]: () => {
      journal.answerSaves();
      return buildProblem(422, 'media_unavailable');
    },
  });

  await store.dispatch(saveDraft(DATE, version));

  await waitFor(() => expect(journal.entries.has(DATE)).toBe(true));
  const [, { id }] = uploads.mediaByClientId.values();
  expect(journal.entries.get(DATE)?.media).toMatchObject([{ id }]);
});

test('a refused file keeps the draft, with the cause', async () => {
  const { store, services, version } = await startWithPhoto();
  const body = JSON.stringify(buildProblem(422, 'media_corrupt').problem);
  services.files.uploadChunk.mockResolvedValue({ status: 422, body });

  await store.dispatch(saveDraft(DATE, version));

  await waitFor(() =>
    expect(store.getState().drafts[DATE]).toMatchObject({
      content: version.content,
      failure: { code: 'media_corrupt' },
    }),
  );
});

test('a public save that is made private during its upload is never published', async () => {
  const { journal, store, services, uploads, photo } = await startWithPhoto();
  const upload = createDeferred();
  services.files.uploadChunk.mockImplementationOnce(request =>
    upload.promise.then(() => uploads.receiveChunk(request)),
  );
  await store.dispatch(saveDraft(DATE, buildVersion({ media: [photo], visibility: 'public' })));

  await store.dispatch(saveDraft(DATE, buildVersion({ media: [photo], visibility: 'private' })));
  upload.resolve();

  await waitFor(() => expect(journal.entries.has(DATE)).toBe(true));
  expect(listRequests(SAVE_ROUTE).map(({ body }) => body.visibility)).toEqual(['private']);
});
