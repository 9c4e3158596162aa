import { StyleSheet, View } from 'react-native';

import { StatusIndicator, ThemedText } from '../../../components/ui';
import { SPACING } from '../../../theme';

export function LoadIdentityRow({ load, timeText, style }) {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.texts}>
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
  loadNumber: { flexShrink: 1 },
});
