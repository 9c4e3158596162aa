import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsWideLayout } from '../../hooks';
import { useColors } from '../../theme';

const LIST_PANE_MAX_WIDTH = 430;
const LIST_PANE_WIDTH_FRACTION = 0.47;

export function useListPaneWidth() {
  const { width } = useWindowDimensions();
  const isWide = useIsWideLayout();
  return isWide
    ? Math.min(LIST_PANE_MAX_WIDTH, Math.round(width * LIST_PANE_WIDTH_FRACTION))
    : width;
}

/** Shows `list` alone on a narrow screen, and `detail` beside it on a wide one. */
export function SplitView({ list, detail }) {
  const colors = useColors();
  const isWide = useIsWideLayout();
  const listPaneWidth = useListPaneWidth();
  return (
    <View style={[styles.row, { backgroundColor: colors.background }]}>
      <View style={{ width: listPaneWidth }}>{list}</View>
      {isWide && (
        <View style={[styles.detailPane, { borderColor: colors.outlineVariant }]}>{detail}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  detailPane: { flex: 1, borderLeftWidth: 1 },
});
