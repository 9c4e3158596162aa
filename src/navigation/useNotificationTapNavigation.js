import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { clearNotificationTap } from '../store/messages/commands';
import { selectNotificationTap } from '../store/messages/selectors';
import { getLinkedRoute } from './getLinkedRoute';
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
    const { name, params } = getLinkedRoute(tap) ?? { name: ROUTES.NOTIFICATIONS };
    navigation.navigate(name, params);
  }, [dispatch, navigation, tap]);
}
