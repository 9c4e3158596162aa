import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './tokens';

/** Returns the color tokens of the device's color scheme. */
export function useColors() {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
