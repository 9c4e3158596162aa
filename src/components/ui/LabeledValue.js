import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme';
import { PressableArea } from './PressableArea';
import { ThemedText } from './ThemedText';

/** Renders nothing without a value. A value too long for the row moves below its label. */
export function LabeledValue({ label, value, isMono = false, onPress }) {
  if (!value) {
    return null;
  }
  const texts = (
    <>
      <ThemedText color="onSurfaceVariant">{label}</ThemedText>
      <ThemedText
        variant={isMono ? 'mono' : 'bodyStrong'}
        color={onPress ? 'primary' : 'onSurface'}
        style={styles.value}
      >
        {value}
      </ThemedText>
    </>
  );
  return onPress ? (
    <PressableArea role="link" onPress={onPress} style={[styles.row, styles.pressableRow]}>
      {texts}
    </PressableArea>
  ) : (
    <View accessible style={styles.row}>
      {texts}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingVertical: 2,
  },
  pressableRow: { minHeight: SIZES.touchTarget, marginVertical: -SPACING.sm },
  value: { maxWidth: '100%' },
});
