import { call, delay, getContext, put, race, select, take, takeEvery } from 'redux-saga/effects';

import { UNDO_TIMEOUT_MS } from '../../domain/limits';
import { getNextSequenceNumber } from '../../domain/queue';
import { ApiError } from '../../services/errors';
import { appDeactivated } from '../device/slice';
import { callApi, callOptional } from '../effects';
import { loadReceived } from '../loads/slice';
import { messageRead } from '../messages/slice';
import { removeRecord, withRecordLock, writeRecord } from '../records';
import { getServerTime } from '../sync/clock';
import { syncRequested } from '../sync/slice';
import { showToast } from '../toast/slice';
import { selectChanges, selectNextChange } from './selectors';
import { changeAdded, changeReleased, changeRemoved } from './slice';

/** Stores a change durably, shows it, and returns its id. */
export const addChange = withRecordLock(function* (fields, { isUndoable }) {
  const { createUuid } = yield getContext('adapters');
  const change = {
    ...fields,
    id: createUuid(),
    sequenceNumber: getNextSequenceNumber(yield select(selectChanges)),
    changedAt: yield call(getServerTime),
  };
  yield call(writeRecord, 'change', change.id, change);
  yield put(changeAdded({ change, isUndoable }));
  return change.id;
});

/** Returns `{ response }`, or `{ isRefused }` after a toast. A retryable failure is thrown. */
function* sendOrReportRefusal(sendRequest, body) {
  try {
    return { response: yield call(callApi, sendRequest, body) };
  } catch (error) {
    if (!(error instanceof ApiError) || error.isRetryable) {
      throw error;
    }
    yield put(showToast({ errorCode: error.code, tone: 'error' }));
    return { isRefused: true };
  }
}

function* sendLoadStatus(change) {
  const api = yield getContext('api');
  const { response, isRefused } = yield call(sendOrReportRefusal, api.loads.updateStatus, change);
  yield put(isRefused ? syncRequested(['loads']) : loadReceived(response));
}

function* sendReadMarks({ messageIds, changedAt: readAt }) {
  const api = yield getContext('api');
  for (const messageId of messageIds) {
    const readMark = { messageId, readAt };
    const { isRefused } = yield call(sendOrReportRefusal, api.messages.markRead, readMark);
    if (!isRefused) {
      yield put(messageRead(readMark));
    }
  }
}

/** Sends pending changes in order. A refused one is dropped, which rolls it back on screen. */
export function* sendChanges() {
  let change;
  while ((change = yield select(selectNextChange))) {
    yield call(change.type === 'loadStatus' ? sendLoadStatus : sendReadMarks, change);
    // Both requests are idempotent, so a record that stays behind is only sent again.
    yield call(callOptional, removeRecord, 'change', change.id);
    yield put(changeRemoved(change.id));
  }
}

function* releaseChange({ payload: { change, isUndoable } }) {
  if (isUndoable) {
    // Timers stop in the background, and drivers often switch to the maps app right after the tap.
    yield race([delay(UNDO_TIMEOUT_MS), take(appDeactivated.type)]);
  }
  // The lock lets an Undo that is in progress finish first.
  yield call(
    withRecordLock(function* () {
      yield put(changeReleased(change.id));
    }),
  );
  yield put(syncRequested(['changes']));
}

export function* watchChanges() {
  yield takeEvery(changeAdded.type, releaseChange);
}
