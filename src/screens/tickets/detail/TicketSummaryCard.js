import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { LabeledValue, PerforatedCard, ThemedText } from '../../../components/ui';
import { useDayStartMs, useIsLargeText, useIsNarrowLayout } from '../../../hooks';
import { translate } from '../../../i18n';
import { formatDateTime, formatTons } from '../../../i18n/format';
import { ROUTES } from '../../../navigation/routeNames';
import { SPACING } from '../../../theme';

function WeightFigure({ labelKey, tons, color }) {
  const isNarrow = useIsNarrowLayout();
  const isEntered = typeof tons === 'number';
  return (
    <View accessible style={styles.weight}>
      <ThemedText variant="caption" color="onSurfaceVariant">
        {translate(labelKey)}
      </ThemedText>
      <View style={[!isNarrow && styles.weightValue, !isEntered && styles.missingValue]}>
        {isEntered && (
          <ThemedText variant="title" color={color}>
            {formatTons(tons)}
          </ThemedText>
        )}
        <ThemedText variant="caption" color="onSurfaceVariant">
          {translate(isEntered ? 'common.tons' : 'tickets.detail.noWeight')}
        </ThemedText>
      </View>
    </View>
  );
}

function TimestampValue({ labelKey, timestamp }) {
  const todayStartMs = useDayStartMs();
  return (
    <LabeledValue
      label={translate(labelKey)}
      value={timestamp && formatDateTime(timestamp, todayStartMs)}
    />
  );
}

export function TicketSummaryCard({ ticket }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { loadId } = ticket;

  const fields = (
    <>
      <LabeledValue
        label={translate('tickets.detail.load')}
        value={loadId ? ticket.loadNumber : translate('tickets.unscheduled')}
        isMono={Boolean(loadId)}
        onPress={loadId ? () => navigation.navigate(ROUTES.LOAD_DETAIL, { loadId }) : undefined}
      />
      <LabeledValue label={translate('tickets.detail.material')} value={ticket.material} />
      <LabeledValue label={translate('tickets.detail.pickup')} value={ticket.pickupText} />
      <LabeledValue label={translate('tickets.detail.delivery')} value={ticket.deliveryText} />
      <LabeledValue label={translate('common.truck')} value={ticket.truckNumber} isMono />
      <TimestampValue labelKey="tickets.detail.captured" timestamp={ticket.capturedAt} />
      <TimestampValue labelKey="tickets.detail.submitted" timestamp={ticket.submittedAt} />
      <TimestampValue labelKey="tickets.detail.reviewed" timestamp={ticket.reviewedAt} />
      {Boolean(ticket.note) && (
        <View accessible>
          <ThemedText color="onSurfaceVariant">{translate('tickets.detail.note')}</ThemedText>
          <ThemedText>{ticket.note}</ThemedText>
        </View>
      )}
    </>
  );

  return (
    <PerforatedCard footer={fields}>
      <View style={[styles.weights, !isLargeText && styles.weightRow]}>
        <WeightFigure labelKey="tickets.detail.gross" tons={ticket.grossTons} />
        <WeightFigure labelKey="tickets.detail.tare" tons={ticket.tareTons} />
        <WeightFigure labelKey="tickets.detail.net" tons={ticket.netTons} color="primary" />
      </View>
    </PerforatedCard>
  );
}

const styles = StyleSheet.create({
  weights: { gap: SPACING.sm },
  // A weight that does not fit moves to the next line whole, so its digits never break.
  weightRow: { flexDirection: 'row', flexWrap: 'wrap' },
  weight: { flexGrow: 1 },
  missingValue: { paddingTop: 6 },
  weightValue: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
