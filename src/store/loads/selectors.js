import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { applyStatusChange, getRouteKey } from '../../domain/loadChanges';
import { selectChanges } from '../changes/selectors';

const applyMemoizedStatusChange = weakMapMemoize(applyStatusChange);

function applyPendingChanges(load, changes) {
  return changes
    .filter((change) => change.loadId === load.id)
    .reduce((changedLoad, change) => applyMemoizedStatusChange(changedLoad, change), load);
}

export const selectLoads = createSelector(
  [(state) => state.loads.entities, selectChanges],
  (loads, changes) =>
    Object.values(loads)
      .map((load) => applyPendingChanges(load, changes))
      .sort((first, second) => Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt)),
);

export function selectLoadById(state, loadId) {
  const load = state.loads.entities[loadId] ?? state.loads.unlistedLoads[loadId];
  return load && applyPendingChanges(load, selectChanges(state));
}

export const selectLoadRemoval = (state, loadId) => state.loads.removals[loadId];

/** An estimate is invalid once dispatch has moved one of the load's sites. */
export function selectRouteEstimate(state, loadId) {
  const load = selectLoadById(state, loadId);
  const estimate = state.loads.routeEstimates[loadId];
  return load && estimate?.routeKey === getRouteKey(load) ? estimate : undefined;
}
