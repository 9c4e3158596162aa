import { createSlice } from '@reduxjs/toolkit';

export const authSlice = createSlice({
  name: 'auth',
  initialState: { session: null, sessionEndNotice: null },
  reducers: {
    /** The payload also carries the driver's stored queue items, drafts and changes. */
    sessionStarted: (state, { payload }) => ({ session: payload.session, sessionEndNotice: null }),

    sessionUpdated(state, { payload: session }) {
      state.session = session;
    },

    /** `errorCode` is the server's reason, and is absent when the driver signed out. */
    sessionEnded: (state, { payload: { errorCode, keptTicketCount } }) => ({
      session: null,
      sessionEndNotice: errorCode ? { errorCode, keptTicketCount } : null,
    }),
  },
});

export const { sessionStarted, sessionUpdated, sessionEnded } = authSlice.actions;
