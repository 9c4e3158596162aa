import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks';
import { RADII, SIZES, SPACING, useColors } from '../../theme';
import { CONTROL_VARIANTS, getControlStyle } from './controlVariants';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isBusy = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const colors = useColors();
  // Large text needs the whole width of the button.
  const hasIcons = !useIsLargeText();
  const { content } = CONTROL_VARIANTS[variant];
  return (
    <PressableArea
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isCompact && styles.compact, getControlStyle(variant, colors), style]}
      {...pressableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {hasIcons && !isBusy && icon && <Icon name={icon} color={content} />}
      <ThemedText
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={content}
        style={styles.label}
      >
        {label}
      </ThemedText>
      {hasIcons && trailingIcon && <Icon name={trailingIcon} color={content} />}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
