import { call, put, select } from 'redux-saga/effects';

import { callApi, withLock } from '../effects';
import { getQueryKey } from './reducers';
import { hasOlderRows } from './selectors';

const PAGE_SIZE = 100;

/** Requests the changes after `since`, or everything if there is no cursor or it is refused. */
export function* requestChanges(listRows, since, params) {
  try {
    const response = yield call(callApi, listRows, { ...params, since });
    return { response, isFullSync: !since };
  } catch (error) {
    if (since && error.code === 'invalid_cursor') {
      return yield call(requestChanges, listRows, null, params);
    }
    throw error;
  }
}

export function* syncFeed(slice, listRows) {
  let hasMoreChanges = true;
  while (hasMoreChanges) {
    const since = yield select((state) => state[slice.name].syncCursor);
    const { response, isFullSync } = yield call(requestChanges, listRows, since, {
      limit: PAGE_SIZE,
    });
    const { fullSyncReceived, deltaReceived } = slice.actions;
    yield put(isFullSync ? fullSyncReceived(response) : deltaReceived(response));
    // A full sync replaces the rows, so a delta follows for what an upload added meanwhile.
    hasMoreChanges = isFullSync || response.hasMoreChanges;
  }
}

function* requestNextPage(slice, listRows, query) {
  const feed = yield select((state) => state[slice.name]);
  if (hasOlderRows(feed, query)) {
    const queryKey = getQueryKey(query);
    const cursor = feed.paging[queryKey]?.nextCursor;
    const page = yield call(callApi, listRows, { ...query, cursor, limit: PAGE_SIZE });
    yield put(slice.actions.pageReceived({ queryKey, page }));
  }
}

/** Shares the sync's lock, so that a page is never older than the cursor stored beside it. */
export function* fetchNextPage(slice, listRows, query) {
  yield call(withLock, slice.name, requestNextPage, slice, listRows, query);
}
