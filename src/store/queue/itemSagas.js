import { call, put, select } from 'redux-saga/effects';

import { createDeletedItem, createQueueItem, getNextSequenceNumber } from '../../domain/queue';
import { CodedError } from '../../services/errors';
import { removeDraft } from '../drafts/sagas';
import { selectDrafts } from '../drafts/selectors';
import { callOptional } from '../effects';
import { deletePhotos, removeRecord, withRecordLock, writeRecord } from '../records';
import { selectQueueItem, selectQueueItems } from './selectors';
import { itemRemoved, itemSaved } from './slice';

// Except for discardUnsentTickets, the caller of these sagas holds the record lock.

export function* getEditableItem(ticketId) {
  const item = yield select(selectQueueItem, ticketId);
  if (!item || item.status === 'deleted') {
    throw new CodedError('ticket_not_editable', `Ticket ${ticketId} is not in the queue`);
  }
  return item;
}

/** The state changes only after the write, so the app never shows what a kill would lose. */
function* saveItem(item) {
  yield call(writeRecord, 'queue', item.ticket.id, item);
  yield put(itemSaved(item));
}

/** Queues a ticket with no attempts. One that is already queued keeps its position. */
export function* enqueueTicket(ticket) {
  const queuedItem = yield select(selectQueueItem, ticket.id);
  const sequenceNumber =
    queuedItem?.sequenceNumber ?? getNextSequenceNumber(yield select(selectQueueItems));
  yield call(saveItem, createQueueItem(ticket, sequenceNumber));
}

/**
 * Removes the records before the photos, so that no record is left without its photos. The queue
 * record goes last, because it is what marks a leftover draft or original as superseded.
 */
export function* removeItem({ ticket }) {
  for (const ticketId of [ticket.correctsTicketId, ticket.id].filter(Boolean)) {
    yield call(removeRecord, 'draft', ticketId);
    yield call(removeRecord, 'queue', ticketId);
  }
  yield put(itemRemoved(ticket.id));
  yield call(deletePhotos, ticket.id, ticket.photoKeys);
}

/** Removes an item whose work is done, even if storage fails: the next launch repeats it. */
export function* finishItem(item) {
  if (!(yield call(callOptional, removeItem, item))) {
    yield put(itemRemoved(item.ticket.id));
  }
}

/** Any attempt may have reached the server unnoticed, so every deletion is sent to it. */
export function* markItemDeleted(item) {
  yield call(saveItem, createDeletedItem(item));
  yield call(removeDraft, item.ticket.id);
  yield call(deletePhotos, item.ticket.id, item.ticket.photoKeys);
}

export const discardUnsentTickets = withRecordLock(function* () {
  for (const item of yield select(selectQueueItems)) {
    yield call(markItemDeleted, item);
  }
  for (const draft of yield select(selectDrafts)) {
    yield call(removeDraft, draft.ticketId);
  }
});
