import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { createFiles } from '@/services/device/files';

// expo-file-system runs on the in-memory native module that it ships for tests.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const files = createFiles('paidmark');
const { vault } = files;

afterEach(() => jest.restoreAllMocks());

test('the vault writes, lists, reads and removes', async () => {
  expect(await vault.list()).toEqual([]);
  await vault.write('safety-1.json', '{"notes":"🧾"}', 'utf8');
  await vault.write('photo.jpg', 'AAECAw==', 'base64');
  expect([await vault.read('safety-1.json', 'utf8'), await vault.read('photo.jpg', 'base64')]).toEqual([
    '{"notes":"🧾"}',
    'AAECAw==',
  ]);

  await vault.remove('safety-1.json');
  await vault.remove('never-there.jpg');
  expect(await vault.list()).toEqual([{ name: 'photo.jpg', size: 4 }]);
  expect([await vault.imageUri('photo.jpg'), await vault.imageUri('gone.jpg')]).toEqual([
    expect.stringMatching(/paidmark\/photo\.jpg$/),
    undefined,
  ]);
});

test('no name reaches outside the vault', async () => {
  new File(Paths.document, 'outside.txt').create();
  await expect(vault.write('../outside.txt', 'x', 'utf8')).rejects.toThrow('plain file name');
  expect(await vault.read('../outside.txt', 'utf8')).toBeUndefined();
});

test('an export is written in parts, replaces one of the same name, and goes with the cache', async () => {
  await (await files.startExport('backup.json', 'json')).append('old');
  const file = await files.startExport('backup.json', 'json');
  for (const part of ['{"a":', '1}']) await file.append(part);
  await file.share();

  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([await new File(uri).text(), mimeType]).toEqual(['{"a":1}', 'application/json']);
  await files.clearCache();
  expect(new File(uri).exists).toBe(false);
});

test('an export is encoded as UTF-8 and keeps its byte order mark', async () => {
  const exportFile = await files.startExport('dues.csv', 'csv');
  await exportFile.append('\ufeffé');
  const bytes = await new File(Paths.cache, 'exports', 'dues.csv').bytes();
  expect([...bytes]).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

test('an export does not call File.write, whose append mode crashes iOS on a full disk', async () => {
  const writeSpy = jest.spyOn(File.prototype, 'write');
  const exportFile = await files.startExport('backup.json', 'json');
  await exportFile.append('{}');
  expect(writeSpy).not.toHaveBeenCalled();
});

test('any file can be chosen, and its size is known before it is read', async () => {
  const picked = new File(Paths.cache, 'picked.csv');
  picked.write('a,b');
  getDocumentAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ canceled: false, assets: [{ name: 'dues.csv', uri: picked.uri }] });
  expect([await files.choose(), await files.choose()]).toEqual([
    undefined,
    expect.objectContaining({ name: 'dues.csv', size: 3 }),
  ]);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'dues.csv', uri: picked.uri }] });
  expect([...(await (await files.choose()).bytes())]).toEqual([97, 44, 98]);
  expect(getDocumentAsync.mock.lastCall[0].type).toBe('*/*');
});

test('a refused camera is never opened', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await files.takePhoto('camera')).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  [3000, 4000, [[{ height: 1400 }]]],
  [800, 600, []],
])('a photo of %i by %i is encoded again, and shrunk only if large', async (width, height, resizes) => {
  const context = {
    resize: jest.fn(),
    renderAsync: async () => ({ saveAsync: async ({ base64 }) => ({ base64: base64 && 'AAAA' }) }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///picked.heic', width, height }],
  });
  expect([await files.takePhoto('gallery'), context.resize.mock.calls]).toEqual([
    { base64: 'AAAA' },
    resizes,
  ]);
});

describe('picker copies', () => {
  function createFile(...pathSegments) {
    const file = new File(...pathSegments);
    file.create({ intermediates: true, overwrite: true });
    return file;
  }

  function mockPhotoSelection() {
    const originalCopy = createFile(Paths.cache, 'ImagePicker', 'original.jpg');
    const resizedCopy = createFile(Paths.cache, 'ImageManipulator', 'resized.jpg');
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: originalCopy.uri, width: 800, height: 600 }],
    });
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: async () => ({ saveAsync: async () => ({ uri: resizedCopy.uri, base64: 'AAAA' }) }),
    });
    return { originalCopy, resizedCopy };
  }

  test('takePhoto deletes the cached copies of the photo', async () => {
    const { originalCopy, resizedCopy } = mockPhotoSelection();
    await files.takePhoto('gallery');
    expect(originalCopy.exists).toBe(false);
    expect(resizedCopy.exists).toBe(false);
  });

  test('takePhoto returns the photo when the deletion fails', async () => {
    mockPhotoSelection();
    jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
      throw new Error('Unable to delete file or directory');
    });
    expect(await files.takePhoto('gallery')).toEqual({ base64: 'AAAA' });
  });

  test.each(['clearPickerCache', 'clearCache'])(
    '%s deletes the iOS inbox copy of a document',
    async (methodName) => {
      const inboxCopy = createFile(
        Paths.document.parentDirectory,
        'tmp',
        'app.paidmark-Inbox',
        'backup.json',
      );
      await files[methodName]();
      expect(inboxCopy.exists).toBe(false);
    },
  );

  test('clearPickerCache keeps other temporary files', async () => {
    const otherFile = createFile(Paths.document.parentDirectory, 'tmp', 'ReactNative', 'other.bin');
    await files.clearPickerCache();
    expect(otherFile.exists).toBe(true);
  });

  test('clearPickerCache keeps exports, which a share target may still be reading', async () => {
    const exportFile = createFile(Paths.cache, 'exports', 'backup.json');
    await files.clearPickerCache();
    expect(exportFile.exists).toBe(true);
  });
});
