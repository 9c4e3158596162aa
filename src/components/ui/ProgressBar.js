import { StyleSheet, View } from 'react-native';

import { RADII, useColors } from '../../theme';

/** Without `label` the bar is decorative, for use beside text that states the progress. */
export function ProgressBar({ fraction, label, style }) {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
  return (
    <View
      {...accessibilityProps}
      style={[styles.track, { backgroundColor: colors.progressTrack }, style]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors.focus }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.full },
});
