import { getLocales } from 'expo-localization';
import { Dimensions } from 'react-native';

import { refreshDeviceLocale } from '../src/i18n/deviceLocale';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

export function setDeviceLocale(languageTag) {
  const [languageCode, regionCode] = languageTag.split('-');
  const measurementSystem = regionCode === 'US' ? 'us' : 'metric';
  const decimalSeparator = (1.5).toLocaleString(languageTag).charAt(1);
  getLocales.mockReturnValue([
    { languageTag, languageCode, regionCode, measurementSystem, decimalSeparator },
  ]);
  refreshDeviceLocale();
}

export function setWindowSize({ width, height, fontScale = 1 }) {
  const metrics = { width, height, fontScale, scale: 2 };
  Dimensions.set({ window: metrics, screen: metrics });
}
