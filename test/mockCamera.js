/**
 * Mocks expo-camera, expo-image-picker and expo-image-manipulator. A test sets the fields of
 * `mockCamera` before it acts, and reads the recorded ones afterwards.
 */
const { useCallback, useEffect, useImperativeHandle, useState } = require('react');
const { View } = require('react-native');

const mockCamera = {};

function resetMockCamera() {
  Object.assign(mockCamera, {
    permissionStatus: 'granted',
    /** The driver's answer to the system prompt; a pending promise keeps the prompt open. */
    promptAnswer: 'granted',
    canAskAgain: false,
    mountErrorMessage: null,
    isStartStalled: false,
    takePicture: jest.fn(async () => createImageRef({ width: 3024, height: 4032 })),
    /** The next selection as { uri, width, height }; an asset with no size cannot be decoded. */
    libraryAssets: [],
    saveError: null,

    // Recorded by the mocks.
    promptCount: 0,
    libraryOptions: null,
    savedImages: [],
    unreleasedObjects: new Set(),
  });
}

function createSharedObject(members) {
  const { unreleasedObjects } = mockCamera;
  const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function createImageRef({ width, height }) {
  async function saveAsync(options) {
    if (mockCamera.saveError) throw mockCamera.saveError;
    const uri = `file:///cache/ImageManipulator/${mockCamera.savedImages.length + 1}.jpg`;
    mockCamera.savedImages.push({ uri, width, height, ...options });
    return { uri, width, height };
  }
  return createSharedObject({ width, height, saveAsync });
}

function createManipulatorContext(source) {
  let size =
    typeof source === 'string'
      ? mockCamera.libraryAssets.find((asset) => asset.uri === source)
      : source;

  const context = createSharedObject({
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      return context;
    },
    async renderAsync() {
      if (!size?.width) throw new Error(`Could not load the image: ${source}`);
      return createImageRef(size);
    },
  });
  return context;
}

async function launchImageLibraryAsync(options) {
  mockCamera.libraryOptions = options;
  const assets = mockCamera.libraryAssets;
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}

function getPermissionResponse() {
  const status = mockCamera.permissionStatus;
  const canAskAgain = status !== 'denied' || mockCamera.canAskAgain;
  return { status, granted: status === 'granted', canAskAgain };
}

function useCameraPermissions() {
  const [permission, setPermission] = useState(null);
  const getPermission = useCallback(async () => setPermission(getPermissionResponse()), []);
  const requestPermission = useCallback(async () => {
    mockCamera.promptCount += 1;
    mockCamera.permissionStatus = await mockCamera.promptAnswer;
    setPermission(getPermissionResponse());
  }, []);
  return [permission, requestPermission, getPermission];
}

function CameraView({ ref, onCameraReady, onMountError, ...props }) {
  const [startCamera] = useState(() => () => {
    const message = mockCamera.mountErrorMessage;
    if (message) onMountError({ message });
    else if (!mockCamera.isStartStalled) onCameraReady();
  });
  useEffect(() => {
    startCamera();
  }, [startCamera]);
  useImperativeHandle(ref, () => ({
    takePictureAsync: (options) => mockCamera.takePicture(options),
  }));

  return <View testID="camera-preview" {...props} />;
}

const mockModules = {
  camera: { CameraView, useCameraPermissions },
  picker: { launchImageLibraryAsync },
  manipulator: {
    ImageManipulator: { manipulate: createManipulatorContext },
    SaveFormat: { JPEG: 'jpeg' },
  },
};

jest.mock('expo-camera', () => mockModules.camera);
jest.mock('expo-image-picker', () => mockModules.picker);
jest.mock('expo-image-manipulator', () => mockModules.manipulator);

beforeEach(resetMockCamera);

module.exports = { mockCamera, createImageRef };
