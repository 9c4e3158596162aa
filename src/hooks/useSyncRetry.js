import { useDispatch } from 'react-redux';

import { syncNow } from '../store/sync/commands';
import { showToast } from '../store/toast/slice';
import { useCommand } from './useCommand';

/**
 * Returns `[retrySync, isSyncing]` for a button. Without signal a sync fails before its spinner is
 * visible, so a failure shows a toast. `retrySync` resolves to true after a success.
 */
export function useSyncRetry() {
  const dispatch = useDispatch();
  const [runSync, isSyncing] = useCommand(syncNow);

  async function retrySync() {
    const { errorCode } = await runSync();
    if (errorCode && errorCode !== 'session_ended') {
      dispatch(showToast({ errorCode, tone: 'error' }));
    }
    return !errorCode;
  }

  return [retrySync, isSyncing];
}
