import { createSlice, nanoid } from '@reduxjs/toolkit';

import { changeReleased, changeRemoved } from '../changes/slice';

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
    builder.addCase(changeReleased, removeUndoToast).addCase(changeRemoved, removeUndoToast),
});

export const { showToast, dismissToast } = toastSlice.actions;

export const selectToast = (state) => state.toast;
