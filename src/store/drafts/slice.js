import { createSlice } from '@reduxjs/toolkit';

import { sessionStarted } from '../auth/slice';

function changeDraft(drafts, ticketId, applyChange) {
  // A field can report its last value after Submit has removed the draft.
  if (drafts[ticketId]) {
    applyChange(drafts[ticketId]);
    drafts[ticketId].isChanged = true;
  }
}

/** Drafts by ticket id. Only the fields of a Draft (domain/drafts.js) are stored. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftCreated(drafts, { payload: draft }) {
      const photoDownloadStatus = null;
      drafts[draft.ticketId] = { ...draft, isOpen: true, isChanged: false, photoDownloadStatus };
    },

    /** Sets fields without counting as the driver's change. */
    draftPatched(drafts, { payload: { ticketId, ...fields } }) {
      if (drafts[ticketId]) {
        Object.assign(drafts[ticketId], fields);
      }
    },

    draftChanged(drafts, { payload: { ticketId, ...fields } }) {
      changeDraft(drafts, ticketId, (draft) => Object.assign(draft, fields));
    },

    updateDraftValues(drafts, { payload: { ticketId, values } }) {
      changeDraft(drafts, ticketId, (draft) => Object.assign(draft.values, values));
    },

    draftRemoved(drafts, { payload: ticketId }) {
      delete drafts[ticketId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (state, { payload: { drafts } }) =>
      Object.fromEntries(
        drafts.map((draft) => [
          draft.ticketId,
          { ...draft, isOpen: false, isChanged: true, photoDownloadStatus: null },
        ]),
      ),
    ),
});

export const { draftCreated, draftPatched, draftChanged, updateDraftValues, draftRemoved } =
  draftsSlice.actions;
