import { call, getContext, put, race, select, take } from 'redux-saga/effects';

import { withSessionLock } from '../auth/sagas';
import { selectIsSignedIn } from '../auth/selectors';
import { sessionEnded } from '../auth/slice';
import { createCommand } from '../createCommand';
import { callOptional, waitUntil } from '../effects';
import { selectLaunchStatus } from '../launch/selectors';
import { restorationRequested } from '../launch/slice';
import { notifyAboutUnfinishedEdits } from '../queue/notifications';
import { selectHasUploadWork } from '../queue/selectors';
import { attemptsForced } from '../queue/slice';
import { syncAllResources } from './sagas';

export function* registerBackgroundTask() {
  const { backgroundTask } = yield getContext('adapters');
  yield call(callOptional, backgroundTask.register);
}

function* syncAndUpload() {
  // NetInfo's state is as old as the suspension, so the attempts do not depend on it.
  yield put(attemptsForced());
  yield call(notifyAboutUnfinishedEdits);
  const errors = yield call(syncAllResources);
  yield call(waitUntil, (state) => !selectHasUploadWork(state, Date.now()));
  return errors.length === 0;
}

/**
 * The background task. It needs no UI, and leaves the uploads to the session's one upload worker,
 * so it cannot overlap with the foreground. Its value is whether the sync succeeded.
 */
export const runBackgroundSync = createCommand(function* () {
  yield put(restorationRequested());
  yield call(waitUntil, (state) => selectLaunchStatus(state) !== 'restoring');
  if (!(yield select(selectIsSignedIn))) {
    return (yield select(selectLaunchStatus)) === 'ready';
  }
  const { hasSucceeded } = yield race({
    ended: take(sessionEnded.type),
    hasSucceeded: call(syncAndUpload),
  });
  // After a 401, the lock waits for clearSessionData, which tells the driver.
  yield call(withSessionLock(yield getContext('flushCache')));
  return Boolean(hasSucceeded);
});
