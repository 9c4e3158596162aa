import { call, getContext, put, select } from 'redux-saga/effects';

import { getRouteKey } from '../../domain/loadChanges';
import { addChange } from '../changes/sagas';
import { createSessionCommand } from '../createCommand';
import { callApi } from '../effects';
import { showToast } from '../toast/slice';
import { selectLoadById, selectRouteEstimate } from './selectors';
import { loadReceived, routeEstimateReceived, unlistedLoadRemoved } from './slice';

const REMOVAL_REASONS = { load_cancelled: 'cancelled', load_reassigned: 'reassigned' };
const STATUS_TOAST_KEYS = { loaded: 'sync.markedLoaded', delivered: 'sync.markedDelivered' };

export const fetchLoad = createSessionCommand(function* ({ loadId }) {
  const api = yield getContext('api');
  try {
    yield put(loadReceived(yield call(callApi, api.loads.getLoad, loadId)));
  } catch (error) {
    if (error.code in REMOVAL_REASONS) {
      yield put(unlistedLoadRemoved({ loadId, reason: REMOVAL_REASONS[error.code] }));
    }
    throw error;
  }
});

export const fetchRouteEstimate = createSessionCommand(function* ({ loadId }) {
  const load = yield select(selectLoadById, loadId);
  if (load && !(yield select(selectRouteEstimate, loadId))) {
    const api = yield getContext('api');
    const { distanceKm, durationMin } = yield call(callApi, api.loads.getRouteEstimate, loadId);
    const fetchedAt = new Date().toISOString();
    const routeKey = getRouteKey(load);
    yield put(routeEstimateReceived({ loadId, routeKey, distanceKm, durationMin, fetchedAt }));
  }
});

export const changeLoadStatus = createSessionCommand(function* ({ loadId, status }) {
  try {
    const undoChangeId = yield call(
      addChange,
      { type: 'loadStatus', loadId, status },
      { isUndoable: true },
    );
    yield put(showToast({ textKey: STATUS_TOAST_KEYS[status], tone: 'success', undoChangeId }));
  } catch (error) {
    yield put(showToast({ errorCode: error.code, tone: 'error' }));
    throw error;
  }
});
