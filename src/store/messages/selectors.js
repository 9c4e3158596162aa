import { createSelector } from '@reduxjs/toolkit';

import { sortNewestFirst } from '../../domain/history';
import { selectChanges } from '../changes/selectors';
import { getOldestListedTimeMs, hasOlderRows } from '../feed/selectors';

export const selectMessages = createSelector(
  [(state) => state.messages.entities, (state) => state.messages.paging, selectChanges],
  (messages, paging, changes) => {
    const pendingReadIds = new Set(changes.flatMap((change) => change.messageIds ?? []));
    const oldestTimeMs = getOldestListedTimeMs(paging, {});
    return sortNewestFirst(Object.values(messages), (message) => message.sentAt)
      .filter((message) => Date.parse(message.sentAt) >= oldestTimeMs)
      .map((message) => (pendingReadIds.has(message.id) ? { ...message, read: true } : message));
  },
);

export const selectUnreadCount = createSelector(
  [selectMessages],
  (messages) => messages.filter((message) => !message.read).length,
);

export const selectHasOlderMessages = (state) => hasOlderRows(state.messages, {});

export const selectNotificationTap = (state) => state.notificationTap;
