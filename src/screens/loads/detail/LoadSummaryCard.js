import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  Icon,
  LabeledValue,
  PerforatedCard,
  Separator,
  ThemedText,
  TonalLabel,
} from '../../../components/ui';
import { useDayStartMs } from '../../../hooks';
import { translate } from '../../../i18n';
import { formatDateTime } from '../../../i18n/format';
import { selectDriver } from '../../../store/auth/selectors';
import { SPACING } from '../../../theme';
import { LoadMaterial } from '../LoadMaterial';
import { LoadSites } from '../LoadSites';
import { LoadSteps } from './LoadSteps';

/** As tall as the line that it shares, so the card does not move at each change of status. */
function PendingChangeLabel() {
  return (
    <View style={styles.pendingChange}>
      <Icon isInline name="time" size={16} color="warning" />
      <ThemedText variant="captionStrong" color="warning" style={styles.pendingChangeText}>
        {translate('loads.detail.waitingToSync')}
      </ThemedText>
    </View>
  );
}

export function LoadSummaryCard({ load, isRemoved, routeEstimate }) {
  const dayStartMs = useDayStartMs();
  const driverTruckNumber = useSelector(selectDriver)?.truckNumber;
  return (
    <PerforatedCard
      footer={
        <>
          <LabeledValue label={translate('loads.detail.job')} value={load.jobName} />
          <LabeledValue
            isMono
            label={translate('common.truck')}
            value={load.truckNumber ?? driverTruckNumber}
          />
        </>
      }
    >
      <View>
        <View style={styles.timeRow}>
          <ThemedText variant="caption" color="onSurfaceVariant">
            {formatDateTime(load.scheduledAt, dayStartMs)}
          </ThemedText>
          {load.hasPendingChange && <PendingChangeLabel />}
        </View>
        <LoadMaterial load={load} />
      </View>
      {!isRemoved && <LoadSteps load={load} />}
      <Separator />
      <LoadSites load={load}>
        <TonalLabel
          tone={routeEstimate.isAvailable ? 'info' : 'neutral'}
          icon={routeEstimate.isAvailable ? 'navigate' : 'navigate-outline'}
          label={routeEstimate.text}
          style={styles.label}
        />
      </LoadSites>
    </PerforatedCard>
  );
}

const styles = StyleSheet.create({
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  pendingChange: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  pendingChangeText: { flexShrink: 1 },
  label: { alignSelf: 'flex-start' },
});
