import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('writes an item that a locked iPhone can read', async () => {
  await secureStorage.setItem('session', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('rejects when the read fails, so that it is not taken for a missing item', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(secureStorage.getItem('session')).rejects.toThrow('not allowed');
});

test('removes an item', async () => {
  await secureStorage.removeItem('session');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
});
