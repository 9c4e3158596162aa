import { StyleSheet, View } from 'react-native';

import { Icon, ThemedText } from '../../../../components/ui';
import { translate } from '../../../../i18n';
import { formatTons } from '../../../../i18n/format';
import { SPACING } from '../../../../theme';
import { getFieldLabel } from './fieldText';

const NO_VALUE = '—';

/** `tons` is undefined while gross or tare is invalid. */
export function LockedNet({ tons }) {
  const amount = tons === undefined ? undefined : formatTons(tons);
  const accessibleLabel = amount
    ? translate('capture.weights.netLocked', { amount })
    : translate('capture.weights.netUnknown');

  return (
    <View accessible role="group" aria-label={accessibleLabel} style={styles.net}>
      <View style={styles.label}>
        <ThemedText variant="button">{getFieldLabel('net')}</ThemedText>
        <Icon isInline name="lock-closed" size={16} color="onSurfaceVariant" />
      </View>
      <View style={styles.amount}>
        <ThemedText variant="headline" color="primary">
          {amount ?? NO_VALUE}
        </ThemedText>
        <ThemedText variant="caption" color="onSurfaceVariant">
          {translate('common.tons')}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  net: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  amount: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
