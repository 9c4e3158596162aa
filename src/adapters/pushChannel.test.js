import '../../test/mockDeviceModules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createLocalNotifications } from './localNotifications';
import { createPushChannel } from './pushChannel';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-notifications');

const IS_ANDROID = Platform.OS === 'android';
const GRANTED = { status: 'granted', canAskAgain: true };
// What each platform's native module reports before the first request and after one refusal.
const NEVER_ASKED = { status: IS_ANDROID ? 'denied' : 'undetermined', canAskAgain: true };
const REFUSED = { status: 'denied', canAskAgain: IS_ANDROID };
const NOTIFICATION = { id: 'm1', title: 'Gate change', body: 'Use Gate B.', channelName: 'Avisos' };

function createChannel({ permission = GRANTED, permissionAfterRequest = GRANTED } = {}) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(permissionAfterRequest);
    return permissionAfterRequest;
  });
  const notifications = createLocalNotifications();
  return createPushChannel({ apiBaseUrl: 'https://api.example.com/v1', notifications });
}

function buildResponse(data, date = 1) {
  return { notification: { date, request: { identifier: 'm1', content: { data } } } };
}

function emitResponse(response) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

beforeEach(async () => {
  jest.clearAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  await AsyncStorage.clear();
});

test("connects to /ws under the API's address, over TLS", () => {
  global.WebSocket = jest.fn(() => ({ readyState: 0 }));
  const channel = createChannel();

  channel.connect('token');
  channel.disconnect();

  expect(WebSocket).toHaveBeenCalledWith('wss://api.example.com/v1/ws');
});

test('register returns the same installation id after a restart', async () => {
  const pushToken = await createChannel().register({ channelName: 'Dispatch' });

  expect(pushToken).toHaveLength(36);
  expect(await createChannel().register({ channelName: 'Dispatch' })).toBe(pushToken);
});

test('register requests no token from a push service', async () => {
  await createChannel().register({ channelName: 'Dispatch' });

  expect(Notifications.getExpoPushTokenAsync).not.toHaveBeenCalled();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('register creates a channel on Android only', async () => {
  await createChannel().register({ channelName: 'Dispatch' });

  const channel = { name: 'Dispatch', importance: Notifications.AndroidImportance.HIGH };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    IS_ANDROID ? [['dispatch', channel]] : [],
  );
});

test('the permission is undetermined before the first request', async () => {
  const channel = createChannel({ permission: NEVER_ASKED });

  expect(await channel.getPermissionStatus()).toBe('undetermined');
});

test('register does not ask again after a refusal', async () => {
  const channel = createChannel({ permission: NEVER_ASKED, permissionAfterRequest: REFUSED });

  await channel.register({ channelName: 'Dispatch' });
  await channel.register({ channelName: 'Dispatch' });

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(await channel.getPermissionStatus()).toBe('denied');
});

test('displays a notification at once, without null data values', async () => {
  const data = { loadId: 'l1', ticketId: null };

  await createChannel().displayNotification({ ...NOTIFICATION, data });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'm1',
    content: { title: 'Gate change', body: 'Use Gate B.', data: { loadId: 'l1' }, sound: true },
    trigger: { channelId: 'dispatch' },
  });
});

test('displays nothing without permission', async () => {
  await createChannel({ permission: { ...REFUSED, canAskAgain: false } }).displayNotification(
    NOTIFICATION,
  );

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('shows a banner while the app is in the foreground', async () => {
  createChannel();

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('dismissNotifications clears the displayed notifications', async () => {
  await createChannel().dismissNotifications();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('delivers the tap that launched the app once, and clears it', () => {
  const response = buildResponse({ loadId: 'l1' });
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  createChannel().onTap(listener);
  emitResponse(response);

  expect(listener.mock.calls).toEqual([[{ loadId: 'l1' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('delivers a tap on a later notification with the same id', () => {
  const listener = jest.fn();
  createChannel().onTap(listener);

  emitResponse(buildResponse({ loadId: 'l1' }, 1));
  emitResponse(buildResponse({ loadId: 'l2' }, 2));

  expect(listener.mock.calls).toEqual([[{ loadId: 'l1' }], [{ loadId: 'l2' }]]);
});
