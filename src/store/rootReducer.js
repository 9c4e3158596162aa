import { combineReducers } from '@reduxjs/toolkit';

import { sessionEnded, sessionEndNoticeSlice, sessionSlice, sessionStarted } from './auth/slice';
import { changesSlice } from './changes/slice';
import { deviceSlice } from './device/slice';
import { draftsSlice } from './drafts/slice';
import { launchSlice } from './launch/slice';
import { loadsSlice } from './loads/slice';
import { messagesSlice, notificationTapSlice } from './messages/slice';
import { selectQueueCounts } from './queue/selectors';
import { queueSlice } from './queue/slice';
import { cacheSlice, preferencesSlice, syncSlice } from './sync/slice';
import { ticketsSlice } from './tickets/slice';
import { toastSlice } from './toast/slice';

const combinedReducer = combineReducers({
  cache: cacheSlice.reducer,
  changes: changesSlice.reducer,
  device: deviceSlice.reducer,
  drafts: draftsSlice.reducer,
  launch: launchSlice.reducer,
  loads: loadsSlice.reducer,
  messages: messagesSlice.reducer,
  notificationTap: notificationTapSlice.reducer,
  preferences: preferencesSlice.reducer,
  queue: queueSlice.reducer,
  session: sessionSlice.reducer,
  sessionEndNotice: sessionEndNoticeSlice.reducer,
  sync: syncSlice.reducer,
  tickets: ticketsSlice.reducer,
  toast: toastSlice.reducer,
});

/** Lists what to keep, so that a new slice belongs to the driver unless it is named here. */
function removeDriverState({ device, launch, preferences }) {
  return { device, launch, preferences };
}

export function rootReducer(state, action) {
  if (sessionEnded.match(action)) {
    const keptTicketCount = selectQueueCounts(state).totalCount;
    const payload = { ...action.payload, keptTicketCount };
    return combinedReducer(removeDriverState(state), { ...action, payload });
  }
  if (sessionStarted.match(action) && state.cache.driverId !== action.payload.session.driver.id) {
    return combinedReducer(removeDriverState(state), action);
  }
  return combinedReducer(state, action);
}
