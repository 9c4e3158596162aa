import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_MIN_FONT_SCALE = 1.35;

/** True when the device's text size needs rows to become columns. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_FONT_SCALE;
}
