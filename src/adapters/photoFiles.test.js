import { Directory, File, Paths } from 'expo-file-system';

import { photoFiles } from './photoFiles';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9);
const SOURCE = { uri: 'https://api.example.com/photo', headers: { Authorization: 'Bearer a' } };

function createFile(directory, fileName, content) {
  const file = new File(directory, fileName);
  file.write(content);
  return file;
}

function saveJpeg(fileName) {
  return photoFiles.savePhoto(createFile(Paths.cache, 'camera.jpg', JPEG_BYTES).uri, fileName);
}

function readPhoto(fileName) {
  return new File(photoFiles.getPhotoUri(fileName)).bytes();
}

function mockDownload(download) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(download);
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

test('savePhoto moves the file from the cache to the document directory', async () => {
  await saveJpeg('a.jpg');

  expect(photoFiles.getPhotoUri('a.jpg')).toBe(`${Paths.document.uri}ticket-photos/a.jpg`);
  expect(await readPhoto('a.jpg')).toEqual(JPEG_BYTES);
  expect(Paths.cache.list()).toEqual([]);
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a truncated JPEG', JPEG_BYTES.slice(0, -1)],
])('savePhoto rejects %s and stores nothing', async (_description, bytes) => {
  const { uri } = createFile(Paths.cache, 'camera.jpg', bytes);

  await expect(photoFiles.savePhoto(uri, 'a.jpg')).rejects.toThrow('not a complete JPEG');

  expect(await photoFiles.listPhotos()).toEqual([]);
});

test('copyPhoto keeps the source', async () => {
  await saveJpeg('a.jpg');

  await photoFiles.copyPhoto('a.jpg', 'b.jpg');

  expect(await photoFiles.listPhotos()).toEqual(['a.jpg', 'b.jpg']);
});

test('deletePhoto removes the file', async () => {
  await saveJpeg('a.jpg');

  await photoFiles.deletePhoto('a.jpg');

  expect(await photoFiles.hasPhoto('a.jpg')).toBe(false);
});

test('deletePhoto accepts a missing file', async () => {
  await expect(photoFiles.deletePhoto('missing.jpg')).resolves.toBeUndefined();
});

test('deleteTemporaryFile deletes only in the cache directory', async () => {
  const cacheFile = createFile(Paths.cache, 'picked.jpg', JPEG_BYTES);
  const documentFile = createFile(Paths.document, 'original.jpg', JPEG_BYTES);

  await photoFiles.deleteTemporaryFile(cacheFile.uri);
  await photoFiles.deleteTemporaryFile(documentFile.uri);

  expect([cacheFile.exists, documentFile.exists]).toEqual([false, true]);
});

test("getUploadPart returns React Native's form part for a file", async () => {
  expect(await photoFiles.getUploadPart('a.jpg', 'key.jpg')).toEqual({
    uri: photoFiles.getPhotoUri('a.jpg'),
    name: 'key.jpg',
    type: 'image/jpeg',
  });
});

test('a photo survives a purge of the cache directory', async () => {
  await saveJpeg('a.jpg');

  Paths.cache.list().forEach((entry) => entry.delete());

  expect(await photoFiles.hasPhoto('a.jpg')).toBe(true);
});

test('getUploadPart follows a change of the document directory path', async () => {
  await saveJpeg('a.jpg');
  const movedDirectory = new Directory('file:///updated-container/Documents/');
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDirectory);

  const { uri } = await photoFiles.getUploadPart('a.jpg', 'key.jpg');

  expect(uri).toBe('file:///updated-container/Documents/ticket-photos/a.jpg');
});

test('downloadPhoto sends the headers and stores the body', async () => {
  const download = mockDownload(async (_url, file) => file.write(JPEG_BYTES));

  await photoFiles.downloadPhoto(SOURCE, 'a.jpg');

  expect(download.mock.calls[0][2].headers).toEqual(SOURCE.headers);
  expect(await readPhoto('a.jpg')).toEqual(JPEG_BYTES);
});

test('downloadPhoto rejects a Wi-Fi login page', async () => {
  mockDownload(async (_url, file) => file.write('<html>Sign in</html>'));

  await expect(photoFiles.downloadPhoto(SOURCE, 'a.jpg')).rejects.toThrow('not a complete JPEG');

  expect(await photoFiles.listPhotos()).toEqual([]);
});

test('downloadPhoto aborts a stalled transfer and leaves no partial file', async () => {
  jest.useFakeTimers();
  mockDownload((_url, file, { signal }) => {
    file.write(JPEG_BYTES.slice(0, 4));
    return new Promise((_resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
  });

  const downloadPromise = photoFiles.downloadPhoto(SOURCE, 'a.jpg');
  jest.advanceTimersByTime(60_000);

  await expect(downloadPromise).rejects.toThrow('aborted');
  expect([await photoFiles.listPhotos(), Paths.cache.list()]).toEqual([[], []]);
});
