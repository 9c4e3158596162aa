import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';

/** An empty or failed state, centered in its parent. `action` holds the props of a Button. */
export function ListPlaceholder({ icon, tone = 'info', title, message, action }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={112} />
      <View style={styles.texts}>
        <ThemedText role="heading" variant="title" style={styles.centered}>
          {title}
        </ThemedText>
        {Boolean(message) && (
          <ThemedText color="onSurfaceVariant" style={styles.centered}>
            {message}
          </ThemedText>
        )}
      </View>
      {action && <Button variant="tonal" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  texts: { maxWidth: 400, gap: SPACING.sm },
  centered: { textAlign: 'center' },
  action: { paddingHorizontal: SPACING.xl },
});
