import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme';
import { LightStatusBar } from './ui';

/** Keeps the header color behind a light status bar, whatever scrolls or sits beneath it. */
export function StatusBarBackdrop() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.backdrop, { height: insets.top, backgroundColor: colors.header }]}>
      <LightStatusBar />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0 },
});
