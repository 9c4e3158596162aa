import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import {
  PressableArea,
  ThemedText,
  translateStatus,
  useListPaneWidth,
} from '../../../components/ui';
import { useIsLargeText, useIsNarrowLayout } from '../../../hooks';
import { translate } from '../../../i18n';
import { selectQueueCounts } from '../../../store/queue/selectors';
import { RADII, SIZES, SPACING, useColors } from '../../../theme';

const STATUSES = [null, 'queued', 'uploading', 'submitted', 'approved', 'rejected', 'failed'];

// From this width, one row would end on a whole filter and give no sign that it scrolls.
const TWO_ROW_MIN_WIDTH = 420;

function StatusFilter({ status, count = 0, isSelected, onSelect, style }) {
  const colors = useColors();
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
      style={[styles.filter, filterColors, style]}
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
  const isNarrow = useIsNarrowLayout();
  const isLargeText = useIsLargeText();
  const isWrapped = useListPaneWidth() >= TWO_ROW_MIN_WIDTH && !isLargeText;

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
            style={[isNarrow && styles.narrowFilter, isWrapped && styles.wrappedFilter]}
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
  wrappedFilter: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  narrowFilter: { paddingHorizontal: SPACING.md },
});
