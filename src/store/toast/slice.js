import { createSlice, nanoid } from '@reduxjs/toolkit';

import { changeReleased, changeRemoved } from '../changes/slice';
import { draftCreated } from '../drafts/slice';

function removeUndoToast(toast, { payload: changeId }) {
  return toast?.undoChangeId === changeId ? null : toast;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    /** The payload has a `tone`, and either `textKey` with `params`, or `errorCode`. */
    showToast: {
      prepare: (toast) => ({ payload: { ...toast, id: nanoid() } }),
      reducer: (toast, { payload }) => payload,
    },
    dismissToast: (toast, { payload: id }) => (toast?.id === id ? null : toast),
  },
  extraReducers: (builder) =>
    builder
      .addCase(changeReleased, removeUndoToast)
      .addCase(changeRemoved, removeUndoToast)
      // Over the next ticket's form, the previous ticket's "Queued" would be misread.
      .addCase(draftCreated, (toast) => (toast?.textKey === 'sync.queued' ? null : toast)),
});

export const { showToast, dismissToast } = toastSlice.actions;

export const selectToast = (state) => state.toast;
