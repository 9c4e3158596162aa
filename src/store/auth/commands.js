import { call, getContext, put, select, spawn } from 'redux-saga/effects';

import { getLanguage } from '../../i18n';
import { CodedError } from '../../services/errors';
import { createCommand, createSessionCommand } from '../createCommand';
import { refreshNetworkState } from '../device/sagas';
import { selectIsNetworkUp } from '../device/selectors';
import { callApi, callOptional, callStorage } from '../effects';
import { discardUnsentTickets } from '../queue/itemSagas';
import { measureClockOffset } from '../sync/clock';
import { readDriverRecords, withSessionLock } from './sagas';
import { selectIsSignedIn, selectToken } from './selectors';
import { sessionEnded, sessionStarted } from './slice';

function* callApiWhenOnline(sendRequest, body) {
  if (!(yield select(selectIsNetworkUp))) {
    yield call(refreshNetworkState);
    throw new CodedError('offline', 'The server is not reachable');
  }
  return yield call(callApi, sendRequest, body);
}

export const signIn = createCommand(
  withSessionLock(function* (credentials) {
    if (yield select(selectIsSignedIn)) {
      return;
    }
    const api = yield getContext('api');
    const credentialStorage = yield getContext('credentialStorage');
    const request = call(callApiWhenOnline, api.auth.logIn, credentials);
    const { token, driver, company, serverTime } = yield call(measureClockOffset, request);

    const records = yield call(readDriverRecords, driver);
    const session = { token, tokenIssuedAt: serverTime, driver, company };
    yield call(callStorage, credentialStorage.writeSession, session);
    yield put(sessionStarted({ session, ...records }));
  }),
);

/** Works offline: the token leaves the device whether or not the server can revoke it. */
export const signOut = createCommand(
  withSessionLock(function* ({ discardTickets }) {
    const token = yield select(selectToken);
    if (!token) {
      return;
    }
    const api = yield getContext('api');
    const credentialStorage = yield getContext('credentialStorage');
    if (discardTickets) {
      yield call(discardUnsentTickets);
    }
    yield call(callStorage, credentialStorage.removeSession);
    yield put(sessionEnded({}));
    yield spawn(callOptional, api.auth.logOut, { token });
  }),
);

export const changePassword = createSessionCommand(function* (passwords) {
  const api = yield getContext('api');
  yield call(callApiWhenOnline, api.auth.changePassword, passwords);
});

export const requestPasswordReset = createCommand(function* (account) {
  const api = yield getContext('api');
  const body = { ...account, language: getLanguage() };
  yield call(callApiWhenOnline, api.auth.requestPasswordReset, body);
});

export const confirmPasswordReset = createCommand(function* (confirmation) {
  const api = yield getContext('api');
  yield call(callApiWhenOnline, api.auth.confirmPasswordReset, confirmation);
});
