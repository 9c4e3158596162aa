import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastClearance } from '../../hooks';
import { SPACING, useColors } from '../../theme';

/** Holds a screen's main actions above the bottom safe area. Toasts stay above it. */
export function BottomActionBar({ style, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const handleLayout = useToastClearance();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: insets.bottom + SPACING.md,
  };
  return (
    <View onLayout={handleLayout} style={[styles.bar, barStyle, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 10, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
});
