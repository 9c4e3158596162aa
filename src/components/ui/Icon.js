import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../../theme';

/** A decorative Ionicons glyph. `color` is a color token name. */
export function Icon({ name, size = 20, color = 'onSurface', style }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
