import { StyleSheet, View } from 'react-native';

import { Card, Separator, ThemedText, TonalLabel } from '../../../components/ui';
import { translate } from '../../../i18n';
import { SPACING } from '../../../theme';

export function SignatureCard({ signatureName }) {
  return (
    <Card accessible style={styles.card}>
      <TonalLabel
        tone="info"
        icon="create-outline"
        label={translate('tickets.detail.digital')}
        style={styles.label}
      />
      <View>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {translate('tickets.detail.signedBy')}
        </ThemedText>
        <ThemedText variant="title">{signatureName}</ThemedText>
        <Separator style={styles.signatureLine} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  label: { alignSelf: 'flex-start' },
  signatureLine: { marginTop: SPACING.sm },
});
