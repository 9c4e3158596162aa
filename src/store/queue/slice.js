import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { sessionStarted } from '../auth/slice';
import { appActivated, networkRestored } from '../device/slice';

/**
 * A request makes a ticket due before its backoff has passed. An 'early' one waits for the
 * network; a 'forced' one does not.
 */
function requestAttempts(state, request, ticketIds = Object.keys(state.items)) {
  for (const ticketId of ticketIds) {
    state.attemptRequests[ticketId] =
      state.attemptRequests[ticketId] === 'forced' ? 'forced' : request;
  }
}

/** `items` mirrors recordStorage; the rest lasts only as long as the process. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: {
    items: {},
    attemptRequests: {},
    activeUpload: null,
    attemptNumber: 0,
    lastAttemptNumbers: {},
  },
  reducers: {
    itemSaved(state, { payload: item }) {
      state.items[item.ticket.id] = item;
    },

    itemRemoved(state, { payload: ticketId }) {
      delete state.items[ticketId];
      delete state.attemptRequests[ticketId];
      delete state.lastAttemptNumbers[ticketId];
    },

    /** The payload lists ticket ids; without one, it applies to every ticket. */
    attemptsForced(state, { payload: ticketIds }) {
      requestAttempts(state, 'forced', ticketIds);
    },

    serverFoundUnreachable(state) {
      for (const [ticketId, request] of Object.entries(state.attemptRequests)) {
        state.attemptRequests[ticketId] = request === 'forced' ? 'early' : request;
      }
    },

    uploadStarted(state, { payload: { ticketId, nowMs } }) {
      delete state.attemptRequests[ticketId];
      state.attemptNumber += 1;
      state.lastAttemptNumbers[ticketId] = state.attemptNumber;
      state.activeUpload = { ticketId, storedPhotoCount: 0, photoFraction: 0, advancedAtMs: nowMs };
    },

    uploadAdvanced(state, { payload: { storedPhotoCount, nowMs } }) {
      Object.assign(state.activeUpload, {
        storedPhotoCount,
        photoFraction: 0,
        advancedAtMs: nowMs,
      });
    },

    photoProgressed(state, { payload: photoFraction }) {
      state.activeUpload.photoFraction = photoFraction;
    },

    uploadEnded(state, { payload: { isInterrupted } }) {
      if (isInterrupted) {
        requestAttempts(state, 'early', [state.activeUpload.ticketId]);
      }
      state.activeUpload = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { queueItems } }) => {
        state.items = Object.fromEntries(queueItems.map((item) => [item.ticket.id, item]));
      })
      .addMatcher(isAnyOf(sessionStarted, networkRestored, appActivated), (state) =>
        requestAttempts(state, 'early'),
      ),
});

export const {
  itemSaved,
  itemRemoved,
  attemptsForced,
  serverFoundUnreachable,
  uploadStarted,
  uploadAdvanced,
  photoProgressed,
  uploadEnded,
} = queueSlice.actions;
