import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appState } from './appState';
import { imageCache } from './imageCache';
import { createNetwork } from './network';
import { createPushChannel } from './pushChannel';

/** Creates the adapters whose libraries support every platform that Expo targets. */
export function createPortableAdapters({ apiBaseUrl, notifications }) {
  return {
    // Expo's global fetch rejects { uri, name, type } form parts and reports no upload progress.
    httpTransport: 'xhr',
    createUuid: randomUUID,
    keyValueStorage: AsyncStorage,
    appState,
    imageCache,
    network: createNetwork({ apiBaseUrl }),
    pushChannel: createPushChannel({ apiBaseUrl, notifications }),
  };
}
