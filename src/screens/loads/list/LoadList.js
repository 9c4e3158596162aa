import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SyncRefreshControl } from '../../../components/SyncRefreshControl';
import { GroupHeading } from '../../../components/ui';
import { useDayStartMs, useTabBarClearance } from '../../../hooks';
import { translate } from '../../../i18n';
import { selectDriver } from '../../../store/auth/selectors';
import { SPACING } from '../../../theme';
import { DeliveredLoadRow, DeliveredSummaryRow } from './DeliveredLoadRows';
import { LoadCard } from './LoadCard';
import { LoadsPlaceholder } from './LoadsPlaceholder';

const MAX_UNCOLLAPSED_DELIVERED_COUNT = 2;

const GROUP_TITLE_KEYS = {
  today: 'common.days.today',
  upcoming: 'loads.list.upcoming',
  earlier: 'loads.list.earlier',
};

function createGroupRows(group, isExpanded) {
  const isCollapsible = group.deliveredLoads.length > MAX_UNCOLLAPSED_DELIVERED_COUNT;
  const listedDeliveredLoads = isCollapsible && !isExpanded ? [] : group.deliveredLoads;
  return [
    { key: group.name, type: 'heading', group },
    ...group.openLoads.map((load) => ({ key: load.id, type: 'open', load })),
    ...(isCollapsible ? [{ key: `${group.name}-delivered`, type: 'summary', group }] : []),
    ...listedDeliveredLoads.map((load) => ({ key: load.id, type: 'delivered', load })),
  ];
}

/** Highlights `selectedLoadId` when there is one, otherwise the loads on the truck. */
export function LoadList({ groups, loadIdsWithoutTicket, selectedLoadId, header, onLoadPress }) {
  const listRef = useRef(null);
  const dayStartMs = useDayStartMs();
  const paddingBottom = useTabBarClearance();
  const driverTruckNumber = useSelector(selectDriver)?.truckNumber;
  const [isExpandedByGroup, setIsExpandedByGroup] = useState({});
  useScrollToTop(listRef);

  function renderRow({ type, group, load }) {
    if (type === 'heading') {
      return (
        <GroupHeading title={translate(GROUP_TITLE_KEYS[group.name])} style={styles.heading} />
      );
    }
    if (type === 'summary') {
      const isExpanded = Boolean(isExpandedByGroup[group.name]);
      return (
        <DeliveredSummaryRow
          loadCount={group.deliveredLoads.length}
          missingTicketCount={
            group.deliveredLoads.filter(({ id }) => loadIdsWithoutTicket.has(id)).length
          }
          isExpanded={isExpanded}
          onPress={() => setIsExpandedByGroup({ ...isExpandedByGroup, [group.name]: !isExpanded })}
        />
      );
    }
    const isHighlighted = selectedLoadId ? load.id === selectedLoadId : load.status === 'loaded';
    const loadProps = { load, dayStartMs, isHighlighted, onPress: onLoadPress };
    return type === 'open' ? (
      <LoadCard driverTruckNumber={driverTruckNumber} {...loadProps} />
    ) : (
      <DeliveredLoadRow isTicketMissing={loadIdsWithoutTicket.has(load.id)} {...loadProps} />
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="load-list"
      data={groups.flatMap((group) => createGroupRows(group, isExpandedByGroup[group.name]))}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      windowSize={9}
      ListHeaderComponent={header}
      ListEmptyComponent={LoadsPlaceholder}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  heading: { marginTop: SPACING.xs, marginBottom: -2 },
});
