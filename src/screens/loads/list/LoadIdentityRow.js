import { StyleSheet, View } from 'react-native';

import { StatusIndicator, ThemedText } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks';
import { SPACING } from '../../../theme';

export function LoadIdentityRow({ load, timeText, style }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.texts, isLargeText && styles.largeTexts]}>
        <ThemedText variant="mono" style={styles.loadNumber}>
          {load.loadNumber}
        </ThemedText>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {timeText}
        </ThemedText>
      </View>
      <StatusIndicator status={load.status} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  texts: {
    flexGrow: 1,
    flexBasis: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  largeTexts: { flexBasis: '100%' },
  loadNumber: { flexShrink: 1 },
});
