import { select } from 'redux-saga/effects';

/** The device's time, corrected by its last known offset to the server's clock. */
export function* getServerTime() {
  const clockOffsetMs = yield select((state) => state.preferences.clockOffsetMs);
  return new Date(Date.now() + clockOffsetMs).toISOString();
}
