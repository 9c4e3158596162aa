import { useWindowDimensions } from 'react-native';

import { SIZES } from '../theme';

export function useIsWideLayout() {
  return useWindowDimensions().width >= SIZES.wideLayoutMinWidth;
}
