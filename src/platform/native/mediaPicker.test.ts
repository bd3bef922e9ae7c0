import { Platform } from 'react-native';
import { createVideoThumbnail, Image, Video } from 'react-native-compressor';
import { launchCamera, launchImageLibrary, type Asset } from 'react-native-image-picker';
import { request as requestPermission } from 'react-native-permissions';

import { fakeBlobUtil, files, resetFileSystem } from '../../../test/fakes/fakeBlobUtil';
import { mediaPicker } from './mediaPicker';

jest.mock('react-native-blob-util', () => require('../../../test/fakes/fakeBlobUtil').fakeBlobUtil);
jest.mock('react-native-compressor', () => ({
  createVideoThumbnail: jest.fn(),
  Image: { compress: jest.fn() },
  Video: { compress: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const MEGABYTE = 1024 * 1024;
const libraryRequest = { source: 'library', kind: 'mixed', maxCount: 2 } as const;
const cameraRequest = { source: 'camera', kind: 'video' } as const;

function createFile(path: string, byteCount: number) {
  files.set(path, Buffer.alloc(byteCount));
  return encodeURI(`file://${path}`);
}

function createPhotoAsset(overrides: Asset = {}): Asset {
  const { fileName = 'photo.jpg', fileSize = 500 } = overrides;
  const uri = createFile(`/tmp/${fileName}`, fileSize);
  return { uri, type: 'image/jpeg', width: 2048, height: 1536, fileSize, ...overrides };
}

function createVideoAsset({ duration = 12.4, compressedByteCount = 900 } = {}): Asset {
  jest.mocked(Video.compress).mockImplementation(async () => {
    return createFile('/tmp/compressed.mp4', compressedByteCount);
  });
  jest.mocked(createVideoThumbnail).mockImplementation(async () => {
    createFile('/tmp/frame.jpeg', 40);
    // On Android, `size` is that of the decoded bitmap, not of the file.
    return { path: '/tmp/frame.jpeg', mime: 'image/jpeg', size: 589_824, width: 288, height: 512 };
  });
  const uri = createFile('/tmp/video.mov', 4000);
  return { uri, type: 'video/quicktime', width: 1920, height: 1080, duration };
}

async function pickAssets(...assets: Asset[]) {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });
  const result = await mediaPicker.pickMedia(libraryRequest);
  if (result.status !== 'picked') {
    throw new Error(`expected status=picked, got status=${result.status}`);
  }
  return result;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  resetFileSystem();
});

describe('a photo', () => {
  test('is resized to 2048 px and re-encoded by the picker', async () => {
    await pickAssets(createPhotoAsset());

    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({ maxWidth: 2048, maxHeight: 2048, quality: 0.8 }),
    );
  });

  test.each(['photo.jpg', 'café 1.jpg'])('named %s is moved into the store', async fileName => {
    const { media } = await pickAssets(createPhotoAsset({ fileName }));

    expect(media).toMatchObject([{ kind: 'photo', byteCount: 500, width: 2048, height: 1536 }]);
    expect([...files.keys()]).toEqual([`/documents/media/${media[0].fileName}`]);
  });

  test('that the picker did not resize is compressed', async () => {
    createFile('/tmp/resized.jpg', 70);
    jest.mocked(Image.compress).mockResolvedValue('file:/tmp/resized.jpg');

    const { media } = await pickAssets(
      createPhotoAsset({ type: 'image/gif', width: 2000, height: 4096 }),
    );

    expect(media).toMatchObject([{ byteCount: 70, width: 1000, height: 2048 }]);
  });

  test('is rejected if it exceeds 10 MB after compression', async () => {
    jest.mocked(Image.compress).mockResolvedValue(createFile('/tmp/big.jpg', 10 * MEGABYTE + 1));

    const { rejections } = await pickAssets(createPhotoAsset({ fileSize: 12 * MEGABYTE }));

    expect(rejections).toEqual([{ kind: 'photo', reason: 'tooLarge' }]);
    expect(files.size).toBe(0);
  });

  test('is rejected if it cannot be decoded', async () => {
    const { rejections } = await pickAssets(createPhotoAsset({ width: -1, height: -1 }));

    expect(rejections).toEqual([{ kind: 'photo', reason: 'unreadable' }]);
  });
});

describe('a video', () => {
  test('is stored compressed, with a poster and upright dimensions', async () => {
    const { media } = await pickAssets(createVideoAsset());

    expect(media).toMatchObject([
      { byteCount: 900, durationSec: 12, width: 288, height: 512, poster: { byteCount: 40 } },
    ]);
    expect(files.size).toBe(2);
  });

  test('that the camera stopped at the limit is accepted', async () => {
    const { media } = await pickAssets(createVideoAsset({ duration: 60.03 }));

    expect(media).toMatchObject([{ durationSec: 60 }]);
  });

  test('over 60 seconds is rejected before compression', async () => {
    const { rejections } = await pickAssets(createVideoAsset({ duration: 61 }));

    expect(rejections).toEqual([{ kind: 'video', reason: 'tooLong' }]);
    expect(Video.compress).not.toHaveBeenCalled();
  });

  test('over 100 MB after compression is rejected and leaves no file', async () => {
    const asset = createVideoAsset({ compressedByteCount: 100 * MEGABYTE + 1 });

    const { rejections } = await pickAssets(asset);

    expect(rejections).toEqual([{ kind: 'video', reason: 'tooLarge' }]);
    expect(files.size).toBe(0);
  });

  test('that cannot be compressed is stored as it is', async () => {
    const videoAsset = createVideoAsset();
    jest.mocked(Video.compress).mockRejectedValue(new Error('no encoder'));

    const { media } = await pickAssets(videoAsset);

    expect(files.get(`/documents/media/${media[0].fileName}`)).toHaveLength(4000);
  });

  test('that cannot be decoded does not discard the rest of the selection', async () => {
    const videoAsset = createVideoAsset();
    jest.mocked(Video.compress).mockRejectedValue(new Error('no decoder'));
    jest.mocked(createVideoThumbnail).mockRejectedValue(new Error('no decoder'));

    const { media, rejections } = await pickAssets(videoAsset, createPhotoAsset());

    expect(media).toMatchObject([{ kind: 'photo' }]);
    expect(rejections).toEqual([{ kind: 'video', reason: 'unreadable' }]);
  });
});

describe('the library', () => {
  test.each([
    [{ didCancel: true }, { status: 'cancelled' }],
    [{ errorCode: 'permission' }, { status: 'permissionDenied' }],
    [{ errorCode: 'others' }, { media: [], rejections: [{ reason: 'unreadable' }] }],
  ] as const)('maps the response %j', async (response, expectedResult) => {
    jest.mocked(launchImageLibrary).mockResolvedValue(response);

    await expect(mediaPicker.pickMedia(libraryRequest)).resolves.toMatchObject(expectedResult);
  });

  test('returns at most maxCount files', async () => {
    const assets = ['a', 'b', 'c'].map(fileName => createPhotoAsset({ fileName }));

    const { media } = await pickAssets(...assets);

    expect(media).toHaveLength(libraryRequest.maxCount);
  });

  test("deletes the picker's unreported copies and nothing else", async () => {
    createFile('/cache/rn_image_picker_lib_temp_1.jpg', 10);
    createFile('/cache/other.jpg', 10);

    await pickAssets(createPhotoAsset());

    expect(files.has('/cache/rn_image_picker_lib_temp_1.jpg')).toBe(false);
    expect(files.has('/cache/other.jpg')).toBe(true);
  });

  test('deletes the copies of a failed selection', async () => {
    createFile('/cache/rn_image_picker_lib_temp_1.jpg', 10);
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

    await mediaPicker.pickMedia(libraryRequest);

    expect(files.size).toBe(0);
  });

  test('returns the picked files even if its copies cannot be deleted', async () => {
    jest.spyOn(fakeBlobUtil.fs, 'ls').mockRejectedValueOnce(new Error('EIO'));

    const { media } = await pickAssets(createPhotoAsset());

    expect(media).toHaveLength(1);
  });

  test('is open only while a request is pending', async () => {
    const pendingResult = pickAssets(createPhotoAsset());
    expect(mediaPicker.isOpen()).toBe(true);

    await pendingResult;
    expect(mediaPicker.isOpen()).toBe(false);
  });

  test('opens once for a double tap', async () => {
    await Promise.all([pickAssets(createPhotoAsset()), mediaPicker.pickMedia(libraryRequest)]);

    expect(launchImageLibrary).toHaveBeenCalledTimes(1);
  });
});

describe('the camera', () => {
  test.each([
    ['blocked', 'permissionDenied'],
    ['unavailable', 'cameraUnavailable'],
  ] as const)('does not open on iOS when its permission is %s', async (permission, status) => {
    jest.mocked(requestPermission).mockResolvedValueOnce(permission);

    await expect(mediaPicker.pickMedia(cameraRequest)).resolves.toEqual({ status });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('needs no permission on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(launchCamera).mockResolvedValue({ assets: [createVideoAsset()] });

    await expect(mediaPicker.pickMedia(cameraRequest)).resolves.toMatchObject({ status: 'picked' });
    expect(requestPermission).not.toHaveBeenCalled();
  });

  test('stops recording at 60 seconds', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

    await mediaPicker.pickMedia(cameraRequest);

    expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({ durationLimit: 60 }));
  });
});
