import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks';

/**
 * Lays out its children in equal columns, or stacked when the device uses large text.
 * With `isProportional`, a longer child gets a wider column.
 */
export function ButtonRow({ isProportional = false, children }) {
  const isLargeText = useIsLargeText();
  const cellStyle = isProportional ? styles.proportionalCell : styles.equalCell;
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!isLargeText && cellStyle}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  equalCell: { flex: 1 },
  proportionalCell: { flexGrow: 1, flexShrink: 1 },
});
