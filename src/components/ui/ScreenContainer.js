import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarClearance } from '../../hooks';
import { SIZES, SPACING, useColors } from '../../theme';

/**
 * A screen with a fixed `header` and `footer` that stays above the keyboard. With
 * `isScrollable={false}` the children fill the space between them unpadded, as a list needs.
 * `isNarrow` centers the screen in a column on tablets. Other props go to the ScrollView.
 */
export function ScreenContainer({
  header,
  footer,
  isScrollable = true,
  isNarrow = false,
  contentStyle,
  children,
  ...scrollProps
}) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomClearance = useTabBarClearance();
  const columnStyle = isNarrow && styles.narrowColumn;

  return (
    <KeyboardAvoidingView
      // Android draws edge to edge and does not resize the window, so it needs padding too.
      behavior="padding"
      // The keyboard covers the safe area that the footer already pads.
      keyboardVerticalOffset={footer ? -Math.max(0, insets.bottom - SPACING.md) : 0}
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={columnStyle}>{header}</View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? SPACING.lg : bottomClearance },
            columnStyle,
            contentStyle,
          ]}
          {...scrollProps}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, columnStyle, contentStyle]}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  narrowColumn: { width: '100%', maxWidth: SIZES.contentMaxWidth, alignSelf: 'center' },
});
