import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { ThemedText } from './ThemedText';

export function GroupHeading({ title, detail, style }) {
  return (
    <View style={[styles.row, style]}>
      <ThemedText
        role="heading"
        aria-level={2}
        variant="label"
        color="onSurfaceVariant"
        style={styles.title}
      >
        {title}
      </ThemedText>
      {Boolean(detail) && (
        <ThemedText variant="caption" color="onSurfaceVariant">
          {detail}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { textTransform: 'uppercase', letterSpacing: 0.6 },
});
