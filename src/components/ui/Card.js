import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useColors } from '../../theme';
import { PressableArea } from './PressableArea';

export function getCardBorderColor(colors, isHighlighted) {
  return isHighlighted ? colors.focus : colors.outlineVariant;
}

/** With `onPress`, the whole card is one button. */
export function Card({ isHighlighted = false, onPress, style, ...containerProps }) {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: getCardBorderColor(colors, isHighlighted) },
    style,
  ];
  return onPress ? (
    <PressableArea onPress={onPress} style={cardStyle} {...containerProps} />
  ) : (
    <View style={cardStyle} {...containerProps} />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderWidth: 1, borderRadius: RADII.card },
});
