import { createSlice } from '@reduxjs/toolkit';

import { sessionStarted } from '../auth/slice';

/**
 * Load status changes and read marks that wait to sync, oldest first. A change is
 * `{ id, sequenceNumber, changedAt }` plus `{ type: 'loadStatus', loadId, status }` or
 * `{ type: 'messageRead', messageIds }`.
 */
export const changesSlice = createSlice({
  name: 'changes',
  initialState: { pending: [], undoableIds: {} },
  reducers: {
    changeAdded(state, { payload: { change, isUndoable } }) {
      state.pending.push(change);
      state.undoableIds[change.id] = isUndoable;
    },
    changeReleased(state, { payload: changeId }) {
      delete state.undoableIds[changeId];
    },
    changeRemoved(state, { payload: changeId }) {
      state.pending = state.pending.filter((change) => change.id !== changeId);
      delete state.undoableIds[changeId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (state, { payload: { changes } }) => ({
      pending: [...changes].sort((first, second) => first.sequenceNumber - second.sequenceNumber),
      undoableIds: {},
    })),
});

export const { changeAdded, changeReleased, changeRemoved } = changesSlice.actions;
