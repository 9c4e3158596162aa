import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../hooks';
import { reportError } from '../../services/reportError';
import { showToast } from '../../store/toast/slice';

/**
 * `status` is null until it has been read. It is read again when the app returns to the
 * foreground, because the driver changes it in the system settings.
 */
export function useNotificationPermission() {
  const dispatch = useDispatch();
  const { pushChannel, appState, linking } = useServices().adapters;
  const [status, setStatus] = useState(null);

  useEffect(() => {
    function readStatus() {
      pushChannel.getPermissionStatus().then(setStatus, reportError);
    }
    readStatus();
    return appState.subscribe((isActive) => isActive && readStatus());
  }, [pushChannel, appState]);

  // The system shows its permission dialog only until the driver has answered it.
  async function changePermission() {
    try {
      if (status === 'undetermined') {
        setStatus(await pushChannel.requestPermission());
      } else {
        await linking.openSettings();
      }
    } catch (error) {
      reportError(error);
      dispatch(showToast({ textKey: 'settings.device.settingsFailed', tone: 'error' }));
    }
  }

  return { status, changePermission };
}
