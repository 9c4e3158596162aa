import { call, put, select } from 'redux-saga/effects';

import { translate } from '../../i18n';
import { selectDrafts } from '../drafts/selectors';
import { draftPatched } from '../drafts/slice';
import { displayNotification } from '../messages/notifications';
import { selectQueueItem } from './selectors';

export function* notifyAboutTicket({ id, ticketNumber }, titleKey, bodyKey) {
  yield call(displayNotification, {
    id,
    title: translate(titleKey, { ticketNumber }),
    body: translate(bodyKey),
    target: { ticketId: id },
  });
}

/** An edit holds its ticket back, so a driver who has left one open is told, once a launch. */
export function* notifyAboutUnfinishedEdits() {
  for (const { ticketId, mode, isNotified } of yield select(selectDrafts)) {
    const item = yield select(selectQueueItem, ticketId);
    if (mode === 'edit' && item && !isNotified) {
      yield put(draftPatched({ ticketId, isNotified: true }));
      yield call(notifyAboutTicket, item.ticket, 'sync.ticketNeedsAnswer', 'sync.ticketKept');
    }
  }
}
