import { createDeviceAdapters } from '../src/adapters';
import { registerApp } from '../src/registerApp';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));
jest.mock('../src/adapters', () => ({ createDeviceAdapters: jest.fn(() => ({ isReal: true })) }));
jest.mock('../src/registerApp', () => ({ registerApp: jest.fn() }));

test("on a phone, passes the real adapters and the API on the dev server's host", () => {
  process.env.EXPO_PUBLIC_API_PORT = '8000';
  const apiBaseUrl = 'http://192.168.1.20:8000';

  require('./index');

  expect(createDeviceAdapters).toHaveBeenCalledWith({ apiBaseUrl });
  expect(registerApp).toHaveBeenCalledWith({ adapters: { isReal: true }, apiBaseUrl });
});
