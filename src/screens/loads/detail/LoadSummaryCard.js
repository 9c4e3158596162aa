import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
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
import { LoadMaterial } from '../LoadMaterial';
import { LoadSites } from '../LoadSites';
import { LoadSteps } from './LoadSteps';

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
        <ThemedText variant="caption" color="onSurfaceVariant">
          {formatDateTime(load.scheduledAt, dayStartMs)}
        </ThemedText>
        <LoadMaterial load={load} />
      </View>
      {!isRemoved && <LoadSteps load={load} />}
      {load.hasPendingChange && (
        <TonalLabel
          tone="warning"
          icon="time"
          label={translate('loads.detail.waitingToSync')}
          style={styles.label}
        />
      )}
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
  label: { alignSelf: 'flex-start' },
});
