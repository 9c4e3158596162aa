import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import {
  indexById,
  isDeviceOnlyStatus,
  matchesHistoryQuery,
  sortNewestFirst,
} from '../../domain/history';
import { getOldestListedTimeMs, hasOlderRows } from '../feed/selectors';
import { selectUnsentTickets } from '../queue/selectors';

const RECENT_TEXT_COUNT = 4;
const NO_TICKETS = [];

const addCorrectionLink = weakMapMemoize((ticket, correctedByTicketId) => ({
  ...ticket,
  correctedByTicketId,
}));

/**
 * Server tickets and unsent ones, newest first. The local copy takes precedence until the server
 * confirms it. An unchanged ticket keeps its object identity, so that memoized rows are skipped.
 */
export const selectTickets = createSelector(
  [(state) => state.tickets.entities, selectUnsentTickets],
  (serverTickets, unsentTickets) => {
    const ticketsById = new Map(Object.entries(serverTickets));
    unsentTickets.forEach((ticket) => ticketsById.set(ticket.id, ticket));
    // The original's own correctedByTicketId arrives only with the sync after the upload.
    for (const { id, correctsTicketId, status, isLocal } of [...ticketsById.values()]) {
      const original = ticketsById.get(correctsTicketId);
      if (original && status !== 'rejected' && (isLocal || !original.correctedByTicketId)) {
        ticketsById.set(original.id, addCorrectionLink(original, id));
      }
    }
    // A correction has its original's capturedAt; the stable sort keeps it above the original.
    const tickets = [...ticketsById.values()];
    const uncorrectedFirst = [
      ...tickets.filter((ticket) => !ticket.correctedByTicketId),
      ...tickets.filter((ticket) => ticket.correctedByTicketId),
    ];
    return sortNewestFirst(uncorrectedFirst, (ticket) => ticket.capturedAt);
  },
);

export const selectTicketsById = createSelector([selectTickets], indexById);

export const selectTicketById = (state, ticketId) => selectTicketsById(state).get(ticketId);

const selectTicketsByLoadId = createSelector([selectTickets], (tickets) => {
  const ticketsByLoadId = new Map();
  for (const ticket of tickets) {
    if (!ticketsByLoadId.has(ticket.loadId)) {
      ticketsByLoadId.set(ticket.loadId, []);
    }
    ticketsByLoadId.get(ticket.loadId).push(ticket);
  }
  return ticketsByLoadId;
});

export const selectTicketsForLoad = (state, loadId) =>
  selectTicketsByLoadId(state).get(loadId) ?? NO_TICKETS;

export const selectHistory = createSelector(
  [
    selectTickets,
    (state) => state.tickets.paging,
    (state) => state.tickets.isSynced,
    (state, query) => query,
  ],
  (tickets, paging, isSynced, query) => {
    const oldestTimeMs = getOldestListedTimeMs(paging, query);
    const isListed = (ticket) => ticket.isLocal || Date.parse(ticket.capturedAt) >= oldestTimeMs;
    return {
      tickets: tickets.filter((ticket) => matchesHistoryQuery(ticket, query) && isListed(ticket)),
      hasOlderTickets:
        !isDeviceOnlyStatus(query.status) && hasOlderRows({ paging, isSynced }, query),
    };
  },
);

export const selectLastTareTons = createSelector(
  [selectTickets, (state, truckNumber) => truckNumber],
  (tickets, truckNumber) =>
    tickets.find(
      (ticket) =>
        ticket.truckNumber === truckNumber &&
        ticket.tareTons !== null &&
        ticket.status !== 'rejected' &&
        !ticket.correctedByTicketId,
    )?.tareTons ?? null,
);

function getRecentTexts(tickets, field) {
  const texts = tickets.map((ticket) => ticket[field]).filter(Boolean);
  return [...new Set(texts)].slice(0, RECENT_TEXT_COUNT);
}

export const selectRecentTexts = createSelector([selectTickets], (tickets) => ({
  pickupText: getRecentTexts(tickets, 'pickupText'),
  deliveryText: getRecentTexts(tickets, 'deliveryText'),
  material: getRecentTexts(tickets, 'material'),
}));
