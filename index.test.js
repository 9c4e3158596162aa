import './test/mockDeviceModules';

import { render, screen } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, NativeModules } from 'react-native';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.0.0', extra: { apiBaseUrl: 'https://api.example.com' } } },
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

// The entry runs once, with the real adapters over the preset's mocks of the native modules.
beforeAll(() => {
  jest.useFakeTimers();
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  global.fetch = jest.fn(async () => ({ status: 204 }));
  require('./index');
});

afterAll(() => jest.clearAllTimers());

test('the background task completes with nothing rendered', async () => {
  const [, executeTask] = defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
});

test('the registered root component shows Sign In', async () => {
  const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Sign In' })).toBeVisible();
});

test("the network is probed at the app configuration's address", async () => {
  await jest.advanceTimersByTimeAsync(0);

  expect(fetch).toHaveBeenCalledWith('https://api.example.com/ready', expect.anything());
});
