import { call, getContext } from 'redux-saga/effects';

import { createSessionCommand } from '../createCommand';
import { fetchNextPage } from '../feed/sagas';
import { addReadMarks } from './sagas';
import { messagesSlice } from './slice';

export { clearNotificationTap } from './slice';

export const fetchOlderMessages = createSessionCommand(function* () {
  const api = yield getContext('api');
  yield call(fetchNextPage, messagesSlice, api.messages.listMessages, {});
});

export const markMessagesRead = createSessionCommand(({ messageIds }) => addReadMarks(messageIds));
