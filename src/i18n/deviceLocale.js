import { getLocales } from 'expo-localization';

// Cached because getLocales() is a synchronous native call, and every string needs the result.
let deviceLocale = null;

export function getDeviceLocale() {
  return deviceLocale ?? refreshDeviceLocale();
}

/** Reads the device's first locale again. Android changes it without restarting the app. */
export function refreshDeviceLocale() {
  [deviceLocale] = getLocales();
  return deviceLocale;
}
