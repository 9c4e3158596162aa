/**
 * A feed is a newest-first server list that the app pages backwards and syncs by cursor: tickets
 * and messages. `paging` holds, for each query, the cursor of its next page and the time of the
 * oldest row that it has loaded.
 */

export function getQueryKey({ status, searchText, loadId }) {
  return JSON.stringify([status ?? null, searchText?.trim() || null, loadId ?? null]);
}

export const UNFILTERED_QUERY_KEY = getQueryKey({});

export const INITIAL_FEED = { entities: {}, paging: {}, syncCursor: null, isSynced: false };

/** `isOutdated(received, cached)` detects a row from an out-of-order response. */
export function createFeedReducers({ getTimestamp, isOutdated }) {
  function addRows(feed, rows) {
    for (const row of rows) {
      const cachedRow = feed.entities[row.id];
      if (!cachedRow || !isOutdated(row, cachedRow)) {
        feed.entities[row.id] = row;
      }
    }
  }

  function addPage(feed, queryKey, { items, nextCursor }) {
    addRows(feed, items);
    const oldestTimeMs = nextCursor ? Date.parse(getTimestamp(items[items.length - 1])) : null;
    feed.paging[queryKey] = { nextCursor, oldestTimeMs };
  }

  return {
    rowsReceived(feed, { payload: rows }) {
      addRows(feed, rows);
    },

    pageReceived(feed, { payload: { queryKey, page } }) {
      addPage(feed, queryKey, page);
    },

    /** The new cursor covers no earlier change, so rows that the page lacks cannot be kept. */
    fullSyncReceived(feed, { payload: page }) {
      const syncedFeed = { entities: {}, paging: {}, syncCursor: page.syncCursor, isSynced: true };
      addPage(syncedFeed, UNFILTERED_QUERY_KEY, page);
      return syncedFeed;
    },

    deltaReceived(feed, { payload: { items, syncCursor } }) {
      addRows(feed, items);
      feed.syncCursor = syncCursor;
    },
  };
}
