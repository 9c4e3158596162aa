import { all, call, getContext, put, select, spawn } from 'redux-saga/effects';

import { callOptional, watchEvents } from '../effects';
import { selectIsAppActive, selectIsNetworkUp } from './selectors';
import { appActivated, appDeactivated, networkLost, networkRestored } from './slice';

function* updateNetworkState(isUp) {
  if (isUp !== (yield select(selectIsNetworkUp))) {
    yield put(isUp ? networkRestored() : networkLost());
  }
}

function* updateAppState(isActive) {
  if (isActive !== (yield select(selectIsAppActive))) {
    yield put(isActive ? appActivated() : appDeactivated());
    if (isActive) {
      // NetInfo's polling stops while the app is suspended, so its last result may be hours old.
      yield call(refreshNetworkState);
    }
  }
}

export function* refreshNetworkState() {
  const { network } = yield getContext('adapters');
  yield spawn(callOptional, network.refresh);
}

export function* watchDevice() {
  const { appState, network } = yield getContext('adapters');
  yield all([
    call(watchEvents, network.subscribe, updateNetworkState),
    call(watchEvents, appState.subscribe, updateAppState),
    appState.isActive() && put(appActivated()),
  ]);
}
