import { buffers, channel } from 'redux-saga';
import { call, getContext, put, race, take } from 'redux-saga/effects';

import { getPhotoFileName } from '../../domain/photoNames';
import { CodedError, createNetworkError } from '../../services/errors';
import { callApi, callStorage } from '../effects';
import { photoProgressed, uploadAdvanced } from './slice';

/** Accepts only a reply about this revision of this ticket, and records its storedPhotoCount. */
function* acceptReply(ticket, storedTicket) {
  if (storedTicket.id !== ticket.id || storedTicket.revision !== ticket.revision) {
    throw createNetworkError(
      `Expected ticket ${ticket.id} revision ${ticket.revision}, ` +
        `received ${storedTicket.id} revision ${storedTicket.revision}`,
    );
  }
  const storedPhotoCount = ticket.photoKeys.length - storedTicket.missingPhotoKeys.length;
  yield put(uploadAdvanced({ storedPhotoCount, nowMs: Date.now() }));
  return storedTicket;
}

function* reportProgress(fractions) {
  while (true) {
    yield put(photoProgressed(yield take(fractions)));
  }
}

function* sendPhoto(ticket, photoKey) {
  const { photoFiles } = yield getContext('adapters');
  const api = yield getContext('api');
  const fileName = getPhotoFileName(ticket.id, photoKey);
  if (!(yield call(callStorage, photoFiles.hasPhoto, fileName))) {
    throw new CodedError('photo_missing', `Photo file ${fileName} does not exist`);
  }

  const photoPart = yield call(callStorage, photoFiles.getUploadPart, fileName, `${photoKey}.jpg`);
  const fractions = channel(buffers.sliding(1));
  const request = { ticketId: ticket.id, photoPart, onProgress: fractions.put };
  try {
    const [storedTicket] = yield race([
      call(callApi, api.tickets.postPhoto, request),
      call(reportProgress, fractions),
    ]);
    return storedTicket;
  } catch (error) {
    if (error.code === 'not_found') {
      const message = `Ticket ${ticket.id} was removed from the server during its upload`;
      throw new CodedError('upload_interrupted', message, { cause: error, isRetryable: true });
    }
    throw error;
  }
}

function* sendRecordAndPhotos(ticket) {
  const api = yield getContext('api');
  const { loadNumber, ...body } = ticket;
  let storedTicket = yield call(
    acceptReply,
    ticket,
    yield call(callApi, api.tickets.postTicket, body),
  );
  for (const photoKey of storedTicket.missingPhotoKeys) {
    storedTicket = yield call(acceptReply, ticket, yield call(sendPhoto, ticket, photoKey));
  }
  if (storedTicket.missingPhotoKeys.length > 0) {
    throw createNetworkError(`Ticket ${ticket.id} still lacks ${storedTicket.missingPhotoKeys}`);
  }
  return storedTicket;
}

/** Sends the record, then each photo that the server lacks. Returns the complete stored ticket. */
export function* uploadTicket(ticket) {
  try {
    return yield call(sendRecordAndPhotos, ticket);
  } catch (error) {
    if (error.code === 'upload_interrupted') {
      return yield call(sendRecordAndPhotos, ticket);
    }
    throw error;
  }
}

/** Removes an incomplete ticket from the server. Returns false if it is complete and stays. */
export function* deleteUpload(ticketId) {
  const api = yield getContext('api');
  try {
    yield call(callApi, api.tickets.deleteTicket, ticketId);
    return true;
  } catch (error) {
    if (error.code === 'not_found' || error.code === 'ticket_already_submitted') {
      return error.code === 'not_found';
    }
    throw error;
  }
}
