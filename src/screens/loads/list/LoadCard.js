import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Icon,
  MonoSpan,
  PerforatedCard,
  ThemedText,
  translateStatus,
} from '../../../components/ui';
import { translate } from '../../../i18n';
import { formatQuantity, formatShortDateTime, joinAccessibleName } from '../../../i18n/format';
import { SPACING } from '../../../theme';
import { LoadMaterial } from '../LoadMaterial';
import { getSiteDescription, LoadSites } from '../LoadSites';
import { LoadIdentityRow } from './LoadIdentityRow';

function LoadCardFooter({ load, truckNumber }) {
  return (
    <>
      <View style={styles.spreadRow}>
        <View style={styles.iconRow}>
          <Icon
            isInline
            name="briefcase-outline"
            size={17}
            color="onSurfaceVariant"
            style={styles.icon}
          />
          <ThemedText variant="caption" color="onSurfaceVariant" style={styles.shrinkable}>
            {load.jobName}
          </ThemedText>
        </View>
        {Boolean(truckNumber) && (
          <ThemedText variant="caption" color="onSurfaceVariant">
            {`${translate('common.truck')} `}
            <MonoSpan>{truckNumber}</MonoSpan>
          </ThemedText>
        )}
      </View>
      {Boolean(load.dispatchNote) && (
        <View style={styles.iconRow}>
          <Icon isInline name="chatbox-ellipses" size={17} color="focus" style={styles.icon} />
          <ThemedText variant="caption" numberOfLines={3} style={styles.shrinkable}>
            {load.dispatchNote}
          </ThemedText>
        </View>
      )}
    </>
  );
}

export const LoadCard = memo(function LoadCard({
  load,
  driverTruckNumber,
  dayStartMs,
  isHighlighted,
  onPress,
}) {
  const truckNumber = load.truckNumber ?? driverTruckNumber;
  const scheduledText = formatShortDateTime(load.scheduledAt, dayStartMs);
  const accessibleName = joinAccessibleName(
    `${translate('loads.load')} ${load.loadNumber}`,
    scheduledText,
    translateStatus(load.status),
    load.material,
    formatQuantity(load.quantity, load.unit),
    getSiteDescription('loads.pickup', load.pickup),
    getSiteDescription('loads.delivery', load.delivery),
    load.dispatchNote,
  );

  return (
    <PerforatedCard
      aria-label={accessibleName}
      isHighlighted={isHighlighted}
      onPress={() => onPress(load.id)}
      footer={<LoadCardFooter load={load} truckNumber={truckNumber} />}
    >
      <LoadIdentityRow load={load} timeText={scheduledText} style={styles.identityRow} />
      <LoadMaterial load={load} />
      <LoadSites load={load} />
    </PerforatedCard>
  );
});

const styles = StyleSheet.create({
  identityRow: { marginBottom: -SPACING.xs },
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  iconRow: { maxWidth: '100%', flexDirection: 'row', gap: SPACING.sm },
  icon: { marginTop: 1 },
  shrinkable: { flexShrink: 1 },
});
