import { call, getContext, put, select, takeEvery } from 'redux-saga/effects';

import { MAX_PHOTO_COUNT } from '../../domain/limits';
import { getPhotoFileName } from '../../domain/photoNames';
import { selectToken } from '../auth/selectors';
import { callOptional } from '../effects';
import { selectQueueItem } from '../queue/selectors';
import { deletePhotos, removeRecord, withRecordLock, writeRecord } from '../records';
import { selectDraft } from './selectors';
import { draftCreated, draftPatched, draftRemoved, updateDraftValues } from './slice';

/** A failed write is not shown: the form still holds everything, and Submit reports its own. */
export function* saveDraft(ticketId) {
  const draft = yield select(selectDraft, ticketId);
  if (draft?.isChanged) {
    const { isOpen, isChanged, isNotified, photoDownloadStatus, ...record } = draft;
    yield call(callOptional, writeRecord, 'draft', ticketId, record);
  }
}

/** Deletes those of `photoKeys` that neither the ticket's draft nor its queue item refers to. */
export function* deleteUnusedPhotos(ticketId, photoKeys) {
  const draft = yield select(selectDraft, ticketId);
  const item = yield select(selectQueueItem, ticketId);
  const usedKeys = [...(draft?.photoKeys ?? []), ...(item?.ticket.photoKeys ?? [])];
  const unusedKeys = photoKeys.filter((photoKey) => !usedKeys.includes(photoKey));
  yield call(deletePhotos, ticketId, unusedKeys);
}

/** The caller holds the record lock. */
export function* removeDraft(ticketId) {
  const draft = yield select(selectDraft, ticketId);
  if (draft) {
    yield call(callOptional, removeRecord, 'draft', ticketId);
    yield put(draftRemoved(ticketId));
    yield call(deleteUnusedPhotos, ticketId, draft.photoKeys);
  }
}

/** The form may have been closed, submitted or filled with new photos during the download. */
const attachDownloadedPhoto = withRecordLock(function* (ticketId, photoKey) {
  const draft = yield select(selectDraft, ticketId);
  if (draft && draft.photoKeys.length < MAX_PHOTO_COUNT) {
    yield put(draftPatched({ ticketId, photoKeys: [...draft.photoKeys, photoKey] }));
    yield call(saveDraft, ticketId);
  }
  yield call(deleteUnusedPhotos, ticketId, [photoKey]);
});

function* downloadPhotos(ticketId, original) {
  const { createUuid, photoFiles } = yield getContext('adapters');
  const api = yield getContext('api');
  const token = yield select(selectToken);
  for (const originalKey of original.photoKeys) {
    const source = api.tickets.getPhotoSource(token, {
      ticketId: original.id,
      photoKey: originalKey,
    });
    const photoKey = createUuid();
    try {
      yield call(photoFiles.downloadPhoto, source, getPhotoFileName(ticketId, photoKey));
    } catch {
      // Without signal this is routine, and the form asks for a new photo.
      return 'failed';
    }
    yield call(attachDownloadedPhoto, ticketId, photoKey);
  }
  return null;
}

function* copyOriginalPhotos({ payload: { ticketId, mode, correctsTicketId } }) {
  if (mode === 'correction') {
    const original = yield select((state) => state.tickets.entities[correctsTicketId]);
    yield put(draftPatched({ ticketId, photoDownloadStatus: 'loading' }));
    const photoDownloadStatus = yield call(downloadPhotos, ticketId, original);
    yield put(draftPatched({ ticketId, photoDownloadStatus }));
  }
}

export function* watchDrafts() {
  yield takeEvery(draftCreated.type, copyOriginalPhotos);
  yield takeEvery(
    updateDraftValues.type,
    withRecordLock(({ payload }) => saveDraft(payload.ticketId)),
  );
}
