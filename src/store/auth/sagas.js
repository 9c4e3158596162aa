import { all, call, getContext, put, select } from 'redux-saga/effects';

import { findOrphanedPhotos, restoreDriverRecords } from '../../domain/recovery';
import { translate } from '../../i18n';
import { selectIsAppActive } from '../device/selectors';
import { callApi, callOptional, callStorage, withLock } from '../effects';
import { displayNotification } from '../messages/notifications';
import { measureClockOffset } from '../sync/clock';
import { selectSession, selectSessionEndNotice } from './selectors';
import { sessionUpdated } from './slice';

const TOKEN_RENEWAL_INTERVAL_MS = 24 * 60 * 60_000;

/** Orders writes to the secure store, so that a late write cannot restore an ended session. */
export function withSessionLock(saga) {
  return (...args) => withLock('session', saga, ...args);
}

/** Reads a driver's stored records. It runs before the session starts, while nothing writes. */
export function* readDriverRecords(driver) {
  const { photoFiles } = yield getContext('adapters');
  const recordStorage = yield getContext('recordStorage');
  const [entries, photoFileNames] = yield all([
    call(callStorage, recordStorage.readEntries),
    call(callStorage, photoFiles.listPhotos),
  ]);

  for (const fileName of findOrphanedPhotos({ entries, photoFileNames })) {
    yield call(callOptional, photoFiles.deletePhoto, fileName);
  }
  return restoreDriverRecords({ entries, photoFileNames, driver, now: new Date().toISOString() });
}

const updateSession = withSessionLock(function* (updatedFields) {
  const session = yield select(selectSession);
  const updatedSession = { ...session, ...updatedFields };
  if (JSON.stringify(updatedSession) !== JSON.stringify(session)) {
    const credentialStorage = yield getContext('credentialStorage');
    yield put(sessionUpdated(updatedSession));
    // If this fails, the stored token is still valid, and is renewed after the next launch.
    yield call(callOptional, credentialStorage.writeSession, updatedSession);
  }
});

export function* syncProfile() {
  const api = yield getContext('api');
  const request = call(callApi, api.auth.getProfile);
  const { driver, company, serverTime } = yield call(measureClockOffset, request);
  yield call(updateSession, { driver, company });

  const { tokenIssuedAt } = yield select(selectSession);
  if (Date.parse(serverTime) - Date.parse(tokenIssuedAt) > TOKEN_RENEWAL_INTERVAL_MS) {
    const { token } = yield call(callApi, api.auth.renewToken);
    yield call(updateSession, { token, tokenIssuedAt: serverTime });
  }
}

/** Removes what the next driver must not see. Queued tickets stay, under their driver's id. */
export const clearSessionData = withSessionLock(function* () {
  const { imageCache, pushChannel } = yield getContext('adapters');
  const credentialStorage = yield getContext('credentialStorage');
  const flushCache = yield getContext('flushCache');
  const operations = [
    credentialStorage.removeSession,
    flushCache,
    imageCache.clear,
    pushChannel.dismissNotifications,
  ];
  yield all(operations.map((operation) => call(callOptional, operation)));

  const count = (yield select(selectSessionEndNotice))?.keptTicketCount;
  if (count > 0 && !(yield select(selectIsAppActive))) {
    const title = translate('sync.signedOut');
    const body = translate('sync.signInToSend', { count });
    yield call(displayNotification, { id: 'session-ended', title, body, target: {} });
  }
});
