import { call, delay, getContext, put, race, select, take } from 'redux-saga/effects';

import { getRemainingBackoffMs, STALE_ATTEMPT_MS } from '../../domain/queue';
import { CodedError } from '../../services/errors';
import { reportError } from '../../services/reportError';
import { refreshNetworkState } from '../device/sagas';
import { appActivated, networkRestored } from '../device/slice';
import { draftRemoved } from '../drafts/slice';
import { callApi, callOptional, waitUntil } from '../effects';
import { applyOutcome, selectIsAttemptOutdated } from './attemptOutcome';
import { selectActiveUpload, selectIdleTimeMs, selectNextItem } from './selectors';
import {
  attemptsForced,
  itemSaved,
  serverFoundUnreachable,
  uploadAdvanced,
  uploadEnded,
  uploadStarted,
} from './slice';
import { deleteUpload, uploadTicket } from './uploadProtocol';

const WAKE_TRIGGERS = [itemSaved, attemptsForced, draftRemoved, networkRestored, appActivated].map(
  (actionCreator) => actionCreator.type,
);

/** NetInfo's state can be stale, so a failure counts as an attempt only if /ready responds. */
function* checkServerReachable() {
  const api = yield getContext('api');
  const isReachable = yield call(callOptional, callApi, api.checkReady);
  if (!isReachable) {
    yield put(serverFoundUnreachable());
    yield call(refreshNetworkState);
  }
  return isReachable;
}

function* describeFailure(error, wasDue) {
  const isExpected = error instanceof CodedError;
  if (!isExpected) {
    reportError(error);
  }
  const isRetryable = !isExpected || error.isRetryable;
  return {
    errorCode: isExpected ? error.code : 'unexpected_error',
    isRetryable,
    wasDue,
    isServerReachable: !isRetryable || (yield call(checkServerReachable)),
    storedPhotoCount: (yield select(selectActiveUpload)).storedPhotoCount,
  };
}

function* sendItem(item) {
  const wasDue = getRemainingBackoffMs(item, Date.now()) === 0;
  try {
    return item.status === 'deleted'
      ? { isDeleted: yield call(deleteUpload, item.ticket.id) }
      : { storedTicket: yield call(uploadTicket, item.ticket) };
  } catch (error) {
    return { failure: yield call(describeFailure, error, wasDue) };
  }
}

/** Timers stop while the app is suspended, so a resume and a background run check the clock. */
function* waitUntilStale() {
  while (true) {
    const [action] = yield race([
      take([uploadAdvanced.type, appActivated.type, attemptsForced.type]),
      delay(STALE_ATTEMPT_MS),
    ]);
    const { advancedAtMs } = yield select(selectActiveUpload);
    if (!action || Date.now() - advancedAtMs > STALE_ATTEMPT_MS) {
      return;
    }
  }
}

function* attemptItem(item) {
  yield put(uploadStarted({ ticketId: item.ticket.id, nowMs: Date.now() }));
  const [, outcome] = yield race([
    call(waitUntil, (state) => selectIsAttemptOutdated(state, item)),
    call(sendItem, item),
    call(waitUntilStale),
  ]);
  if (outcome) {
    yield call(applyOutcome, item, outcome);
  }
  yield put(uploadEnded({ isInterrupted: !outcome }));
}

/** The only saga that uploads: one ticket at a time, in the foreground and the background. */
export function* runUploadWorker() {
  while (true) {
    const item = yield select(selectNextItem, Date.now());
    if (item) {
      yield call(attemptItem, item);
    } else {
      const idleTimeMs = yield select(selectIdleTimeMs, Date.now());
      yield idleTimeMs === null
        ? take(WAKE_TRIGGERS)
        : race([take(WAKE_TRIGGERS), delay(idleTimeMs)]);
    }
  }
}
