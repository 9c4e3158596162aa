import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { clearNotificationTap } from '../store/messages/commands';
import { selectNotificationTap } from '../store/messages/selectors';
import { ROUTES } from './routeNames';

/** Opens the target of a tapped notification once, including the tap that launched the app. */
export function useNotificationTapNavigation() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const tap = useSelector(selectNotificationTap);

  useEffect(() => {
    if (!tap) {
      return;
    }
    dispatch(clearNotificationTap());
    if (tap.ticketId) {
      navigation.navigate(ROUTES.TICKET_DETAIL, { ticketId: tap.ticketId });
    } else if (tap.loadId) {
      navigation.navigate(ROUTES.LOAD_DETAIL, { loadId: tap.loadId });
    } else {
      navigation.navigate(ROUTES.NOTIFICATIONS);
    }
  }, [dispatch, navigation, tap]);
}
