import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectLastSyncedAt } from '../../store/sync/selectors';

/** A shorter list may not fill the screen, and then the driver cannot scroll to request more. */
const MIN_ITEM_COUNT = 20;

/**
 * Calls `fetchOlderPage` while the list is short or scrolled to its end. It repeats until
 * `itemCount` grows, because a page may hold only items that were already cached.
 * After a failure it waits for `retryFetch` or the next successful sync.
 */
export function useOlderPages({ itemCount, canFetch, fetchOlderPage }) {
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const [itemCountAtEnd, setItemCountAtEnd] = useState(null);
  const [fetchedPageCount, setFetchedPageCount] = useState(0);
  const [errorCode, setErrorCode] = useState(null);

  const [previousSyncedAt, setPreviousSyncedAt] = useState(lastSyncedAt);
  if (lastSyncedAt !== previousSyncedAt) {
    setPreviousSyncedAt(lastSyncedAt);
    setErrorCode(null);
  }

  const isAtEnd = itemCount < MIN_ITEM_COUNT || itemCount === itemCountAtEnd;
  const isPageNeeded = canFetch && isAtEnd && !errorCode;

  useEffect(() => {
    if (!isPageNeeded) {
      return;
    }
    fetchOlderPage().then((result) => {
      if (result.errorCode) {
        setErrorCode(result.errorCode);
      } else {
        setFetchedPageCount((count) => count + 1);
      }
    });
  }, [isPageNeeded, fetchedPageCount, fetchOlderPage]);

  return {
    errorCode,
    handleEndReached: () => setItemCountAtEnd(itemCount),
    retryFetch: () => setErrorCode(null),
  };
}
