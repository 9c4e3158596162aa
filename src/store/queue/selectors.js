import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { needsDriverAction } from '../../domain/history';
import { getRemainingBackoffMs, isAwaitingAttempt } from '../../domain/queue';
import { selectIsNetworkUp } from '../device/selectors';

export const selectQueueItem = (state, ticketId) => state.queue.items[ticketId];
export const selectActiveUpload = (state) => state.queue.activeUpload;
export const selectQueueItems = createSelector([(state) => state.queue.items], Object.values);

/** A ticket is held from the moment Edit opens until the edit is submitted or discarded. */
export const selectIsHeldByEdit = (state, ticketId) => state.drafts[ticketId]?.mode === 'edit';

/** A string, so that typing in a form does not recompute the ticket lists. */
const selectUnfinishedEditIds = (state) =>
  Object.values(state.drafts)
    .filter((draft) => draft.mode === 'edit' && !draft.isOpen)
    .map((draft) => draft.ticketId)
    .join();

const createTicketView = weakMapMemoize((item, isUploading, hasUnfinishedEdit) => ({
  ...item.ticket,
  isLocal: true,
  status: isUploading ? 'uploading' : item.status,
  errorCode: item.errorCode,
  question: hasUnfinishedEdit ? 'unfinished_edit' : item.question,
  nextAttemptAtMs: item.nextAttemptAtMs,
}));

export const selectUnsentTickets = createSelector(
  [selectQueueItems, (state) => selectActiveUpload(state)?.ticketId, selectUnfinishedEditIds],
  (items, uploadingTicketId, unfinishedEditIds) =>
    items
      .filter((item) => item.status !== 'deleted')
      .map((item) =>
        createTicketView(
          item,
          item.ticket.id === uploadingTicketId && isAwaitingAttempt(item),
          unfinishedEditIds.includes(item.ticket.id),
        ),
      ),
);

export const selectQueueCounts = createSelector([selectUnsentTickets], (tickets) => {
  const countStatus = (status) => tickets.filter((ticket) => ticket.status === status).length;
  return {
    totalCount: tickets.length,
    queuedCount: countStatus('queued'),
    uploadingCount: countStatus('uploading'),
    failedCount: countStatus('failed'),
    needsActionCount: tickets.filter(needsDriverAction).length,
  };
});

const createUploadProgress = weakMapMemoize(({ storedPhotoCount, photoFraction }, photoCount) => ({
  photoNumber: Math.min(storedPhotoCount + 1, photoCount),
  photoCount,
  fraction: Math.min((storedPhotoCount + photoFraction) / photoCount, 1),
}));

export function selectUploadProgress(state, ticketId) {
  const upload = selectActiveUpload(state);
  const photoCount = selectQueueItem(state, ticketId)?.ticket.photoKeys.length;
  return upload?.ticketId === ticketId && photoCount > 0
    ? createUploadProgress(upload, photoCount)
    : null;
}

function selectWaitingItems(state) {
  return selectQueueItems(state).filter(
    (item) => isAwaitingAttempt(item) && !selectIsHeldByEdit(state, item.ticket.id),
  );
}

/**
 * Deletions go first, so that a recaptured ticket is no duplicate of its half-uploaded
 * predecessor. Then comes the ticket that has waited longest for an attempt, so that one that
 * keeps failing cannot block the others; tickets that have had none go oldest first.
 */
export function selectNextItem(state, nowMs) {
  const { attemptRequests, lastAttemptNumbers } = state.queue;
  const isDue = (item) => {
    const request = attemptRequests[item.ticket.id];
    const isScheduled = request === 'early' || getRemainingBackoffMs(item, nowMs) === 0;
    return request === 'forced' || (selectIsNetworkUp(state) && isScheduled);
  };
  const getRank = (item) =>
    item.status === 'deleted' ? -1 : (lastAttemptNumbers[item.ticket.id] ?? 0);
  return selectWaitingItems(state)
    .filter(isDue)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) || first.sequenceNumber - second.sequenceNumber,
    )[0];
}

/** Returns the time until the next backoff passes, or null if only an event can make one due. */
export function selectIdleTimeMs(state, nowMs) {
  const waitTimes = selectWaitingItems(state).map((item) => getRemainingBackoffMs(item, nowMs));
  return selectIsNetworkUp(state) && waitTimes.length > 0 ? Math.min(...waitTimes) : null;
}

export const selectHasUploadWork = (state, nowMs) =>
  Boolean(selectActiveUpload(state) ?? selectNextItem(state, nowMs));
