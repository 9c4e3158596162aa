import { getQueryKey, UNFILTERED_QUERY_KEY } from './reducers';

/**
 * Returns the time from which the cache holds every row of `query`: -Infinity when it holds them
 * all, and null when that is unknown. The unfiltered pages cover every query.
 */
function getCompleteSinceMs(paging, query) {
  const times = [paging[UNFILTERED_QUERY_KEY], paging[getQueryKey(query)]]
    .filter(Boolean)
    .map(({ oldestTimeMs }) => oldestTimeMs ?? -Infinity);
  return times.length > 0 ? Math.min(...times) : null;
}

export function hasOlderRows({ paging, isSynced }, query) {
  return isSynced && getCompleteSinceMs(paging, query) !== -Infinity;
}

/** A list hides older rows, such as one that a delta brought, because a gap precedes them. */
export function getOldestListedTimeMs(paging, query) {
  return getCompleteSinceMs(paging, query) ?? -Infinity;
}
