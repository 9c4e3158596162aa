import { buffers, channel, eventChannel } from 'redux-saga';
import { call, cancelled, delay, getContext, put, select, take } from 'redux-saga/effects';

import { ApiError, CodedError } from '../services/errors';
import { reportError } from '../services/reportError';
import { selectToken } from './auth/selectors';
import { sessionEnded } from './auth/slice';

const LOCK_PERMIT = 'permit';
const RESTART_DELAY_MS = 30_000;

/** Runs `saga` while no other saga holds the lock `lockName`. Waiters run in order of arrival. */
export function* withLock(lockName, saga, ...args) {
  const locks = yield getContext('locks');
  if (!locks.has(lockName)) {
    locks.set(lockName, channel());
    locks.get(lockName).put(LOCK_PERMIT);
  }
  yield take(locks.get(lockName));
  try {
    return yield call(saga, ...args);
  } finally {
    yield put(locks.get(lockName), LOCK_PERMIT);
  }
}

/**
 * Calls a request function with the session's token. Cancelling the saga aborts the request, so a
 * reply or a 401 for an ended session never reaches the store.
 */
export function* callApi(sendRequest, ...args) {
  const token = yield select(selectToken);
  const abortController = new AbortController();
  try {
    return yield call(sendRequest, { token, signal: abortController.signal }, ...args);
  } catch (error) {
    if (token && error instanceof ApiError && error.status === 401) {
      yield put(sessionEnded({ errorCode: error.code }));
    }
    throw error;
  } finally {
    if (yield cancelled()) {
      abortController.abort();
    }
  }
}

/** Calls a storage function, and turns its failure into the code 'storage_failed'. */
export function* callStorage(operation, ...args) {
  try {
    return yield call(operation, ...args);
  } catch (cause) {
    reportError(cause);
    throw new CodedError('storage_failed', cause.message, { cause, isRetryable: true });
  }
}

/** For work whose failure loses nothing: reports the failure, and returns whether it succeeded. */
export function* callOptional(operation, ...args) {
  try {
    yield call(operation, ...args);
    return true;
  } catch (error) {
    if (!(error instanceof CodedError)) {
      reportError(error);
    }
    return false;
  }
}

/** Keeps an endless saga running, so that one defect does not stop uploads until a relaunch. */
export function* restartOnError(saga, ...args) {
  while (!(yield call(callOptional, saga, ...args))) {
    yield delay(RESTART_DELAY_MS);
  }
}

/** Runs `handleEvent` for each value of an adapter's subscription, until it is cancelled. */
export function* watchEvents(subscribe, handleEvent) {
  const events = eventChannel((emit) => subscribe((value) => emit({ value })), buffers.expanding());
  try {
    while (true) {
      const { value } = yield take(events);
      yield call(handleEvent, value);
    }
  } finally {
    events.close();
  }
}

/** Returns once `selector` gives a truthy value. */
export function* waitUntil(selector) {
  while (!(yield select(selector))) {
    yield take('*');
  }
}
