import { getTicketTotals } from '../../../domain/history';
import { translate } from '../../../i18n';
import { formatTonsWithUnit, joinDetails } from '../../../i18n/format';

/**
 * Returns the time at or before which the list may lack tickets. A queued ticket can be older
 * than the fetched pages, so only server tickets mark the boundary.
 */
export function getUnfetchedBoundaryMs(tickets, hasOlderTickets) {
  if (!hasOlderTickets) {
    return -Infinity;
  }
  const oldestServerTicket = tickets.filter((ticket) => !ticket.isLocal).pop();
  return oldestServerTicket ? Date.parse(oldestServerTicket.capturedAt) : Infinity;
}

/** Returns null for a day that may be incomplete, because a partial total would understate pay. */
export function formatDayTotals({ dayStartMs, data }, { unfetchedBoundaryMs, ticketsById }) {
  if (dayStartMs <= unfetchedBoundaryMs) {
    return null;
  }
  const { ticketCount, netTons } = getTicketTotals(data, ticketsById);
  return joinDetails(
    ticketCount > 0 && translate('tickets.history.ticketCount', { count: ticketCount }),
    netTons > 0 && formatTonsWithUnit(netTons),
  );
}
