import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ListPlaceholder, ListSkeleton } from '../../../components/ui';
import { translate } from '../../../i18n';
import { translateErrorCode } from '../../../i18n/errorText';
import { selectIsOnline } from '../../../store/sync/selectors';
import { fetchTicket } from '../../../store/tickets/commands';

/** Fetches a ticket that is not on the device, again on Try again and on a reconnect. */
export function UncachedTicket({ ticketId }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [result, setResult] = useState(null);

  useEffect(() => {
    dispatch(fetchTicket({ ticketId })).then(({ errorCode }) =>
      setResult({ attemptNumber, errorCode }),
    );
  }, [dispatch, ticketId, attemptNumber, isOnline]);

  if (result?.attemptNumber !== attemptNumber || !result.errorCode) {
    return <ListSkeleton rowCount={2} lineCount={5} />;
  }
  if (result.errorCode === 'not_found') {
    return (
      <ListPlaceholder
        icon="receipt-outline"
        tone="neutral"
        title={translate('tickets.detail.notFoundTitle')}
        message={translate('tickets.detail.notFoundMessage')}
      />
    );
  }
  return (
    <ListPlaceholder
      icon="cloud-offline-outline"
      tone="warning"
      title={translate(isOnline ? 'tickets.detail.failedTitle' : 'tickets.detail.offlineTitle')}
      message={translateErrorCode(isOnline ? result.errorCode : 'offline')}
      action={{
        label: translate('common.tryAgain'),
        icon: 'refresh',
        onPress: () => setAttemptNumber(attemptNumber + 1),
      }}
    />
  );
}
