import { setDeviceLocale } from '../../../test/deviceSettings';
import { createEnvironment, launchEnvironment } from '../../../test/environment';
import { markMessagesRead } from './commands';
import { selectMessages, selectNotificationTap, selectUnreadCount } from './selectors';

test('a new message is displayed once, also across a relaunch', async () => {
  const { backend, device, perform, launch } = await launchEnvironment();

  await perform(() => backend.sendMessage({ title: 'Gate change', body: 'Use Gate B.' }));
  await launch();

  expect(device.notifications.displayed).toMatchObject([
    { title: 'Gate change', body: 'Use Gate B.' },
  ]);
});

test('a burst of messages is one notification', async () => {
  const { backend, device, setOnline } = await launchEnvironment();
  await setOnline(false);
  ['First', 'Second', 'Third'].forEach((title) => backend.sendMessage({ title }));

  await setOnline(true);

  expect(device.notifications.displayed).toMatchObject([
    { title: '3 new updates from dispatch', body: 'Third\nSecond\nFirst' },
  ]);
});

test('a first sign-in lists the backlog and displays none of it', async () => {
  const { backend, device, driver, signIn, select } = await launchEnvironment({
    isSignedIn: false,
  });
  backend.sendMessage();

  await signIn(driver);

  expect(select(selectMessages)).toHaveLength(1);
  expect(device.notifications.displayed).toEqual([]);
});

test('with permission denied, a message still reaches the list', async () => {
  const { backend, device, launch, perform, select } = createEnvironment();
  device.notifications.permissionStatus = 'denied';
  await launch();

  await perform(() => backend.sendMessage());

  expect(select(selectUnreadCount)).toBe(1);
});

test('the device registers with its language', async () => {
  setDeviceLocale('es-MX');

  const { backend } = await launchEnvironment();

  expect(backend.database.devices).toMatchObject([{ language: 'es' }]);
});

test('a failed registration is repeated after a reconnect', async () => {
  const { backend, device, launch, setOnline } = createEnvironment();
  device.setOnline(false);
  await launch();

  await setOnline(true);

  expect(backend.database.devices).toHaveLength(1);
});

test('a read mark made offline shows at once, survives a kill and is sent later', async () => {
  const { backend, perform, setOnline, dispatch, launch, select } = await launchEnvironment();
  const message = await perform(() => backend.sendMessage());
  await setOnline(false);

  await dispatch(markMessagesRead({ messageIds: [message.id] }));
  await launch();
  expect(select(selectUnreadCount)).toBe(0);
  await setOnline(true);

  expect(message.read).toBe(true);
});

describe('a notification tap', () => {
  async function launchWithNotification() {
    const environment = await launchEnvironment();
    const { backend, device, perform } = environment;
    const load = backend.assignLoad();
    const message = await perform(() => backend.sendMessage({ loadId: load.id }));
    return { ...environment, load, message, notification: device.notifications.displayed[0] };
  }

  test('marks its message read', async () => {
    const { device, perform, message, notification } = await launchWithNotification();

    await perform(() => device.tapNotification(notification));

    expect(message.read).toBe(true);
  });

  test('that launches the app opens the load at that launch only', async () => {
    const { device, launch, select, load, notification } = await launchWithNotification();
    device.notifications.launchTapData = notification.data;

    await launch();
    expect(select(selectNotificationTap)).toMatchObject({ loadId: load.id });
    await launch();

    expect(select(selectNotificationTap)).toBeNull();
  });

  test('for another driver opens nothing', async () => {
    const { device, perform, select, notification } = await launchWithNotification();

    await perform(() => device.tapNotification({ data: { ...notification.data, driverId: 'b' } }));

    expect(select(selectNotificationTap)).toBeNull();
  });
});
