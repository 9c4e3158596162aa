import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastClearance } from '../../hooks';
import { SIZES, SPACING, useColors } from '../../theme';

/**
 * Holds a screen's main actions above the bottom safe area. Toasts stay above it.
 * `isNarrow` aligns the actions with the column of a narrow ScreenContainer.
 */
export function BottomActionBar({ isNarrow = false, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const columnMargin = isNarrow ? Math.max(0, (width - SIZES.contentMaxWidth) / 2) : 0;
  const handleLayout = useToastClearance();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingHorizontal: columnMargin + SPACING.lg,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
  };
  return (
    <View onLayout={handleLayout} style={[styles.bar, barStyle]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 10, paddingTop: SPACING.md, borderTopWidth: 1 },
});
