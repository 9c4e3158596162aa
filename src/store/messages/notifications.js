import { call, getContext, select } from 'redux-saga/effects';

import { translate } from '../../i18n';
import { selectDriver } from '../auth/selectors';
import { callOptional } from '../effects';

export function getChannelName() {
  return translate('sync.notificationChannel');
}

/** `target` is what a tap opens. The driver's id keeps a later driver's tap from opening it. */
export function* displayNotification({ id, title, body, target }) {
  const { pushChannel } = yield getContext('adapters');
  const driver = yield select(selectDriver);
  yield call(callOptional, pushChannel.displayNotification, {
    id,
    title,
    body,
    data: { ...target, driverId: driver?.id },
    channelName: getChannelName(),
  });
}
