import { getLocales } from 'expo-localization';
import { Dimensions } from 'react-native';

import { refreshDeviceLocale } from '../src/i18n/deviceLocale';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

export function setDeviceLocale(languageTag, localeFields) {
  const [languageCode, regionCode] = languageTag.split('-');
  const measurementSystem = regionCode === 'US' ? 'us' : 'metric';
  getLocales.mockReturnValue([
    { languageTag, languageCode, regionCode, measurementSystem, ...localeFields },
  ]);
  refreshDeviceLocale();
}

export function setWindowSize({ width, height, fontScale = 1 }) {
  const metrics = { width, height, fontScale, scale: 2 };
  Dimensions.set({ window: metrics, screen: metrics });
}
