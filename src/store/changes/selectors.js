export const selectChanges = (state) => state.changes.pending;

export const selectIsUndoable = (state, changeId) => Boolean(state.changes.undoableIds[changeId]);

/** Changes go out in order, so one that can still be undone holds back those after it. */
export function selectNextChange(state) {
  const [change] = selectChanges(state);
  return change && !selectIsUndoable(state, change.id) ? change : undefined;
}

export const selectHasUnsentLoadStatus = (state) =>
  selectChanges(state).some((change) => change.type === 'loadStatus');
