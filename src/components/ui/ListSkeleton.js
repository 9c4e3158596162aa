import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { translate } from '../../i18n';
import { RADII, SPACING, useColors } from '../../theme';
import { Card } from './Card';

const LINE_WIDTHS = ['40%', '75%', '60%', '85%', '50%'];
const PULSE_DURATION_MS = 800;

export function ListSkeleton({ rowCount = 4, lineCount = 2, hasThumbnail = false, style }) {
  const colors = useColors();
  const fill = { backgroundColor: colors.outlineVariant };
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    // Reanimated skips the repetition when the device has Reduce Motion on.
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={translate('common.loading')} style={style}>
      <Animated.View style={[styles.list, pulseStyle]}>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Card key={rowIndex} style={styles.row}>
            {hasThumbnail && <View style={[styles.thumbnail, fill]} />}
            <View style={styles.lines}>
              {LINE_WIDTHS.slice(0, lineCount).map((width) => (
                <View key={width} style={[styles.line, fill, { width }]} />
              ))}
            </View>
          </Card>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 48, height: 48, borderRadius: RADII.input },
  lines: { flex: 1, gap: SPACING.md },
  line: { height: 16, borderRadius: RADII.full },
});
