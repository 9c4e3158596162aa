import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks';
import { SPACING } from '../../theme';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" accessible style={styles.row}>
      <Icon isInline name="alert-circle" size={18} color="error" />
      <ThemedText variant="caption" color="error" style={styles.message}>
        {message}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  message: { flex: 1 },
});
