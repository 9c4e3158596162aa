import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'dispatch';
const PERMISSION_REQUESTED_KEY = 'device/notificationPermissionRequested';

/** Creates the Android channel, or renames it after a change of the device language. */
async function setChannel(channelName) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function getPermissionStatus() {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'denied' || !canAskAgain) {
    return status;
  }
  // Android 13 and later report 'denied' with canAskAgain both before the first request and after
  // one refusal, so only a record of the request distinguishes the two.
  return (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
}

async function requestPermission() {
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return status;
}

async function displayNotification({ id, title, body, data, channelName }) {
  if ((await getPermissionStatus()) !== 'granted') {
    return;
  }
  await setChannel(channelName);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: removeEmptyValues(data), sound: true },
    trigger: { channelId: CHANNEL_ID },
  });
}

// iOS passes `data` as the notification's userInfo, which takes property-list types only: no null.
function removeEmptyValues(data = {}) {
  return Object.fromEntries(Object.entries(data).filter(([, value]) => value != null));
}

function onTap(listener) {
  let lastTapId = null;

  function handleResponse({ notification }) {
    // The tap that launches the app can arrive both as the last response and as an event.
    const tapId = `${notification.request.identifier}@${notification.date}`;
    // Otherwise the next subscription in this process would get the same tap again.
    Notifications.clearLastNotificationResponse();
    if (tapId !== lastTapId) {
      lastTapId = tapId;
      listener(notification.request.content.data ?? {});
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

/** Displays notifications locally. It requests no push token, so it contacts no push service. */
export function createLocalNotifications() {
  // Without a handler, a notification is not displayed while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    setChannel,
    getPermissionStatus,
    requestPermission,
    displayNotification,
    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
    onTap,
  };
}
