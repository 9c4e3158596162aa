import * as SecureStore from 'expo-secure-store';

// The default, WHEN_UNLOCKED, is unreadable on a locked iPhone, where the background task runs.
// An update keeps an item's original accessibility, so this must hold from the first write.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keys may contain only letters, digits, ".", "-" and "_". */
export const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
