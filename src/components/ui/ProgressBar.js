import { StyleSheet, View } from 'react-native';

import { RADII, useColors } from '../../theme';

/** Decorative, for use beside text that states the progress. */
export function ProgressBar({ fraction, style }) {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View style={[styles.track, { backgroundColor: colors.progressTrack }, style]}>
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.focus }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.full },
});
