import dayjs from 'dayjs';

import { sumTons } from './weights';

export function sortNewestFirst(items, getTimestamp) {
  return items
    .map((item) => ({ item, timeMs: Date.parse(getTimestamp(item)) }))
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ item }) => item);
}

/** Groups items, which must be sorted newest first, by the device's calendar day. */
export function groupByCalendarDay(items, getTimestamp) {
  const groups = [];
  for (const item of items) {
    const timeMs = Date.parse(getTimestamp(item));
    if (groups.length === 0 || timeMs < groups[groups.length - 1].dayStartMs) {
      groups.push({ dayStartMs: dayjs(timeMs).startOf('day').valueOf(), data: [] });
    }
    groups[groups.length - 1].data.push(item);
  }
  return groups;
}

/** A rejected correction replaces nothing, unless it has a correction of its own. */
function isReplacedByCorrection({ correctedByTicketId }, ticketsById) {
  if (!correctedByTicketId) {
    return false;
  }
  const correction = ticketsById.get(correctedByTicketId);
  return correction?.status !== 'rejected' || isReplacedByCorrection(correction, ticketsById);
}

export function indexById(tickets) {
  return new Map(tickets.map((ticket) => [ticket.id, ticket]));
}

/**
 * Counts each haul once: rejected tickets and those replaced by a correction are left out.
 * Corrections are looked up in `ticketsById`, which a filtered list must pass in.
 */
export function getTicketTotals(tickets, ticketsById = indexById(tickets)) {
  const countedTickets = tickets.filter(
    (ticket) => ticket.status !== 'rejected' && !isReplacedByCorrection(ticket, ticketsById),
  );
  return {
    ticketCount: countedTickets.length,
    netTons: sumTons(countedTickets.map((ticket) => ticket.netTons ?? 0)),
  };
}

/** Mirrors the server's rule, in which two unscheduled tickets count as the same load. */
export function findDuplicateTicket(tickets, { id, ticketNumber, loadId, correctsTicketId }) {
  const comparedNumber = ticketNumber.toLowerCase();
  return tickets.find(
    (ticket) =>
      ticket.id !== id &&
      ticket.id !== correctsTicketId &&
      ticket.status !== 'rejected' &&
      ticket.loadId === (loadId ?? null) &&
      ticket.ticketNumber.toLowerCase() === comparedNumber,
  );
}

export function matchesHistoryQuery(ticket, { status, searchText }) {
  const comparedText = searchText?.trim().toLowerCase() ?? '';
  return (
    (!status || ticket.status === status) &&
    (ticket.ticketNumber.toLowerCase().includes(comparedText) ||
      Boolean(ticket.loadNumber?.toLowerCase().includes(comparedText)))
  );
}

export function needsDriverAction(ticket) {
  return ticket.status === 'failed' || Boolean(ticket.question);
}

export function isDeviceOnlyStatus(status) {
  return ['queued', 'uploading', 'failed'].includes(status);
}
