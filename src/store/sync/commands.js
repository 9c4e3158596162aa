import { call, put } from 'redux-saga/effects';

import { createSessionCommand } from '../createCommand';
import { refreshNetworkState } from '../device/sagas';
import { attemptsForced } from '../queue/slice';
import { showToast } from '../toast/slice';
import { syncAllResources } from './sagas';

/** Pull to refresh and Sync now. It starts the uploads but does not wait for them. */
export const syncNow = createSessionCommand(function* () {
  yield put(attemptsForced());
  yield call(refreshNetworkState);
  const errors = yield call(syncAllResources);
  const refusal = errors.find((error) => !error.isRetryable);
  if (refusal) {
    yield put(showToast({ errorCode: refusal.code, tone: 'error' }));
  }
  if (errors.length > 0) {
    throw refusal ?? errors[0];
  }
});
