import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectCompany } from '../auth/selectors';
import { selectQueueItem } from '../queue/selectors';

export const selectDraft = (state, ticketId) => state.drafts[ticketId];
export const selectDrafts = createSelector([(state) => state.drafts], Object.values);

/** Forms that were left without Submit or Discard, as by a kill. Edits show on their ticket. */
export const selectUnfinishedDrafts = createSelector(
  [selectDrafts],
  (drafts) => drafts.filter((draft) => !draft.isOpen && draft.mode !== 'edit'),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/**
 * The server checks the flag at capturedAt, which an edit and a correction keep. So a ticket that
 * was digital may stay digital after the flag is turned off, unless the server has refused it.
 */
export function selectIsDigitalAllowed(state, ticketId) {
  const item = selectQueueItem(state, ticketId);
  if (item?.errorCode === 'digital_tickets_disabled') {
    return false;
  }
  const original = state.tickets.entities[selectDraft(state, ticketId)?.correctsTicketId];
  return Boolean(
    selectCompany(state)?.digitalTicketsEnabled || item?.ticket.digital || original?.digital,
  );
}
