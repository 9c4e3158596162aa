import { screen } from '@testing-library/react-native';

import { setDeviceLocale, setWindowSize, TABLET_SIZE } from '../../../test/deviceSettings';
import { createEnvironment } from '../../../test/environment';
import { renderApp } from '../../../test/renderApp';
import { changeLoadStatus } from '../../store/loads/commands';
import { selectQueueCounts } from '../../store/queue/selectors';

async function renderSettings(environment) {
  const app = await renderApp(environment);
  await app.press(/^(Settings|Ajustes)$/, 'tab');
  return app;
}

async function renderWithQueuedTicket() {
  const app = await renderSettings();
  await app.setOnline(false);
  await app.queueTicket();
  return app;
}

const querySignInButton = () => screen.queryByRole('button', { name: 'Sign In' });

test('shows the driver, the company and the truck', async () => {
  await renderSettings();

  expect(screen.getByText('Marco Ortega')).toBeVisible();
  expect(screen.getByText('Red Rock Hauling · Truck T-214')).toBeVisible();
});

test('abbreviates a long name to its first and last word', async () => {
  const { backend, driver, perform } = await renderSettings();

  await perform(() => backend.updateDriver(driver.id, { displayName: 'Ana de la Cruz' }));

  expect(screen.getByText('AC', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('omits the truck of a driver who has none', async () => {
  const { backend, driver, perform } = await renderSettings();

  await perform(() => backend.updateDriver(driver.id, { truckNumber: null }));

  expect(screen.getByText('Red Rock Hauling')).toBeVisible();
});

test("shows the device's language", async () => {
  setDeviceLocale('es-MX');

  await renderSettings();

  expect(screen.getByText('Español · del dispositivo')).toBeVisible();
});

test('opens Change password', async () => {
  const { press } = await renderSettings();

  await press('Change password');

  expect(screen.getByLabelText('Current password')).toBeVisible();
});

test('shows each section once on a tablet', async () => {
  setWindowSize(TABLET_SIZE);

  await renderSettings();

  for (const name of ['Sync now', 'Change password', 'Sign out']) {
    expect(screen.getByRole('button', { name })).toBeVisible();
  }
});

describe('sync status', () => {
  test('shows the last success when nothing is queued', async () => {
    await renderSettings();

    expect(screen.getByText('All tickets sent')).toBeVisible();
    expect(screen.getByText(/^Last synced: Today, 9:30\sAM$/)).toBeVisible();
  });

  test('shows the queued count and the offline notice', async () => {
    await renderWithQueuedTicket();

    expect(screen.getByText('1 ticket queued')).toBeVisible();
    expect(screen.getByText('You are offline')).toBeVisible();
  });

  test('leads from a failed ticket to History', async () => {
    const { backend, queueTicket, press } = await renderSettings();
    backend.injectFault({ type: 'fail', route: 'POST /tickets', status: 422 });
    await queueTicket();
    expect(screen.getByText('1 ticket failed')).toBeVisible();

    await press('1 ticket needs your attention');

    expect(screen.getByRole('button', { name: /^Ticket T-100, Failed/ })).toBeVisible();
  });

  test('Sync now sends a ticket while NetInfo wrongly reports offline', async () => {
    const { setOnline, press } = await renderWithQueuedTicket();
    await setOnline(true, { isReportedOnline: false });

    await press('Sync now');

    expect(screen.getByText('All tickets sent')).toBeVisible();
  });

  test('Sync now reports an unreachable server', async () => {
    const { press } = await renderWithQueuedTicket();

    await press('Sync now');

    expect(screen.getByRole('alert', { name: /Could not reach dispatch/ })).toBeVisible();
  });
});

describe('notification permission', () => {
  function renderWithPermission(permissionStatus) {
    const environment = createEnvironment();
    Object.assign(environment.device.notifications, {
      permissionStatus,
      promptAnswer: permissionStatus,
    });
    return renderSettings(environment);
  }

  test('when granted, is On', async () => {
    await renderWithPermission('granted');

    expect(screen.getByText('On')).toBeVisible();
  });

  test('when denied, links to the system settings', async () => {
    const { press, device } = await renderWithPermission('denied');

    await press(/Off/);

    expect(device.settingsOpenCount).toBe(1);
  });

  test('when not asked, is requested on a press', async () => {
    const { press, device } = await renderWithPermission('undetermined');
    device.notifications.promptAnswer = 'granted';

    await press(/Not set up/);

    expect(screen.getByText('On')).toBeVisible();
  });

  test('is read again when the app returns to the foreground', async () => {
    const { setActive, device } = await renderWithPermission('denied');
    await setActive(false);
    device.notifications.permissionStatus = 'granted';

    await setActive(true);

    expect(screen.getByText('On')).toBeVisible();
  });

  test('reports system settings that do not open', async () => {
    const { press, device } = await renderWithPermission('denied');
    device.injectFault({ operation: 'linking.openSettings' });

    await press(/Off/);

    expect(screen.getByRole('alert', { name: /Settings app/ })).toBeVisible();
  });
});

describe('Sign out', () => {
  test('warns of a load status that dispatch has not received', async () => {
    const { backend, perform, setOnline, dispatch, press } = await renderSettings();
    const load = await perform(() => backend.assignLoad());
    await setOnline(false);
    await dispatch(changeLoadStatus({ loadId: load.id, status: 'delivered' }));

    await press('Sign out');

    expect(screen.getByText(/Dispatch has not received a load that you marked/)).toBeOnTheScreen();
  });

  test('returns to Sign In after the confirmation', async () => {
    const { press } = await renderSettings();

    await press('Sign out');
    await press('Yes, sign out');

    expect(querySignInButton()).toBeVisible();
  });

  test('with Keep tickets, sends them after the next sign-in', async () => {
    const { press, setOnline, signIn, driver, backend } = await renderWithQueuedTicket();
    await press('Sign out');
    await press('Keep tickets');
    expect(querySignInButton()).toBeVisible();

    await setOnline(true);
    await signIn(driver);

    expect(backend.getTickets()).toHaveLength(1);
  });

  test('with Discard tickets, deletes the photos only after a second confirmation', async () => {
    const { press, device } = await renderWithQueuedTicket();
    await press('Sign out');
    await press('Discard tickets');
    expect(device.photoFiles.size).toBe(1);

    await press('Discard for good');

    expect(device.photoFiles.size).toBe(0);
  });

  test('can still keep the tickets at the second confirmation', async () => {
    const { press, device } = await renderWithQueuedTicket();
    await press('Sign out');
    await press('Discard tickets');

    await press('Keep tickets');

    expect(querySignInButton()).toBeVisible();
    expect(device.photoFiles.size).toBe(1);
  });

  test('with Cancel, keeps the session and the tickets', async () => {
    const { press, select } = await renderWithQueuedTicket();

    await press('Sign out');
    await press('Cancel');

    expect(querySignInButton()).toBeNull();
    expect(select(selectQueueCounts).queuedCount).toBe(1);
  });

  test('shows the busy overlay while it runs', async () => {
    const { press, device, advanceTime } = await renderSettings();
    device.injectFault({ operation: 'secureStorage.removeItem', type: 'delay', delayMs: 5000 });

    await press('Sign out');
    await press('Yes, sign out');
    await advanceTime(200);

    expect(screen.getByRole('progressbar', { name: 'Signing out…' })).toBeVisible();
  });

  test('reports a session that could not be removed', async () => {
    const { press, device } = await renderSettings();
    device.injectFault({ operation: 'secureStorage.removeItem' });

    await press('Sign out');
    await press('Yes, sign out');

    expect(screen.getByRole('alert', { name: /Could not save/ })).toBeVisible();
  });
});
