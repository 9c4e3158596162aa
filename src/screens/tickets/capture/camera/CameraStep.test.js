import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { renderCamera, takeReportedErrors } from '../../../../../test/captureFlow';
import { setWindowSize, TABLET_SIZE } from '../../../../../test/deviceSettings';
import { createEnvironment } from '../../../../../test/environment';
import { createImageRef, mockCamera } from '../../../../../test/mockCamera';
import { getButton, getInput } from '../../../../../test/queries';
import { CAPTURE_TIMEOUT_MS, START_TIMEOUT_MS } from './useCamera';

jest.mock('expo-haptics');

const CAPTURE_ERROR = 'The photo was not taken. Try again.';
const STORAGE_ERROR = 'The photo was not saved. Free up storage on this device and try again.';

const queryPreview = () => screen.queryByTestId('camera-preview', { includeHiddenElements: true });

/** Makes the next capture pending, and returns the function that completes it. */
function deferCapture() {
  let resolveCapture;
  mockCamera.takePicture.mockReturnValueOnce(new Promise((resolve) => (resolveCapture = resolve)));
  return () => resolveCapture(createImageRef({ width: 3024, height: 4032 }));
}

describe('permission', () => {
  test('explains the request while the system prompt is open', async () => {
    mockCamera.permissionStatus = 'undetermined';
    mockCamera.promptAnswer = new Promise(() => {});

    await renderCamera();

    expect(mockCamera.promptCount).toBe(1);
    expect(screen.getByText('Photograph your ticket')).toBeVisible();
  });

  test('starts the camera once the prompt is accepted', async () => {
    mockCamera.permissionStatus = 'undetermined';

    await renderCamera();

    expect(getButton('Take photo')).toBeEnabled();
  });

  test('offers the system settings after a denial', async () => {
    mockCamera.permissionStatus = 'denied';
    const { press, device } = await renderCamera();

    await press('Open settings');

    expect(screen.getByText('The camera is turned off')).toBeVisible();
    expect(device.settingsOpenCount).toBe(1);
    expect(mockCamera.promptCount).toBe(0);
  });

  test('asks again on request while the system allows it', async () => {
    Object.assign(mockCamera, { permissionStatus: 'denied', canAskAgain: true });
    const { press } = await renderCamera();

    await press('Allow camera');

    expect(getButton('Take photo')).toBeEnabled();
  });

  test('starts the camera on a return from the system settings', async () => {
    mockCamera.permissionStatus = 'denied';
    const { setActive } = await renderCamera();

    await setActive(false);
    mockCamera.permissionStatus = 'granted';
    await setActive(true);

    expect(getButton('Take photo')).toBeEnabled();
  });
});

describe('preview', () => {
  test('shows the frame guide', async () => {
    await renderCamera();

    expect(screen.getByText('Fit the whole ticket in the frame')).toBeVisible();
  });

  test('turns the torch on and off', async () => {
    const { press } = await renderCamera();

    await press('Turn on flashlight');
    expect(queryPreview()).toHaveProp('enableTorch', true);

    await press('Turn off flashlight');
    expect(queryPreview()).toHaveProp('enableTorch', false);
  });

  test('releases the camera while the app is in the background', async () => {
    const { setActive } = await renderCamera();

    await setActive(false);
    expect(queryPreview()).toBeNull();

    await setActive(true);
    expect(getButton('Take photo')).toBeEnabled();
  });

  test('releases the camera while the form is shown', async () => {
    const { press } = await renderCamera();

    await press('Next');

    expect(queryPreview()).toBeNull();
  });

  test('releases the camera when a notification opens another screen over it', async () => {
    const environment = createEnvironment();
    const load = environment.backend.assignLoad();
    const { device, driver, perform } = await renderCamera(environment);

    await perform(() => device.tapNotification({ data: { driverId: driver.id, loadId: load.id } }));

    expect(getButton('Navigate')).toBeVisible();
    expect(queryPreview()).toBeNull();
  });

  test('can restart a camera that failed to start', async () => {
    mockCamera.mountErrorMessage = 'In use by another app';
    const { press } = await renderCamera();
    expect(screen.getByText('The camera did not start')).toBeVisible();
    expect(takeReportedErrors()).toHaveLength(1);

    mockCamera.mountErrorMessage = null;
    await press('Try again');

    expect(getButton('Take photo')).toBeEnabled();
  });

  test('says so when the camera never becomes ready', async () => {
    mockCamera.isStartStalled = true;
    const { advanceTime } = await renderCamera();

    await advanceTime(START_TIMEOUT_MS);

    expect(screen.getByText('The camera did not start')).toBeVisible();
  });

  test.each([
    ['a landscape tablet', TABLET_SIZE],
    ['a narrow phone at 200% text', { width: 320, height: 568, fontScale: 2 }],
  ])('keeps every control on %s', async (_, size) => {
    setWindowSize(size);
    const { press } = await renderCamera();

    await press('Take photo');

    expect(getButton('Library')).toBeEnabled();
    expect(getButton('Next')).toBeEnabled();
  });
});

describe('shutter', () => {
  test('stores a compressed photo', async () => {
    const { press, device } = await renderCamera();

    await press('Take photo');

    expect(screen.getByText('1 of 5')).toBeVisible();
    expect(device.photoFiles.size).toBe(1);
    expect(mockCamera.savedImages).toMatchObject([{ width: 1500, height: 2000, compress: 0.7 }]);
  });

  test('releases the native images', async () => {
    const { press } = await renderCamera();

    await press('Take photo');

    expect(mockCamera.savedImages).toHaveLength(1);
    expect(mockCamera.unreleasedObjects.size).toBe(0);
  });

  test('plays a haptic', async () => {
    const { press } = await renderCamera();
    Haptics.impactAsync.mockClear();

    await press('Take photo');

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  test('is disabled while a photo is processed', async () => {
    deferCapture();
    const { press } = await renderCamera();

    await press('Take photo');

    expect(screen.getByText('Saving photo…')).toBeVisible();
    expect(getButton('Take photo')).toBeDisabled();
  });

  test('takes one photo for a double tap', async () => {
    const { perform } = await renderCamera();
    const shutter = getButton('Take photo');

    await perform(() => {
      fireEvent.press(shutter);
      fireEvent.press(shutter);
    });

    expect(mockCamera.takePicture).toHaveBeenCalledTimes(1);
  });

  test('Next waits for the photo that is being processed', async () => {
    const completeCapture = deferCapture();
    const { press, perform } = await renderCamera();
    await press('Take photo');

    await press('Next');
    expect(queryPreview()).not.toBeNull();
    await perform(completeCapture);

    expect(getButton('Enlarge photo 1')).toBeVisible();
  });

  test('shows a capture error until the next photo', async () => {
    mockCamera.takePicture.mockRejectedValueOnce(new Error('Image capture failed'));
    const { press } = await renderCamera();

    await press('Take photo');
    expect(screen.getByRole('alert')).toHaveTextContent(CAPTURE_ERROR);
    expect(takeReportedErrors()).toHaveLength(1);

    await press('Take photo');
    expect(screen.queryByText(CAPTURE_ERROR)).toBeNull();
  });

  test('works again after a capture that never settles, and the form is intact', async () => {
    const { press, fillInput, advanceTime } = await renderCamera();
    await press('Next');
    await fillInput('Ticket number', '448213');
    await press('Add photo');
    deferCapture();
    await press('Take photo');

    await advanceTime(CAPTURE_TIMEOUT_MS);
    expect(screen.getByText(CAPTURE_ERROR)).toBeVisible();
    expect(takeReportedErrors()).toHaveLength(1);
    await press('Take photo');
    await press('Next');

    expect(screen.getByText('1 of 5')).toBeVisible();
    expect(getInput('Ticket number')).toHaveDisplayValue('448213');
  });

  test('reports full storage when the JPEG cannot be written', async () => {
    mockCamera.saveError = new Error('No space left on device');
    const { press } = await renderCamera();

    await press('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_ERROR);
    expect(takeReportedErrors()).toMatchObject([{ cause: mockCamera.saveError }]);
  });

  test('reports full storage and deletes the JPEG when it cannot be stored', async () => {
    const { press, device } = await renderCamera();
    device.injectFault({ operation: 'photoFiles.savePhoto' });

    await press('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_ERROR);
    expect(device.deletedTemporaryUris).toEqual([mockCamera.savedImages[0].uri]);
  });
});
