import { call, getContext } from 'redux-saga/effects';

import { syncFeed } from '../feed/sagas';
import { ticketsSlice } from './slice';

export function* syncTickets() {
  const api = yield getContext('api');
  yield call(syncFeed, ticketsSlice, api.tickets.listTickets);
}
