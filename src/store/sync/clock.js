import { put, select } from 'redux-saga/effects';

import { REQUEST_TIMEOUT_MS } from '../../services/apiClient';
import { clockOffsetMeasured } from './slice';

/** Runs `requestEffect`, whose response has `serverTime`, and returns the response. */
export function* measureClockOffset(requestEffect) {
  const startedAtMs = Date.now();
  const response = yield requestEffect;
  // After a longer time, the app was suspended while the response waited, and its time is old.
  if (Date.now() - startedAtMs <= REQUEST_TIMEOUT_MS) {
    yield put(clockOffsetMeasured(Date.parse(response.serverTime) - Date.now()));
  }
  return response;
}

/** The device's time, corrected by its last known offset to the server's clock. */
export function* getServerTime() {
  const clockOffsetMs = yield select((state) => state.preferences.clockOffsetMs);
  return new Date(Date.now() + clockOffsetMs).toISOString();
}
