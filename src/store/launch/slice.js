import { createSlice } from '@reduxjs/toolkit';

export const launchSlice = createSlice({
  name: 'launch',
  initialState: 'restoring',
  reducers: {
    restorationRequested: (status) => (status === 'storageUnreadable' ? 'restoring' : status),
    restorationFailed: () => 'storageUnreadable',
    restorationFinished: () => 'ready',
  },
});

export const { restorationRequested, restorationFailed, restorationFinished } = launchSlice.actions;
