// What the real adapters need beyond jest-expo's mocks. Import it before any adapter.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

Object.assign(globalThis.expo.modules, {
  ExpoBackgroundTask: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {},
});
