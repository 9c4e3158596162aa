import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createUpdateSocket } from './updateSocket';

const INSTALLATION_ID_KEY = 'device/installationId';

async function getInstallationId() {
  const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const installationId = randomUUID();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}

/** Joins the server's WebSocket to the device's local notifications. */
export function createPushChannel({ apiBaseUrl, notifications }) {
  const { setChannel, ...notificationMethods } = notifications;

  return {
    ...createUpdateSocket({ url: `${apiBaseUrl.replace(/^http/, 'ws')}/ws` }),
    ...notificationMethods,

    /** Asks for permission if it was never requested, and resolves to the push token. */
    async register({ channelName }) {
      // Android 13 and later show the permission dialog only once a channel exists.
      await setChannel(channelName);
      if ((await notifications.getPermissionStatus()) === 'undetermined') {
        await notifications.requestPermission();
      }
      return getInstallationId();
    },
  };
}
