import { waitFor } from '@testing-library/react-native';

import { startTestStore } from '../../../test/startTestStore';
import { buildProblem, stubApi } from '../../../test/stubApi';
import { buildVersion, stubJournal } from '../../../test/stubJournal';
import { stubUploads } from '../../../test/stubUploads';
import { CHUNK_BYTE_COUNT } from '../../services/sync/uploadFile';
import { saveDraft } from '../journal/entryThunks';
import { uploadMedia } from './uploadMedia';
import { selectUploadProgress } from './uploadsSlice';

async function startWithFourChunkPhoto() {
  const { store, services, stop } = await startTestStore();
  const uploads = stubUploads(services.files);
  const photo = services.files.addPhoto({ byteCount: 4 * CHUNK_BYTE_COUNT });
  const listChunkIndexes = () =>
    uploads.listChunks().map(({ byteOffset }) => byteOffset / CHUNK_BYTE_COUNT);
  return { store, services, stop, uploads, photo, listChunkIndexes };
}

test('an upload killed halfway resumes after a restart without resending', async () => {
  const journal = stubJournal();
  const { store, services, stop, uploads, photo, listChunkIndexes } =
    await startWithFourChunkPhoto();
  services.files.uploadChunk
    .mockImplementationOnce(uploads.receiveChunk)
    .mockImplementationOnce(uploads.receiveChunk)
    .mockReturnValueOnce(new Promise(() => {}));
  await store.dispatch(saveDraft('2026-01-15', buildVersion({ media: [photo] })));
  await waitFor(() => expect(listChunkIndexes()).toEqual([0, 1, 2]));
  stop();
  services.files.uploadChunk.mockClear();

  await startTestStore({ services });

  await waitFor(() => expect(journal.entries.size).toBe(1));
  expect(listChunkIndexes()).toEqual([2, 3]);
});

test("after a lost response, the upload continues from the server's offset", async () => {
  const { store, services, uploads, photo } = await startWithFourChunkPhoto();
  services.files.uploadChunk.mockImplementationOnce(async request => {
    await uploads.receiveChunk(request);
    throw new Error('the connection was cut');
  });
  await store.dispatch(uploadMedia(photo));

  const { data: id } = await store.dispatch(uploadMedia(photo));

  expect([...uploads.mediaByClientId.values()]).toMatchObject([{ id, status: 'ready' }]);
});

test('a finished upload is not sent again', async () => {
  const { store, photo, listChunkIndexes } = await startWithFourChunkPhoto();
  const firstResult = await store.dispatch(uploadMedia(photo));

  expect(await store.dispatch(uploadMedia(photo))).toEqual(firstResult);
  expect(listChunkIndexes()).toEqual([0, 1, 2, 3]);
});

test("a video's poster is uploaded first and named in its chunks", async () => {
  const { store, services, uploads } = await startWithFourChunkPhoto();
  const video = services.files.addVideo({ byteCount: 1000 });

  await store.dispatch(uploadMedia(video));

  const [poster] = uploads.mediaByClientId.values();
  expect(uploads.listChunks()).toMatchObject([
    { fileName: video.poster.fileName },
    { fileName: video.fileName, fields: { posterMediaId: poster.id } },
  ]);
});

test('progress covers the whole file', async () => {
  const { store, services, uploads, photo } = await startWithFourChunkPhoto();
  const fractions: unknown[] = [];
  services.files.uploadChunk.mockImplementation(request => {
    request.onProgress?.(0.5);
    fractions.push(selectUploadProgress(store.getState(), photo.fileName));
    return uploads.receiveChunk(request);
  });

  await store.dispatch(uploadMedia(photo));

  expect(fractions).toEqual([0.125, 0.375, 0.625, 0.875]);
});

test('a chunk with an expired token is sent again with a new one', async () => {
  const { store, services, uploads, photo } = await startWithFourChunkPhoto();
  stubApi({ 'POST /auth/refresh': { accessToken: 'access-2', refreshToken: 'refresh-2' } });
  const body = JSON.stringify(buildProblem(401, 'unauthenticated').problem);
  services.files.uploadChunk.mockResolvedValueOnce({ status: 401, body });

  await store.dispatch(uploadMedia(photo));

  expect(uploads.listChunks()[1]).toMatchObject({
    byteOffset: 0,
    headers: { Authorization: 'Bearer access-2' },
  });
});

test('a missing file is reported as unreadable, not as a network failure', async () => {
  const { store, services } = await startTestStore();
  const photo = services.files.addPhoto();
  await services.files.deleteFile(photo.fileName);

  const { error } = await store.dispatch(uploadMedia(photo));

  expect(error?.code).toBe('media_corrupt');
});
