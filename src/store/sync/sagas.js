import { buffers } from 'redux-saga';
import { actionChannel, all, call, delay, put, race, select, take } from 'redux-saga/effects';

import { getRetryDelayMs } from '../../domain/queue';
import { CodedError } from '../../services/errors';
import { syncProfile } from '../auth/sagas';
import { sendChanges } from '../changes/sagas';
import { selectIsNetworkUp } from '../device/selectors';
import { appActivated, networkRestored } from '../device/slice';
import { withLock } from '../effects';
import { syncLoads } from '../loads/sagas';
import { syncMessages } from '../messages/sagas';
import { syncTickets } from '../tickets/sagas';
import { syncFailed, syncRequested, syncSucceeded } from './slice';

const SYNC_SAGAS = {
  changes: sendChanges,
  loads: syncLoads,
  messages: syncMessages,
  profile: syncProfile,
  tickets: syncTickets,
};

const RESOURCES = Object.keys(SYNC_SAGAS);

/** Returns the failure, or null. */
function* syncResource(resource) {
  try {
    yield call(withLock, resource, SYNC_SAGAS[resource]);
    yield put(syncSucceeded({ resource, syncedAt: new Date().toISOString() }));
    return null;
  } catch (error) {
    if (!(error instanceof CodedError)) {
      throw error;
    }
    yield put(syncFailed({ resource, isRetryable: error.isRetryable }));
    return error;
  }
}

/** Syncs every resource regardless of NetInfo, and returns the failures. */
export function* syncAllResources() {
  const results = yield all(RESOURCES.map((resource) => call(syncResource, resource)));
  return results.filter(Boolean);
}

function isSyncTrigger(action, resource) {
  return syncRequested.match(action)
    ? action.payload === undefined || action.payload.includes(resource)
    : networkRestored.match(action) || appActivated.match(action);
}

function* runSyncWorker(resource) {
  // Triggers that arrive during a sync collapse into one more sync.
  const triggers = yield actionChannel(
    (action) => isSyncTrigger(action, resource),
    buffers.sliding(1),
  );
  try {
    let failureCount = 0;
    while (true) {
      const isNetworkUp = yield select(selectIsNetworkUp);
      const error = isNetworkUp ? yield call(syncResource, resource) : null;
      failureCount = error?.isRetryable ? failureCount + 1 : 0;
      yield failureCount > 0
        ? race([take(triggers), delay(getRetryDelayMs(failureCount))])
        : take(triggers);
    }
  } finally {
    triggers.close();
  }
}

export function* runSyncWorkers() {
  yield all(RESOURCES.map((resource) => call(runSyncWorker, resource)));
}
