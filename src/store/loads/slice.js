import { createSlice } from '@reduxjs/toolkit';

import { isOlderVersion } from '../../domain/versions';

function getNewerLoad(received, cached) {
  return cached && isOlderVersion(received, cached) ? cached : received;
}

export const loadsSlice = createSlice({
  name: 'loads',
  initialState: {
    entities: {},
    syncCursor: null,
    isSynced: false,
    // Removed or separately fetched loads, which Load Detail can show but the list does not.
    unlistedLoads: {},
    removals: {},
    routeEstimates: {},
  },
  reducers: {
    loadsSynced(state, { payload: { items, removed, syncCursor, isFullSync, expiredIds } }) {
      const cachedLoads = state.entities;
      if (isFullSync) {
        state.entities = {};
      }
      for (const loadId of expiredIds) {
        delete state.entities[loadId];
      }
      for (const load of items) {
        state.entities[load.id] = getNewerLoad(load, cachedLoads[load.id]);
        delete state.removals[load.id];
      }
      for (const { id, reason, cancelReason } of removed) {
        state.removals[id] = { reason, cancelReason };
        state.unlistedLoads[id] = state.entities[id] ?? state.unlistedLoads[id];
        delete state.entities[id];
      }
      state.syncCursor = syncCursor;
      state.isSynced = true;
    },

    /** Only a sync adds to the list or removes from it, so it stays consistent with syncCursor. */
    loadReceived(state, { payload: load }) {
      const loads = load.id in state.entities ? state.entities : state.unlistedLoads;
      loads[load.id] = getNewerLoad(load, loads[load.id]);
    },

    unlistedLoadRemoved(state, { payload: { loadId, reason } }) {
      if (!(loadId in state.entities)) {
        state.removals[loadId] ??= { reason, cancelReason: null };
      }
    },

    routeEstimateReceived(state, { payload: { loadId, ...estimate } }) {
      state.routeEstimates[loadId] = estimate;
    },
  },
});

export const { loadsSynced, loadReceived, unlistedLoadRemoved, routeEstimateReceived } =
  loadsSlice.actions;
