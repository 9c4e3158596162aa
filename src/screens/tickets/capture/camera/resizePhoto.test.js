import { mockCamera } from '../../../../../test/mockCamera';
import { PhotoWriteError, resizePhoto } from './resizePhoto';

function createPicture(size, uri = 'file:///cache/picture.jpg') {
  mockCamera.libraryAssets = [{ uri, ...size }];
  return uri;
}

test.each([
  ['portrait', { width: 3024, height: 4032 }, { width: 1500, height: 2000 }],
  ['landscape', { width: 4032, height: 3024 }, { width: 2000, height: 1500 }],
  ['square', { width: 3000, height: 3000 }, { width: 2000, height: 2000 }],
  ['long and narrow', { width: 800, height: 4000 }, { width: 400, height: 2000 }],
])('scales a %s picture to a longest edge of 2000', async (_, size, expectedSize) => {
  await resizePhoto(createPicture(size));

  expect(mockCamera.savedImages).toMatchObject([expectedSize]);
});

test('does not upscale a small picture', async () => {
  await resizePhoto(createPicture({ width: 640, height: 480 }));

  expect(mockCamera.savedImages).toMatchObject([{ width: 640, height: 480 }]);
});

test('writes a PNG as a JPEG of quality 0.7', async () => {
  const uri = await resizePhoto(createPicture({ width: 900, height: 1600 }, 'file:///ticket.png'));

  expect(mockCamera.savedImages).toMatchObject([{ uri, format: 'jpeg', compress: 0.7 }]);
});

test('releases every native object', async () => {
  await resizePhoto(createPicture({ width: 3024, height: 4032 }));

  expect(mockCamera.unreleasedObjects.size).toBe(0);
});

test('rejects with PhotoWriteError and releases every native object when the write fails', async () => {
  mockCamera.saveError = new Error('No space left on device');

  await expect(resizePhoto(createPicture({ width: 3024, height: 4032 }))).rejects.toThrow(
    PhotoWriteError,
  );
  expect(mockCamera.unreleasedObjects.size).toBe(0);
});
