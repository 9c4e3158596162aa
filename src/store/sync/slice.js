import { createAction, createSlice } from '@reduxjs/toolkit';

import { sessionStarted } from '../auth/slice';
import { networkLost } from '../device/slice';

/** The payload lists resource names (see SYNC_SAGAS); without one, every resource syncs. */
export const syncRequested = createAction('sync/requested');

/** The outcome of each resource's last sync. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState: { outcomes: {} },
  reducers: {
    syncSucceeded(state, { payload: { resource } }) {
      state.outcomes[resource] = 'succeeded';
    },
    syncFailed(state, { payload: { resource, isRetryable } }) {
      state.outcomes[resource] = isRetryable ? 'unreachable' : 'refused';
    },
  },
  extraReducers: (builder) => builder.addCase(networkLost, () => ({ outcomes: {} })),
});

export const { syncSucceeded, syncFailed } = syncSlice.actions;

/** The driver id and the last sync time of the persisted slices. */
export const cacheSlice = createSlice({
  name: 'cache',
  initialState: { driverId: null, lastSyncedAt: null },
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state.driverId = payload.session.driver.id;
      })
      .addCase(syncSucceeded, (state, { payload }) => {
        if (payload.resource === 'loads') {
          state.lastSyncedAt = payload.syncedAt;
        }
      }),
});

/** Device-level state, which a sign-out does not reset. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { companyCode: '', clockOffsetMs: 0 },
  reducers: {
    clockOffsetMeasured(state, { payload: clockOffsetMs }) {
      state.clockOffsetMs = clockOffsetMs;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (state, { payload }) => {
      state.companyCode = payload.session.company.code;
    }),
});

export const { clockOffsetMeasured } = preferencesSlice.actions;
