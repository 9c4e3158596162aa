import { createSlice } from '@reduxjs/toolkit';

import { isOlderVersion } from '../../domain/versions';
import { createFeedReducers, INITIAL_FEED } from '../feed/reducers';

/** The complete tickets that the server holds. Unconfirmed ones are in the queue slice. */
export const ticketsSlice = createSlice({
  name: 'tickets',
  initialState: INITIAL_FEED,
  reducers: createFeedReducers({
    getTimestamp: (ticket) => ticket.capturedAt,
    isOutdated: isOlderVersion,
  }),
});

export const { rowsReceived: ticketsReceived } = ticketsSlice.actions;
