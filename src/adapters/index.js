import { backgroundTask } from './backgroundTask';
import { linking } from './linking';
import { createLocalNotifications } from './localNotifications';
import { photoFiles } from './photoFiles';
import { createPortableAdapters } from './portableAdapters';
import { secureStorage } from './secureStorage';

export function createDeviceAdapters({ apiBaseUrl }) {
  return {
    ...createPortableAdapters({ apiBaseUrl, notifications: createLocalNotifications() }),
    backgroundTask,
    linking,
    photoFiles,
    secureStorage,
  };
}
