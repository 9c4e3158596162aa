import { call, getContext, put, retry, take } from 'redux-saga/effects';

import { readDriverRecords } from '../auth/sagas';
import { sessionStarted } from '../auth/slice';
import { appActivated } from '../device/slice';
import { callOptional, callStorage, waitUntil } from '../effects';
import { restorationFailed, restorationFinished, restorationRequested } from './slice';

const READ_ATTEMPT_COUNT = 3;
const READ_RETRY_DELAY_MS = 300;

function* restoreSession() {
  const credentialStorage = yield getContext('credentialStorage');
  const session = yield call(callStorage, credentialStorage.readSession);
  const records = session && (yield call(readDriverRecords, session.driver));
  yield call(waitUntil, (state) => state._persist.rehydrated);
  if (session) {
    yield put(sessionStarted({ session, ...records }));
  }
}

function* restoreSessionWithRetries() {
  yield retry(READ_ATTEMPT_COUNT, READ_RETRY_DELAY_MS, restoreSession);
}

/** A failed read is never taken for an empty queue or a sign-out: the launch waits for a retry. */
export function* restoreLaunch() {
  while (!(yield call(callOptional, restoreSessionWithRetries))) {
    yield put(restorationFailed());
    yield take([restorationRequested.type, appActivated.type]);
    yield put(restorationRequested());
  }
  yield put(restorationFinished());
}
