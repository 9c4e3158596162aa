import NetInfo from '@react-native-community/netinfo';

import { createListenerSet } from './listenerSet';

// A Wi-Fi login page answers 200, so only the exact status of /ready counts.
const READY_STATUS = 204;

/** Reports whether the server's /ready is reachable. Listeners get changes only. */
export function createNetwork({ apiBaseUrl }) {
  const listeners = createListenerSet();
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
    reachabilityUrl: `${apiBaseUrl}/ready`,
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

    /** Starts a probe now. Its result reaches the listeners. */
    async refresh() {
      await NetInfo.refresh();
    },
  };
}
