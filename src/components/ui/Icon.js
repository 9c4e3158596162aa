import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../../theme';

const MAX_INLINE_SCALE = 1.6;

/**
 * A decorative Ionicons glyph. `color` is a color token name.
 * With `isInline` it grows with the device's text size, like the text beside it.
 */
export function Icon({ name, size = 20, color = 'onSurface', isInline = false, style }) {
  const colors = useColors();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      {...(isInline && { allowFontScaling: true, maxFontSizeMultiplier: MAX_INLINE_SCALE })}
      style={style}
    />
  );
}
