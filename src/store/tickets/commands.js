import { call, getContext, put } from 'redux-saga/effects';

import { isDeviceOnlyStatus } from '../../domain/history';
import { createSessionCommand } from '../createCommand';
import { callApi } from '../effects';
import { fetchNextPage } from '../feed/sagas';
import { ticketsReceived, ticketsSlice } from './slice';

export const fetchOlderTickets = createSessionCommand(function* ({ status, searchText, loadId }) {
  if (!isDeviceOnlyStatus(status)) {
    const api = yield getContext('api');
    const query = { status, searchText: searchText?.trim() || null, loadId };
    yield call(fetchNextPage, ticketsSlice, api.tickets.listTickets, query);
  }
});

export const fetchTicket = createSessionCommand(function* ({ ticketId }) {
  const api = yield getContext('api');
  const ticket = yield call(callApi, api.tickets.getTicket, ticketId);
  yield put(ticketsReceived([ticket]));
});
