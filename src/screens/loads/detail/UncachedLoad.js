import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ListPlaceholder, ListSkeleton } from '../../../components/ui';
import { translate } from '../../../i18n';
import { translateErrorCode } from '../../../i18n/errorText';
import { fetchLoad } from '../../../store/loads/commands';
import { selectIsOnline } from '../../../store/sync/selectors';
import { getRemovalNotice } from './removalNotice';

function LoadRequest({ loadId, onRetry }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [errorCode, setErrorCode] = useState(null);

  useEffect(() => {
    dispatch(fetchLoad({ loadId })).then((result) => setErrorCode(result.errorCode));
  }, [dispatch, isOnline, loadId]);

  if (!errorCode) {
    return <ListSkeleton rowCount={2} lineCount={5} />;
  }
  return (
    <ListPlaceholder
      icon={errorCode === 'not_found' ? 'cube-outline' : 'cloud-offline-outline'}
      tone="warning"
      title={translate('loads.detail.unavailableTitle')}
      message={translateErrorCode(errorCode)}
      action={{ icon: 'refresh', label: translate('common.tryAgain'), onPress: onRetry }}
    />
  );
}

/** The placeholder for a load that a notification or a ticket links to, until it is fetched. */
export function UncachedLoad({ loadId, removal }) {
  const [attemptCount, setAttemptCount] = useState(1);
  return removal ? (
    <ListPlaceholder {...getRemovalNotice(removal)} />
  ) : (
    <LoadRequest
      key={attemptCount}
      loadId={loadId}
      onRetry={() => setAttemptCount(attemptCount + 1)}
    />
  );
}
