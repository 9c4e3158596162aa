import { createPortableAdapters } from '../../../src/adapters/portableAdapters';
import { createPageNotifications } from './pageNotifications';
import { createPhotoFiles } from './photoFiles';

const SECURE_KEY_PREFIX = 'secureStorage/';

const secureStorage = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};

const backgroundTask = {
  // A browser schedules nothing: call runBackgroundTask() in its console.
  define(runTask) {
    window.runBackgroundTask = runTask;
  },
  register: async () => {},
};

const linking = {
  // expo-linking would navigate this tab away from the app.
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSettings() {
    window.alert('On a phone, this opens the system settings for Haulslip.');
  },
};

/** The real adapters where a browser supports their libraries, and stand-ins for the rest. */
export function createBrowserAdapters({ apiBaseUrl }) {
  return {
    ...createPortableAdapters({ apiBaseUrl, notifications: createPageNotifications() }),
    backgroundTask,
    linking,
    photoFiles: createPhotoFiles(),
    secureStorage,
  };
}
