import Constants from 'expo-constants';

/** Returns the server address that app.config.js validated and embedded at build time. */
export function getApiBaseUrl() {
  const apiBaseUrl = Constants.expoConfig?.extra?.apiBaseUrl;
  if (!apiBaseUrl) {
    throw new Error('extra.apiBaseUrl is missing: set EXPO_PUBLIC_API_URL and rebuild the app.');
  }
  return apiBaseUrl;
}
