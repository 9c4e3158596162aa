import { call, cancelled, getContext, select } from 'redux-saga/effects';

import { translate } from '../../i18n';
import { getMessageText } from '../../i18n/messageText';
import { addChange } from '../changes/sagas';
import { syncFeed } from '../feed/sagas';
import { displayNotification } from './notifications';
import { selectMessages } from './selectors';
import { messagesSlice } from './slice';

const MAX_LISTED_TITLE_COUNT = 4;

function createNotification(messages) {
  const [newestMessage] = messages;
  const { id, loadId, ticketId } = newestMessage;
  if (messages.length === 1) {
    return { id, ...getMessageText(newestMessage), target: { messageId: id, loadId, ticketId } };
  }
  const titles = messages.map((message) => getMessageText(message).title);
  return {
    id,
    title: translate('sync.newMessages', { count: messages.length }),
    body: titles.slice(0, MAX_LISTED_TITLE_COUNT).join('\n'),
    target: {},
  };
}

/** Displays each new message once, and a burst as one notification. */
function* displayNewMessages(previousFeed) {
  const knownTimes = Object.values(previousFeed.entities).map(({ sentAt }) => Date.parse(sentAt));
  // A full sync can bring back old messages that the cache's size limit had dropped.
  const oldestKnownTimeMs = knownTimes.length > 0 ? Math.min(...knownTimes) : -Infinity;
  const newMessages = (yield select(selectMessages)).filter(
    ({ id, read, sentAt }) =>
      !read && !(id in previousFeed.entities) && Date.parse(sentAt) > oldestKnownTimeMs,
  );
  if (newMessages.length > 0) {
    // Stored first, so that a kill cannot make the next launch display them again.
    yield call(yield getContext('flushCache'));
    yield call(displayNotification, createNotification(newMessages));
  }
}

export function* syncMessages() {
  const api = yield getContext('api');
  const previousFeed = yield select((state) => state.messages);
  try {
    yield call(syncFeed, messagesSlice, api.messages.listMessages);
  } finally {
    // The first sync after a sign-in brings only a backlog.
    if (previousFeed.isSynced && !(yield cancelled())) {
      yield call(displayNewMessages, previousFeed);
    }
  }
}

export function* addReadMarks(messageIds) {
  const messages = yield select(selectMessages);
  const readIds = new Set(messages.filter(({ read }) => read).map(({ id }) => id));
  const unreadIds = messageIds.filter((messageId) => !readIds.has(messageId));
  if (unreadIds.length > 0) {
    yield call(addChange, { type: 'messageRead', messageIds: unreadIds }, { isUndoable: false });
  }
}
