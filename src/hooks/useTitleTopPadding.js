import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme';
import { useIsWideLayout } from './useIsWideLayout';

/** Returns the padding above a screen's title, including the top safe area. */
export function useTitleTopPadding() {
  const insets = useSafeAreaInsets();
  return insets.top + (useIsWideLayout() ? SPACING.lg : SPACING.sm);
}
