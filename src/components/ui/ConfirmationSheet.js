import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { Button } from './Button';
import { ModalSheet } from './ModalSheet';
import { ThemedText } from './ThemedText';

/** `actions` holds the props of one Button each. The caller closes the sheet after an action. */
export function ConfirmationSheet({ message, actions, ...sheetProps }) {
  return (
    <ModalSheet {...sheetProps}>
      <ThemedText color="onSurfaceVariant" style={styles.message}>
        {message}
      </ThemedText>
      {actions.map((action) => (
        <Button key={action.label} {...action} />
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm },
});
