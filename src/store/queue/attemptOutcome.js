import { call, put, select } from 'redux-saga/effects';

import { applyRefusal, applyRetryableFailure, isAwaitingAttempt } from '../../domain/queue';
import { callOptional } from '../effects';
import { withRecordLock, writeRecord } from '../records';
import { syncRequested } from '../sync/slice';
import { ticketsReceived } from '../tickets/slice';
import { showToast } from '../toast/slice';
import { finishItem } from './itemSagas';
import { notifyAboutTicket } from './notifications';
import { selectIsHeldByEdit, selectQueueItem, selectQueueItems } from './selectors';
import { itemSaved } from './slice';

/** True once the driver has edited or deleted the ticket, or is editing it. */
export function selectIsAttemptOutdated(state, item) {
  const { id } = item.ticket;
  return selectQueueItem(state, id) !== item || selectIsHeldByEdit(state, id);
}

/** The server counts a half-uploaded ticket as a duplicate until it has received its DELETE. */
function selectHasPendingDeletion(state, { ticketNumber }) {
  return selectQueueItems(state).some(
    ({ status, ticket }) =>
      status === 'deleted' && ticket.ticketNumber.toLowerCase() === ticketNumber.toLowerCase(),
  );
}

function* recordFailure(item, failure) {
  const isOwnDuplicate =
    failure.errorCode === 'possible_duplicate' &&
    (yield select(selectHasPendingDeletion, item.ticket));
  const isRetryable = failure.isRetryable || isOwnDuplicate || item.status === 'deleted';
  const updatedItem = isRetryable
    ? applyRetryableFailure(item, { ...failure, nowMs: Date.now() })
    : applyRefusal(item, failure.errorCode);
  // A record that misses this update is only attempted sooner after the next launch.
  yield call(callOptional, writeRecord, 'queue', item.ticket.id, updatedItem);
  yield put(itemSaved(updatedItem));

  if (updatedItem.question === 'ticket_already_submitted') {
    yield put(syncRequested(['tickets']));
  }
  if (!isAwaitingAttempt(updatedItem)) {
    const titleKey = updatedItem.question ? 'sync.ticketNeedsAnswer' : 'sync.ticketFailed';
    yield call(notifyAboutTicket, item.ticket, titleKey, 'sync.ticketKept');
  }
}

function* reportRefusedDeletion(ticket) {
  const textKey = 'sync.deletionRefused';
  yield put(syncRequested(['tickets']));
  yield put(showToast({ textKey, params: { ticketNumber: ticket.ticketNumber }, tone: 'info' }));
  yield call(notifyAboutTicket, ticket, textKey, 'sync.deletionRefusedBody');
}

/**
 * Applies `{ storedTicket }`, `{ isDeleted }` or `{ failure }`. An outcome for an outdated item is
 * ignored: every request is idempotent, so the next attempt learns the same from the server.
 */
export const applyOutcome = withRecordLock(function* (item, { storedTicket, isDeleted, failure }) {
  if (yield select(selectIsAttemptOutdated, item)) {
    return;
  }
  if (failure) {
    yield call(recordFailure, item, failure);
    return;
  }
  if (storedTicket) {
    yield put(ticketsReceived([storedTicket]));
  } else if (!isDeleted) {
    yield call(reportRefusedDeletion, item.ticket);
  }
  yield call(finishItem, item);
});
