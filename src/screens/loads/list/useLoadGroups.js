import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { findLoadIdsWithoutTicket, getTodayTotals, groupLoads } from '../../../domain/loadGroups';
import { useMinuteStartMs } from '../../../hooks';
import { selectLoads } from '../../../store/loads/selectors';
import { selectSyncStatus } from '../../../store/sync/selectors';
import { selectHistory } from '../../../store/tickets/selectors';

const ALL_TICKETS_QUERY = { status: null, searchText: '' };

export function useLoadGroups() {
  const nowMs = useMinuteStartMs();
  const loads = useSelector(selectLoads);
  const { tickets, hasOlderTickets } = useSelector((state) =>
    selectHistory(state, ALL_TICKETS_QUERY),
  );
  const areTicketsSynced = useSelector((state) => selectSyncStatus(state, 'tickets') === 'ready');

  return useMemo(() => {
    const loadIdsWithoutTicket = findLoadIdsWithoutTicket(loads, {
      tickets,
      hasOlderTickets: hasOlderTickets || !areTicketsSynced,
    });
    const groups = groupLoads(loads, { nowMs, loadIdsWithoutTicket });
    return { groups, loadIdsWithoutTicket, totals: getTodayTotals(groups, tickets, nowMs) };
  }, [areTicketsSynced, hasOlderTickets, loads, nowMs, tickets]);
}
