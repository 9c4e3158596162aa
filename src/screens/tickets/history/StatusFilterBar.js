import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { PressableArea, ThemedText, translateStatus } from '../../../components/ui';
import { useIsNarrowLayout, useIsWideLayout } from '../../../hooks';
import { translate } from '../../../i18n';
import { selectQueueCounts } from '../../../store/queue/selectors';
import { RADII, SIZES, SPACING, useColors } from '../../../theme';

const STATUSES = [null, 'queued', 'uploading', 'submitted', 'approved', 'rejected', 'failed'];

function StatusFilter({ status, count = 0, isSelected, onSelect }) {
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  const label = status ? translateStatus(status) : translate('tickets.history.all');
  const countText = translate('tickets.history.ticketCount', { count });
  const filterColors = {
    backgroundColor: isSelected ? colors.primary : colors.surface,
    borderColor: isSelected ? colors.primary : colors.outlineVariant,
  };
  const countColor = status === 'failed' ? 'error' : 'onSurfaceVariant';

  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      aria-label={count > 0 ? `${label}, ${countText}` : label}
      onPress={() => onSelect(status)}
      style={[styles.filter, isNarrow && styles.narrowFilter, filterColors]}
    >
      <ThemedText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'onSurface'}>
        {label}
      </ThemedText>
      {count > 0 && (
        <ThemedText variant="bodyStrong" color={isSelected ? 'onPrimary' : countColor}>
          {count}
        </ThemedText>
      )}
    </PressableArea>
  );
}

/** Only the queue's statuses have counts: the device holds just the newest of the other tickets. */
export function StatusFilterBar({ selectedStatus, onSelect }) {
  const { queuedCount, uploadingCount, failedCount } = useSelector(selectQueueCounts);
  const counts = { queued: queuedCount, uploading: uploadingCount, failed: failedCount };
  const scrollRef = useRef(null);
  // A tablet has the height to show every filter.
  const isWrapped = useIsWideLayout();

  // Show all selects the first filter while the bar may be scrolled past it.
  useEffect(() => {
    if (selectedStatus === null) {
      scrollRef.current.scrollTo({ x: 0, animated: false });
    }
  }, [selectedStatus]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal={!isWrapped}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
    >
      <View
        role="radiogroup"
        aria-label={translate('tickets.history.filters')}
        style={[styles.row, isWrapped && styles.wrappedRow]}
      >
        {STATUSES.map((status) => (
          <StatusFilter
            key={status ?? 'all'}
            status={status}
            count={counts[status]}
            isSelected={status === selectedStatus}
            onSelect={onSelect}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  wrappedRow: { flexWrap: 'wrap' },
  filter: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
  narrowFilter: { paddingHorizontal: SPACING.md },
});
