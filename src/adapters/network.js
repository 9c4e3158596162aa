import NetInfo from '@react-native-community/netinfo';

import { createListenerSet } from './listenerSet';

// A Wi-Fi login page answers 200, so only the exact status of /ready counts.
const READY_STATUS = 204;
const PROBE_TIMEOUT_MS = 15_000;

/** Reports whether the server's /ready is reachable. Listeners get changes only. */
export function createNetwork({ apiBaseUrl }) {
  const listeners = createListenerSet();
  const reachabilityUrl = `${apiBaseUrl}/ready`;
  let isOnline = null;

  function setIsOnline(nextIsOnline) {
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      listeners.emit(isOnline);
    }
  }

  // On Android, NetInfo forwards the OS's own isInternetReachable to its listeners even with
  // useNativeReachability off, and does not correct it while the probe's result is unchanged.
  // Therefore "online" comes from the probe's response, and only "offline" from NetInfo's state.
  NetInfo.configure({
    reachabilityUrl,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
    async reachabilityTest(response) {
      setIsOnline(response.status === READY_STATUS);
      return isOnline;
    },
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable === false) {
      setIsOnline(false);
    }
  });

  return {
    subscribe(listener) {
      const unsubscribe = listeners.add(listener);
      if (isOnline !== null) {
        listener(isOnline);
      }
      return unsubscribe;
    },

    /** Probes now. NetInfo.refresh() during one of NetInfo's probes would add a polling loop. */
    async refresh() {
      const abortController = new AbortController();
      const timeoutId = setTimeout(() => abortController.abort(), PROBE_TIMEOUT_MS);
      const status = await fetch(reachabilityUrl, { signal: abortController.signal }).then(
        (response) => response.status,
        () => null,
      );
      clearTimeout(timeoutId);
      setIsOnline(status === READY_STATUS);
    },
  };
}
