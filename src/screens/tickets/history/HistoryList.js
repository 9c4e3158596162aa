import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { DayGroupedList } from '../../../components/dayList/DayGroupedList';
import { TicketRow } from '../../../components/tickets/TicketRow';
import { groupByCalendarDay, isDeviceOnlyStatus } from '../../../domain/history';
import { selectSyncStatus } from '../../../store/sync/selectors';
import { fetchOlderTickets } from '../../../store/tickets/commands';
import { selectHistory, selectTicketsById } from '../../../store/tickets/selectors';
import { formatDayTotals, getUnfetchedBoundaryMs } from './dayTotals';

const TEXT_KEYS = {
  offline: 'tickets.history.offline',
  failedTitle: 'tickets.history.failedTitle',
  olderFailed: 'tickets.history.olderFailed',
  olderOffline: 'tickets.history.olderOffline',
};

export function HistoryList({ query, selectedTicketId, placeholder, onOpenTicket }) {
  const dispatch = useDispatch();
  const { tickets, hasOlderTickets } = useSelector((state) => selectHistory(state, query));
  const ticketsById = useSelector(selectTicketsById);
  const syncStatus = useSelector((state) =>
    isDeviceOnlyStatus(query.status) ? 'ready' : selectSyncStatus(state, 'tickets'),
  );

  const dayGroups = useMemo(
    () => groupByCalendarDay(tickets, (ticket) => ticket.capturedAt),
    [tickets],
  );
  const fetchOlderPage = useCallback(() => dispatch(fetchOlderTickets(query)), [dispatch, query]);

  const getDayDetail = useMemo(() => {
    const isIncomplete = hasOlderTickets || syncStatus !== 'ready';
    const unfetchedBoundaryMs = getUnfetchedBoundaryMs(tickets, isIncomplete);
    return (group) => formatDayTotals(group, { unfetchedBoundaryMs, ticketsById });
  }, [tickets, ticketsById, hasOlderTickets, syncStatus]);

  const renderTicket = useCallback(
    ({ item }) => (
      <TicketRow
        ticket={item}
        showsLoadNumber
        isSelected={item.id === selectedTicketId}
        onPress={onOpenTicket}
      />
    ),
    [selectedTicketId, onOpenTicket],
  );

  return (
    <DayGroupedList
      // A new query starts at the top, without the previous query's paging state.
      key={`${query.status}/${query.searchText}`}
      testID="history-list"
      dayGroups={dayGroups}
      getDayDetail={getDayDetail}
      renderItem={renderTicket}
      syncStatus={syncStatus}
      hasOlderItems={hasOlderTickets}
      fetchOlderPage={fetchOlderPage}
      placeholder={placeholder}
      textKeys={TEXT_KEYS}
    />
  );
}
