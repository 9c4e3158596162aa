import { StyleSheet } from 'react-native';

import { RADII, SIZES, useColors } from '../../theme';
import { CONTROL_VARIANTS, getControlStyle } from './controlVariants';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  badgeCount = 0,
  style,
  ...pressableProps
}) {
  const colors = useColors();
  return (
    <PressableArea
      aria-label={label}
      style={[styles.button, getControlStyle(variant, colors), style]}
      {...pressableProps}
    >
      <Icon name={icon} size={24} color={CONTROL_VARIANTS[variant].content} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
  badge: { position: 'absolute', top: -5, right: -5 },
});
