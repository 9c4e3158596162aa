import { selectIsNetworkUp } from '../device/selectors';

export const selectLastSyncedAt = (state) => state.cache.lastSyncedAt;

/** The last sync of the loads overrides NetInfo, which can be wrong in both directions. */
export function selectIsOnline(state) {
  const outcome = state.sync.outcomes.loads;
  return outcome ? outcome !== 'unreachable' : selectIsNetworkUp(state);
}

/** @returns {'loading' | 'failed' | 'ready'} */
export function selectSyncStatus(state, resource) {
  if (state[resource].isSynced) {
    return 'ready';
  }
  return state.sync.outcomes[resource] || !selectIsNetworkUp(state) ? 'failed' : 'loading';
}
