import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  // The network counts as up until NetInfo reports, so that a launch does not wait for its check.
  initialState: { isNetworkUp: true, isAppActive: false },
  reducers: {
    networkLost: (state) => ({ ...state, isNetworkUp: false }),
    networkRestored: (state) => ({ ...state, isNetworkUp: true }),
    appActivated: (state) => ({ ...state, isAppActive: true }),
    appDeactivated: (state) => ({ ...state, isAppActive: false }),
  },
});

export const { networkLost, networkRestored, appActivated, appDeactivated } = deviceSlice.actions;
