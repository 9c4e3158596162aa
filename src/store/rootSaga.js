import { all, call, cancel, fork, take } from 'redux-saga/effects';

import { clearSessionData } from './auth/sagas';
import { sessionEnded, sessionStarted } from './auth/slice';
import { watchChanges } from './changes/sagas';
import { watchDevice } from './device/sagas';
import { watchDrafts } from './drafts/sagas';
import { restartOnError } from './effects';
import { restoreLaunch } from './launch/sagas';
import { runPushChannel } from './messages/pushSagas';
import { runUploadWorker } from './queue/uploadWorker';
import { registerBackgroundTask } from './sync/backgroundSync';
import { runSyncWorkers } from './sync/sagas';

const SESSION_SAGAS = [
  runSyncWorkers,
  runUploadWorker,
  watchChanges,
  watchDrafts,
  runPushChannel,
  registerBackgroundTask,
];

function* runSessions() {
  while (true) {
    yield take(sessionStarted.type);
    const tasks = yield all(SESSION_SAGAS.map((saga) => fork(restartOnError, saga)));
    yield take(sessionEnded.type);
    yield cancel(tasks);
    yield fork(clearSessionData);
  }
}

export function* runRootSaga() {
  yield all([call(watchDevice), call(runSessions), call(restoreLaunch)]);
}
