import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { reportError } from '../../../../services/reportError';

/**
 * Shows the system prompt if it was never shown. `status` is 'loading', 'undetermined', 'granted'
 * or 'denied'; `canAskAgain` is false once only the system settings can change it.
 */
export function useCameraPermission(isAppActive) {
  const [permission, requestPermission, getPermission] = useCameraPermissions({ get: false });
  const status = permission?.status ?? 'loading';

  // Also runs on a return from the system settings, where the driver may have changed it.
  useEffect(() => {
    if (isAppActive) getPermission().catch(reportError);
  }, [isAppActive, getPermission]);

  useEffect(() => {
    if (status === 'undetermined') requestPermission().catch(reportError);
  }, [status, requestPermission]);

  return {
    status,
    canAskAgain: permission?.canAskAgain ?? true,
    requestPermission: () => requestPermission().catch(reportError),
  };
}
