import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useColors } from '../../theme';
import { ThemedText } from './ThemedText';

const MAX_DISPLAYED_COUNT = 99;

/** Hidden from screen readers: the label of the control that holds it states the count. */
export function CountBadge({ count, isError = false, style }) {
  const colors = useColors();
  if (count === 0) {
    return null;
  }
  const backgroundColor = isError ? colors.error : colors.badge;
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor }, style]}>
      <ThemedText
        variant="label"
        color={isError ? 'onError' : 'onBadge'}
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
  },
});
