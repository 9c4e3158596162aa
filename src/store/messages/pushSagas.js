import { all, call, getContext, put, select, take } from 'redux-saga/effects';

import { getLanguage } from '../../i18n';
import { selectDriver, selectToken } from '../auth/selectors';
import { selectIsAppActive } from '../device/selectors';
import { appActivated, networkRestored } from '../device/slice';
import { callApi, callOptional, waitUntil, watchEvents } from '../effects';
import { syncRequested } from '../sync/slice';
import { getChannelName } from './notifications';
import { addReadMarks } from './sagas';
import { notificationTapped } from './slice';

const RECONNECT_TRIGGERS = [appActivated.type, networkRestored.type];

function* handleServerEvent({ type }) {
  if (type === 'ready') {
    yield put(syncRequested());
  } else {
    // After 'unauthorized', the profile request brings the 401 with its reason.
    yield put(syncRequested([type === 'unauthorized' ? 'profile' : type]));
  }
}

function* handleTap({ driverId, messageId, loadId, ticketId }) {
  if (driverId === (yield select(selectDriver)).id) {
    yield put(notificationTapped({ loadId, ticketId }));
    if (messageId) {
      yield call(callOptional, addReadMarks, [messageId]);
    }
  }
}

/** A suspension or a change of network can leave a socket dead but open, so it is replaced. */
function* keepConnected(pushChannel) {
  try {
    while (true) {
      pushChannel.connect(yield select(selectToken));
      yield take(RECONNECT_TRIGGERS);
    }
  } finally {
    pushChannel.disconnect();
  }
}

function* sendRegistration(pushChannel) {
  const api = yield getContext('api');
  const pushToken = yield call(pushChannel.register, { channelName: getChannelName() });
  yield call(callApi, api.messages.registerDevice, { pushToken, language: getLanguage() });
}

function* registerDevice(pushChannel) {
  while (!(yield call(callOptional, sendRegistration, pushChannel))) {
    yield take(RECONNECT_TRIGGERS);
  }
}

export function* runPushChannel() {
  const { pushChannel } = yield getContext('adapters');
  // A background launch opens no socket and shows no permission prompt.
  yield call(waitUntil, selectIsAppActive);
  yield all([
    call(watchEvents, pushChannel.onMessage, handleServerEvent),
    call(watchEvents, pushChannel.onTap, handleTap),
    call(keepConnected, pushChannel),
    call(registerDevice, pushChannel),
  ]);
}
