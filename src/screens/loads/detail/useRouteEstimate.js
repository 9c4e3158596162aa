import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { getRouteKey } from '../../../domain/loadChanges';
import { hasCoordinates } from '../../../domain/mapsUrls';
import { translate } from '../../../i18n';
import { formatDistance, formatMinutes } from '../../../i18n/format';
import { fetchRouteEstimate } from '../../../store/loads/commands';
import { selectRouteEstimate } from '../../../store/loads/selectors';
import { selectIsOnline } from '../../../store/sync/selectors';

/** Returns `{ isAvailable, text }`, and fetches again after a reconnect or a change of site. */
export function useRouteEstimate({ id: loadId, pickup, delivery }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const estimate = useSelector((state) => selectRouteEstimate(state, loadId));
  const isRoutable = hasCoordinates(pickup) && hasCoordinates(delivery);
  const requestKey = `${isOnline},${getRouteKey({ pickup, delivery })}`;
  const [settledRequestKey, setSettledRequestKey] = useState(null);

  useEffect(() => {
    if (!isRoutable) {
      return undefined;
    }
    let isCurrent = true;
    dispatch(fetchRouteEstimate({ loadId })).then(() => {
      if (isCurrent) {
        setSettledRequestKey(requestKey);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isRoutable, loadId, requestKey]);

  if (isRoutable && estimate) {
    const text = translate('loads.route.estimate', {
      distance: formatDistance(estimate.distanceKm),
      duration: formatMinutes(estimate.durationMin),
    });
    return { isAvailable: true, text };
  }
  const isLoading = isRoutable && isOnline && settledRequestKey !== requestKey;
  return {
    isAvailable: false,
    text: translate(isLoading ? 'loads.route.loading' : 'loads.route.unavailable'),
  };
}
