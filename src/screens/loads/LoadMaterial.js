import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../../components/ui';
import { formatNumber, formatQuantityUnit } from '../../i18n/format';
import { SPACING } from '../../theme';

export function LoadMaterial({ load }) {
  return (
    <View accessible style={styles.row}>
      <ThemedText variant="title" style={styles.material}>
        {load.material}
      </ThemedText>
      <ThemedText variant="title">
        {formatNumber(load.quantity)}
        <ThemedText variant="caption" color="onSurfaceVariant" style={styles.unit}>
          {` ${formatQuantityUnit(load.quantity, load.unit)}`}
        </ThemedText>
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  material: { maxWidth: '100%' },
  unit: { letterSpacing: 0, lineHeight: 27 },
});
