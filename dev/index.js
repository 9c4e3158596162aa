import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';

// The API runs on the computer that serves this bundle.
function getApiBaseUrl(hostname) {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

// Each set of adapters is required in its own branch, because importing it initializes
// modules that the other platform lacks.
if (Platform.OS === 'web') {
  const { createBrowserAdapters } = require('./standIns/browser');
  const apiBaseUrl = getApiBaseUrl(window.location.hostname);
  registerApp({ adapters: createBrowserAdapters({ apiBaseUrl }), apiBaseUrl });
} else {
  const { createDeviceAdapters } = require('../src/adapters');
  const apiBaseUrl = getApiBaseUrl(new URL(`http://${Constants.expoConfig.hostUri}`).hostname);
  registerApp({ adapters: createDeviceAdapters({ apiBaseUrl }), apiBaseUrl });
}
