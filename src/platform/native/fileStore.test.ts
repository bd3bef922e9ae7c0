import { waitFor } from '@testing-library/react-native';

import { fakeBlobUtil, files, resetFileSystem } from '../../../test/fakes/fakeBlobUtil';
import { fileStore, moveIntoStore } from './fileStore';

jest.mock('react-native-blob-util', () => require('../../../test/fakes/fakeBlobUtil').fakeBlobUtil);

const request = { url: 'https://threefold.invalid/media', headers: { Authorization: 'Bearer a' } };

/** The library's pending request, which the test settles. */
function createRequestTask() {
  const settlers = { resolve: (_response: object) => {}, reject: (_error: Error) => {} };
  const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  const setProgressListener = jest.fn().mockReturnValue(promise);
  const cancel = jest.fn(() => settlers.reject(new Error('canceled')));
  const send = jest.fn().mockReturnValue(promise);
  Object.assign(promise, {
    cancel,
    progress: setProgressListener,
    uploadProgress: setProgressListener,
  });
  fakeBlobUtil.config.mockReturnValue({ fetch: send });
  return {
    send,
    fail: settlers.reject,
    waitUntilSent: () => waitFor(() => expect(send).toHaveBeenCalled()),
    reportProgress: (...byteCounts: number[]) =>
      setProgressListener.mock.lastCall[0](...byteCounts),
    respond: (status: number, body = '') =>
      settlers.resolve({ info: () => ({ status }), text: () => body }),
  };
}

async function storeText(text: string) {
  files.set('/tmp/picked', Buffer.from(text));
  return moveIntoStore('/tmp/picked', 'jpg');
}

async function startUpload(overrides = {}) {
  const task = createRequestTask();
  const fileName = await storeText('0123456789');
  const range = { byteOffset: 4, byteCount: 3 };
  const result = fileStore.uploadChunk({
    ...request,
    ...range,
    fields: {},
    fileName,
    ...overrides,
  });
  await task.waitUntilSent();
  return { task, fileName, result };
}

async function startDownload(overrides = {}) {
  const task = createRequestTask();
  const result = fileStore.download({ ...request, fileName: 'journal.zip', ...overrides });
  await task.waitUntilSent();
  return { task, result };
}

beforeEach(resetFileSystem);

describe('stored files', () => {
  test('are named without the container path', async () => {
    const fileName = await storeText('photo');

    expect(fileName).toMatch(/^[\w-]+\.jpg$/);
    expect(fileStore.getUri(fileName)).toBe(`file:///documents/media/${fileName}`);
  });

  test('are listed until deleted', async () => {
    const deletedName = await storeText('first');
    const keptName = await storeText('second');

    await fileStore.deleteFile(deletedName);

    await expect(fileStore.listFileNames()).resolves.toEqual([keptName]);
  });

  test('can be deleted when already absent', async () => {
    await expect(fileStore.deleteFile('absent.jpg')).resolves.toBeUndefined();
  });

  test('are cleared together with downloads', async () => {
    await storeText('photo');
    await startDownload();
    files.set('/cache/downloads/journal.zip', Buffer.from('journal'));

    await fileStore.clear();

    expect(files.size).toBe(0);
  });
});

describe('uploadChunk', () => {
  test('posts the fields, then exactly the byte range', async () => {
    const { task, fileName } = await startUpload({ fields: { byteOffset: '4' } });

    const [method, url, headers, [field, file]] = task.send.mock.lastCall;
    expect({ method, url, headers }).toEqual({ method: 'POST', ...request });
    expect(field).toEqual({ name: 'byteOffset', data: '4' });
    expect(file).toMatchObject({ name: 'file', filename: fileName });
    expect(String(files.get(file.data.replace('wrapped:', '')))).toBe('456');
  });

  test('resolves with the status and body of a refusal', async () => {
    const { task, result } = await startUpload();

    task.respond(409, '{"receivedBytes":2}');

    await expect(result).resolves.toEqual({ status: 409, body: '{"receivedBytes":2}' });
  });

  test('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    const { task } = await startUpload({ onProgress });

    task.reportProgress(50, 200);

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });

  test('rejects on a network failure, and leaves only the stored file', async () => {
    const { task, fileName, result } = await startUpload();

    task.fail(new Error('The request timed out.'));

    await expect(result).rejects.toThrow('timed out');
    expect([...files.keys()]).toEqual([`/documents/media/${fileName}`]);
  });
});

describe('download', () => {
  test('resolves with the status and a URI in the cache directory', async () => {
    const { task, result } = await startDownload();

    task.respond(200);

    await expect(result).resolves.toEqual({
      status: 200,
      uri: 'file:///cache/downloads/journal.zip',
    });
  });

  test('reports the bytes on disk for a response of unknown length', async () => {
    const onProgress = jest.fn();
    const { task } = await startDownload({ onProgress });
    files.set('/cache/downloads/journal.zip', Buffer.alloc(700));

    await task.reportProgress(0, -1);

    expect(onProgress).toHaveBeenCalledWith(700, null);
  });

  test('can be deleted without touching stored files', async () => {
    const fileName = await storeText('photo');
    await startDownload();
    files.set('/cache/downloads/journal.zip', Buffer.from('journal'));

    await fileStore.deleteDownload();

    expect([...files.keys()]).toEqual([`/documents/media/${fileName}`]);
  });

  test('cancels the request when aborted', async () => {
    const controller = new AbortController();
    const { result } = await startDownload({ signal: controller.signal });

    controller.abort();

    await expect(result).rejects.toThrow('canceled');
  });
});
