import { useEffect, useRef, useState } from 'react';

import { reportError } from '../../../../services/reportError';

export const CAPTURE_TIMEOUT_MS = 10_000;
export const START_TIMEOUT_MS = 10_000;

async function waitForPicture(picturePromise) {
  let timeoutId;
  const timeoutPromise = new Promise((_, reject) => {
    timeoutId = setTimeout(
      () => reject(new Error(`takePictureAsync did not settle in ${CAPTURE_TIMEOUT_MS} ms.`)),
      CAPTURE_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([picturePromise, timeoutPromise]);
  } finally {
    clearTimeout(timeoutId);
  }
}

/**
 * Tracks a CameraView that is rendered with `viewKey` and `viewProps` while `isMounted` is true.
 * `status` is 'starting', 'ready' or 'unavailable'.
 */
export function useCamera(isMounted) {
  const cameraRef = useRef(null);
  const [viewKey, setViewKey] = useState(0);
  const [status, setStatus] = useState('starting');

  if (!isMounted && status !== 'starting') setStatus('starting');

  // Android waits without an error for a camera that another app holds.
  useEffect(() => {
    if (!isMounted || status !== 'starting') return undefined;
    const timeoutId = setTimeout(() => setStatus('unavailable'), START_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isMounted, status]);

  function restartCamera() {
    setStatus('starting');
    setViewKey((key) => key + 1);
  }

  function handleMountError({ message }) {
    reportError(new Error(`CameraView failed to start: ${message}`));
    setStatus('unavailable');
  }

  /** Resolves to a native image reference, which avoids a full-size temporary file. */
  async function takePicture() {
    try {
      return await waitForPicture(cameraRef.current.takePictureAsync({ pictureRef: true }));
    } catch (error) {
      // On iOS, a view with an unsettled capture rejects every later capture.
      restartCamera();
      throw error;
    }
  }

  return {
    status,
    viewKey,
    viewProps: {
      ref: cameraRef,
      onCameraReady: () => setStatus((current) => (current === 'starting' ? 'ready' : current)),
      onMountError: handleMountError,
    },
    takePicture,
    restartCamera,
  };
}
