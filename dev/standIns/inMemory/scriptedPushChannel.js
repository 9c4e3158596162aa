import { createListenerSet } from '../../../src/adapters/listenerSet';

/**
 * A PushChannel whose server events come from the in-memory API.
 * `notifications` is the device's notification center, which outlives the app's process.
 */
export function createScriptedPushChannel({ backend, notifications, isOnline }) {
  const eventListeners = createListenerSet();
  const tapListeners = createListenerSet();
  let unsubscribe = null;

  function emitEvent(type) {
    // A socket delivers on a later turn, never inside the call that caused the event.
    Promise.resolve().then(() => unsubscribe && isOnline() && eventListeners.emit({ type }));
  }

  function disconnect() {
    unsubscribe?.();
    unsubscribe = null;
  }

  async function requestPermission() {
    if (notifications.permissionStatus === 'undetermined') {
      notifications.permissionStatus = await notifications.promptAnswer;
    }
    return notifications.permissionStatus;
  }

  const pushChannel = {
    register: () => requestPermission().then(() => 'installation-id'),

    connect(token) {
      disconnect();
      const ownDriverId = backend.database.tokens.get(token);
      unsubscribe = backend.database.subscribe(
        (driverId, type) => driverId === ownDriverId && emitEvent(type),
      );
      emitEvent(ownDriverId ? 'ready' : 'unauthorized');
    },

    disconnect,
    onMessage: eventListeners.add,

    onTap(listener) {
      const removeListener = tapListeners.add(listener);
      if (notifications.launchTapData) {
        listener(notifications.launchTapData);
        notifications.launchTapData = null;
      }
      return removeListener;
    },

    async displayNotification(notification) {
      if (notifications.permissionStatus === 'granted') {
        notifications.displayed.push(notification);
        notifications.log.push(notification);
      }
    },

    async dismissNotifications() {
      notifications.displayed = [];
    },

    getPermissionStatus: async () => notifications.permissionStatus,
    requestPermission,
  };

  return {
    pushChannel,
    script: { emitTap: tapListeners.emit, isConnected: () => unsubscribe !== null },
  };
}
