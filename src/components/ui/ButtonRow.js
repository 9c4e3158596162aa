import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks';

/** Lays out its children in equal columns, or stacked when the device uses large text. */
export function ButtonRow({ children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!isLargeText && styles.cell}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  cell: { flex: 1 },
});
