import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: null,
  reducers: {
    /** The payload also carries the driver's stored queue items, drafts and changes. */
    sessionStarted: (session, { payload }) => payload.session,
    sessionUpdated: (session, { payload }) => payload,
    /** The payload's `errorCode` is the server's reason, and is absent after a sign-out. */
    sessionEnded: () => null,
  },
});

export const { sessionStarted, sessionUpdated, sessionEnded } = sessionSlice.actions;

/** Persisted, because a session can end in the background, with no screen to show the reason. */
export const sessionEndNoticeSlice = createSlice({
  name: 'sessionEndNotice',
  initialState: null,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, () => null)
      .addCase(sessionEnded, (notice, { payload: { errorCode, keptTicketCount } }) =>
        errorCode ? { errorCode, keptTicketCount } : null,
      ),
});
