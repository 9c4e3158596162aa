import { ScrollView, StyleSheet } from 'react-native';

import { ListPlaceholder } from '../../components/ui';
import { SPACING, useColors } from '../../theme';

/** Fills the window and needs no provider, so it also renders when a provider has thrown. */
export function FatalErrorView({ action, ...placeholderProps }) {
  const colors = useColors();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <ListPlaceholder
        tone="error"
        action={{ variant: 'primary', icon: 'refresh', ...action }}
        {...placeholderProps}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: SPACING.xxl },
});
