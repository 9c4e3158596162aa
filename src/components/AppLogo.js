import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '../theme';

export function AppLogo({ size = 64 }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={colors.logoBackground} />
        <Path
          d="M18 12h28v40l-4.67-3.5-4.66 3.5L32 48.5l-4.67 3.5-4.66-3.5L18 52z"
          fill={colors.logoForeground}
        />
        <Path d="M22.5 34l7-13 4 6.5 2.5-3.5 5.5 10z" fill={colors.badge} />
        <Rect x={22.5} y={38} width={19} height={3} rx={1.5} fill={colors.logoBackground} />
      </Svg>
    </View>
  );
}
