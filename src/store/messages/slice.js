import { createSlice } from '@reduxjs/toolkit';

import { createFeedReducers, INITIAL_FEED } from '../feed/reducers';

export const messagesSlice = createSlice({
  name: 'messages',
  initialState: INITIAL_FEED,
  reducers: {
    ...createFeedReducers({
      getTimestamp: (message) => message.sentAt,
      isOutdated: (received, cached) => cached.read && !received.read,
    }),

    messageRead(feed, { payload: { messageId, readAt } }) {
      if (feed.entities[messageId]) {
        Object.assign(feed.entities[messageId], { read: true, readAt });
      }
    },
  },
});

export const { messageRead } = messagesSlice.actions;

/** The target of a notification tap, until navigation has opened it. */
export const notificationTapSlice = createSlice({
  name: 'notificationTap',
  initialState: null,
  reducers: {
    notificationTapped: (target, { payload }) => payload,
    clearNotificationTap: () => null,
  },
});

export const { notificationTapped, clearNotificationTap } = notificationTapSlice.actions;
