import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card, OptionRow, ThemedText, TonalLabel } from '../../../components/ui';
import { translate } from '../../../i18n';
import { formatQuantity, formatShortDateTime, joinDetails } from '../../../i18n/format';
import { SPACING } from '../../../theme';
import { LoadIdentityRow } from './LoadIdentityRow';

export const DeliveredLoadRow = memo(function DeliveredLoadRow({
  load,
  dayStartMs,
  isTicketMissing,
  isHighlighted,
  onPress,
}) {
  return (
    <Card isHighlighted={isHighlighted} onPress={() => onPress(load.id)} style={styles.card}>
      <LoadIdentityRow
        load={load}
        timeText={formatShortDateTime(load.deliveredAt ?? load.scheduledAt, dayStartMs)}
      />
      <ThemedText variant="bodyStrong">
        {joinDetails(load.material, formatQuantity(load.quantity, load.unit))}
      </ThemedText>
      <ThemedText variant="caption" color="onSurfaceVariant">
        {load.delivery.name}
      </ThemedText>
      {isTicketMissing && (
        <TonalLabel
          tone="warning"
          icon="camera"
          label={translate('loads.list.noTicketYet')}
          style={styles.ticketWarning}
        />
      )}
    </Card>
  );
});

/** Summarizes a group's delivered loads, and expands or collapses them. */
export function DeliveredSummaryRow({ loadCount, missingTicketCount, isExpanded, onPress }) {
  const hasMissingTicket = missingTicketCount > 0;
  return (
    <Card style={styles.summaryCard}>
      <OptionRow
        aria-expanded={isExpanded}
        icon={hasMissingTicket ? 'camera' : 'flag'}
        tone={hasMissingTicket ? 'warning' : 'success'}
        title={translate('loads.list.deliveredLoads', { count: loadCount })}
        subtitle={
          hasMissingTicket && translate('loads.list.missingTickets', { count: missingTicketCount })
        }
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: SPACING.md },
  ticketWarning: { alignSelf: 'flex-start', marginTop: SPACING.sm },
  summaryCard: { paddingVertical: 0 },
});
