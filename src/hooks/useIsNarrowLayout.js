import { useWindowDimensions } from 'react-native';

import { SIZES } from '../theme';

/** True on the smallest phones, where two buttons in a row have no room for their icons. */
export function useIsNarrowLayout() {
  return useWindowDimensions().width < SIZES.regularLayoutMinWidth;
}
