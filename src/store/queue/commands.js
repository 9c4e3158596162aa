import { call, getContext, put } from 'redux-saga/effects';

import { getPhotoFileName } from '../../domain/photoNames';
import { CodedError } from '../../services/errors';
import { createSessionCommand } from '../createCommand';
import { callStorage } from '../effects';
import { deletePhotos, withRecordLock } from '../records';
import { showToast } from '../toast/slice';
import {
  enqueueTicket,
  finishItem,
  getEditableItem,
  markItemDeleted,
  removeItem,
} from './itemSagas';
import { attemptsForced } from './slice';

function createItemCommand(saga) {
  return createSessionCommand(
    withRecordLock(function* ({ ticketId }) {
      return yield call(saga, yield call(getEditableItem, ticketId));
    }),
  );
}

function requireEditConflict({ ticket, question }) {
  if (question !== 'ticket_already_submitted') {
    throw new CodedError('ticket_not_editable', `Ticket ${ticket.id} has no edit conflict`);
  }
}

export const retryTicket = createItemCommand(function* ({ ticket, status, errorCode }) {
  if (errorCode === 'record_unreadable') {
    throw new CodedError(errorCode, `Ticket ${ticket.id} has no fields until it is edited`);
  }
  if (status === 'failed') {
    yield call(enqueueTicket, ticket);
  }
  yield put(attemptsForced([ticket.id]));
});

export const deleteTicket = createItemCommand(markItemDeleted);

/** "Send anyway" */
export const confirmDuplicate = createItemCommand(function* ({ ticket }) {
  yield call(enqueueTicket, { ...ticket, confirmDuplicate: true });
});

/** Discards an edit that came too late. The server's version stays in History. */
export const discardChanges = createItemCommand(function* (item) {
  requireEditConflict(item);
  yield call(removeItem, item);
});

/** Queues an edit that came too late as a new ticket, and returns that ticket's id. */
export const sendAsCorrection = createItemCommand(function* (item) {
  requireEditConflict(item);
  const { createUuid, photoFiles } = yield getContext('adapters');
  const { ticket } = item;
  const correction = {
    ...ticket,
    id: createUuid(),
    revision: 1,
    correctsTicketId: ticket.id,
    photoKeys: ticket.photoKeys.map(() => createUuid()),
  };

  try {
    for (const [index, photoKey] of ticket.photoKeys.entries()) {
      const sourceName = getPhotoFileName(ticket.id, photoKey);
      const targetName = getPhotoFileName(correction.id, correction.photoKeys[index]);
      yield call(callStorage, photoFiles.copyPhoto, sourceName, targetName);
    }
    yield call(enqueueTicket, correction);
  } catch (error) {
    yield call(deletePhotos, correction.id, correction.photoKeys);
    throw error;
  }

  yield call(finishItem, item);
  yield put(showToast({ textKey: 'sync.queued', tone: 'success' }));
  return correction.id;
});
