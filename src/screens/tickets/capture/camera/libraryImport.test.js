import { screen } from '@testing-library/react-native';

import { renderCamera, takeReportedErrors } from '../../../../../test/captureFlow';
import { mockCamera } from '../../../../../test/mockCamera';
import { getButton } from '../../../../../test/queries';

function createLibraryAssets(count) {
  return Array.from({ length: count }, (_, index) => ({
    uri: `file:///cache/ImagePicker/${index}.png`,
    width: 1080,
    height: 2400,
  }));
}

test('adds several pictures at once', async () => {
  mockCamera.libraryAssets = createLibraryAssets(3);
  const { press } = await renderCamera();

  await press('Library');

  expect(screen.getByText('3 of 5')).toBeVisible();
});

test("deletes the picker's copies", async () => {
  mockCamera.libraryAssets = createLibraryAssets(3);
  const { press, device } = await renderCamera();

  await press('Library');

  expect(device.deletedTemporaryUris).toEqual(mockCamera.libraryAssets.map(({ uri }) => uri));
});

test('limits the selection to the remaining photos', async () => {
  const { press } = await renderCamera();
  await press('Take photo');

  await press('Library');

  expect(mockCamera.libraryOptions.selectionLimit).toBe(4);
});

test('says so when the picker returns more pictures than fit', async () => {
  mockCamera.libraryAssets = createLibraryAssets(6);
  const { press } = await renderCamera();

  await press('Library');

  expect(screen.getByText('5 of 5')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/The rest were left out/);
});

test('keeps the readable pictures of a selection', async () => {
  mockCamera.libraryAssets = [{ uri: 'file:///cache/damaged.jpg' }, ...createLibraryAssets(1)];
  const { press } = await renderCamera();

  await press('Library');

  expect(screen.getByText('1 of 5')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
  expect(takeReportedErrors()).toHaveLength(1);
});

test('changes nothing when the selection is cancelled', async () => {
  const { press, device } = await renderCamera();

  await press('Library');

  expect(device.photoFiles.size).toBe(0);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('still takes a picture from the library after the camera is denied', async () => {
  mockCamera.permissionStatus = 'denied';
  mockCamera.libraryAssets = createLibraryAssets(1);
  const { press } = await renderCamera();

  await press('Library');

  expect(screen.getByText('1 of 5')).toBeVisible();
});

test('stops at five photos', async () => {
  mockCamera.libraryAssets = createLibraryAssets(4);
  const { press } = await renderCamera();
  await press('Library');

  await press('Take photo');

  expect(screen.getByText('That is all 5 photos. Tap Next.')).toBeVisible();
  expect(getButton('Take photo')).toBeDisabled();
  expect(getButton('Library')).toBeDisabled();
});
