import { call, getContext, put, select } from 'redux-saga/effects';

import { isPastRetention } from '../../domain/loadChanges';
import { requestChanges } from '../feed/sagas';
import { getServerTime } from '../sync/clock';
import { loadsSynced } from './slice';

export function* syncLoads() {
  const api = yield getContext('api');
  const since = yield select((state) => state.loads.syncCursor);
  const { response, isFullSync } = yield call(requestChanges, api.loads.listLoads, since);

  const nowMs = Date.parse(yield call(getServerTime));
  const cachedLoads = yield select((state) => Object.values(state.loads.entities));
  const expiredIds = cachedLoads.filter((load) => isPastRetention(load, nowMs)).map(({ id }) => id);
  yield put(loadsSynced({ ...response, isFullSync, expiredIds }));
}
