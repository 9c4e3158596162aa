import { screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { setDeviceLocale } from '../../../../test/deviceSettings';
import { createEnvironment, SECOND_MS, START_TIME } from '../../../../test/environment';
import { queryButton } from '../../../../test/queries';
import { renderApp } from '../../../../test/renderApp';
import { UNDO_TIMEOUT_MS } from '../../../domain/limits';

const SITE_WITHOUT_COORDINATES = { name: 'Yard', address: '12 Mill Rd #4', lat: null, lng: null };

async function renderWithLoad(loadFields) {
  const environment = createEnvironment();
  const load = environment.backend.assignLoad(loadFields);
  return { ...(await renderApp(environment)), load };
}

async function openLoad(loadFields) {
  const app = await renderWithLoad(loadFields);
  await app.press(/L-2041/);
  return app;
}

describe('status', () => {
  test.each([
    ['assigned', ['Mark Loaded']],
    ['loaded', ['Mark Delivered']],
    ['delivered', []],
  ])('a load that is %s offers Capture Ticket and %j', async (status, expectedButtons) => {
    await openLoad({ status, deliveredAt: START_TIME.toISOString() });

    expect(queryButton('Capture Ticket')).toBeVisible();
    expect(['Mark Loaded', 'Mark Delivered'].filter(queryButton)).toEqual(expectedButtons);
  });

  test('Mark Loaded reaches the server once Undo has expired', async () => {
    const app = await openLoad();

    await app.press('Mark Loaded');
    await app.advanceTime(UNDO_TIMEOUT_MS + SECOND_MS);

    expect(app.load.status).toBe('loaded');
    expect(queryButton('Undo')).toBeNull();
  });

  test('Undo restores the status and sends nothing', async () => {
    const app = await openLoad();
    await app.press('Mark Loaded');

    await app.press('Undo');
    await app.advanceTime(UNDO_TIMEOUT_MS + SECOND_MS);

    expect(queryButton('Mark Loaded')).toBeVisible();
    expect(app.backend.getRequests('PATCH /loads/:id/status')).toEqual([]);
  });

  test('a double tap on Mark Loaded does not mark the load delivered', async () => {
    const app = await openLoad();

    await app.press('Mark Loaded');
    await app.press('Mark Delivered');
    await app.advanceTime(UNDO_TIMEOUT_MS + SECOND_MS);

    expect(app.load.status).toBe('loaded');
  });

  test('a change made offline is marked until it has synced', async () => {
    const app = await openLoad();
    await app.setOnline(false);
    await app.press('Mark Loaded');
    await app.advanceTime(UNDO_TIMEOUT_MS + SECOND_MS);
    expect(screen.getByText('Waiting to sync')).toBeVisible();

    await app.setOnline(true);
    await app.advanceTime(SECOND_MS);

    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });

  test('a load cancelled while open shows the reason and hides capture', async () => {
    const app = await openLoad();

    await app.perform(() => app.backend.cancelLoad(app.load.id, 'Rained out.'), SECOND_MS);

    expect(screen.getByRole('alert', { name: /Cancelled by dispatch/ })).toHaveTextContent(
      /Rained out/,
    );
    expect(['Capture Ticket', 'Mark Loaded'].filter(queryButton)).toEqual([]);
  });

  test('a load reassigned while open says so and hides capture', async () => {
    const app = await openLoad();
    const otherDriver = app.backend.addDriver({ username: 'd.reyes' });

    await app.perform(() => app.backend.reassignLoad(app.load.id, otherDriver.id), SECOND_MS);

    expect(screen.getByText('Reassigned to another driver')).toBeVisible();
    expect(queryButton('Capture Ticket')).toBeNull();
  });
});

describe('route estimate', () => {
  test('is shown in miles', async () => {
    await openLoad();

    expect(screen.getByText('About 17 mi · 33 min')).toBeVisible();
  });

  test('shows that it is loading', async () => {
    const app = await renderWithLoad();
    app.backend.injectFault({ type: 'stall', route: 'GET /loads/:id/route' });

    await app.press(/L-2041/);

    expect(screen.getByText('Estimating distance…')).toBeVisible();
  });

  test('comes from the cache when offline', async () => {
    const app = await openLoad();
    await app.press('Back');
    await app.setOnline(false);

    await app.press(/L-2041/);

    expect(screen.getByText('About 17 mi · 33 min')).toBeVisible();
  });

  test('is unavailable offline, and appears after the reconnect', async () => {
    const app = await renderWithLoad();
    await app.setOnline(false);
    await app.press(/L-2041/);
    expect(screen.getByText('Distance unavailable')).toBeVisible();

    await app.setOnline(true);
    await app.advanceTime();

    expect(screen.getByText('About 17 mi · 33 min')).toBeVisible();
  });

  test('is unavailable for a site without coordinates', async () => {
    await openLoad({ delivery: SITE_WITHOUT_COORDINATES });

    expect(screen.getByText('Distance unavailable')).toBeVisible();
  });
});

describe('Navigate', () => {
  async function openDirections(app, optionName, sheetName = 'Navigate') {
    await app.press(sheetName);
    await app.press(optionName);
    return app.device.openedUrls;
  }

  test.each([
    [/To pickup/, '30.6741,-97.7203'],
    [/To delivery/, '30.6649,-97.9225'],
  ])('%s hands that site to the maps app', async (optionName, coordinates) => {
    expect(await openDirections(await openLoad(), optionName)).toEqual([
      Platform.select({
        ios: `https://maps.apple.com/?daddr=${coordinates}&dirflg=d`,
        android: `geo:0,0?q=${coordinates}`,
      }),
    ]);
  });

  test('hands over pickup as origin and delivery as destination under a decimal-comma locale', async () => {
    setDeviceLocale('es-ES');

    const [url] = await openDirections(await openLoad(), /Recogida → Entrega/, 'Navegar');

    expect(url).toMatch(
      /(saddr|origin)=30\.6741,-97\.7203&(daddr|destination)=30\.6649,-97\.9225&/,
    );
  });

  test('uses the address of a site without coordinates', async () => {
    const app = await openLoad({ delivery: SITE_WITHOUT_COORDINATES });

    expect(await openDirections(app, /To delivery/)).toEqual([
      expect.stringContaining('=12%20Mill%20Rd%20%234'),
    ]);
  });

  test('says when there is no maps app', async () => {
    const app = await openLoad();
    app.device.injectFault({ operation: 'linking.openUrl' });

    await openDirections(app, /To pickup/);

    expect(screen.getByRole('alert', { name: /No maps app/ })).toBeVisible();
  });

  test("Android's back button closes the sheet and stays on the load", async () => {
    const app = await openLoad();
    await app.press('Navigate');

    await app.perform(screen.UNSAFE_getByType(Modal).props.onRequestClose);

    expect(queryButton(/To pickup/)).toBeNull();
    expect(queryButton('Capture Ticket')).toBeVisible();
  });
});

describe('notes', () => {
  test("dials the contact's number", async () => {
    const app = await openLoad({ contactNote: 'Site office', contactPhone: '(512) 555-0142' });

    await app.press('Call (512) 555-0142');

    expect(app.device.openedUrls).toEqual(['tel:5125550142']);
  });

  test('are left out when dispatch wrote none', async () => {
    await openLoad();

    expect(screen.queryByText('From dispatch')).toBeNull();
  });
});

describe('tickets', () => {
  test('says when there are none', async () => {
    await openLoad();

    expect(screen.getByText('No ticket yet')).toBeVisible();
  });

  test('shows the progress of several tickets', async () => {
    const app = await openLoad({ quantity: 300 });

    await app.perform(
      () =>
        [101, 102].forEach((netTons) => app.backend.addTicket({ loadId: app.load.id, netTons })),
      SECOND_MS,
    );

    expect(screen.getByText('203 of 300 tons')).toBeVisible();
    expect(screen.getByText('Tickets · 2')).toBeVisible();
  });

  test('opens a ticket of the load', async () => {
    const app = await openLoad();
    await app.queueTicket({ loadId: app.load.id, ticketNumber: 'T-100' });

    await app.press(/T-100/);

    expect(screen.getByRole('heading', { name: 'Ticket T-100' })).toBeVisible();
  });
});

describe('a load outside the cache', () => {
  async function openCancelledLoad(fault) {
    const environment = createEnvironment();
    const load = environment.backend.assignLoad();
    environment.backend.cancelLoad(load.id);
    if (fault) environment.backend.injectFault({ route: 'GET /loads/:id', ...fault });
    environment.device.notifications.launchTapData = {
      driverId: environment.driver.id,
      loadId: load.id,
    };
    const app = await renderApp(environment);
    await app.advanceTime();
    return app;
  }

  test('shows a skeleton while it is fetched', async () => {
    await openCancelledLoad({ type: 'stall', count: 1 });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('says that dispatch cancelled it', async () => {
    await openCancelledLoad();

    expect(screen.getByText('Cancelled by dispatch')).toBeVisible();
  });

  test('offers a retry after a network error', async () => {
    const app = await openCancelledLoad({ type: 'disconnect', count: 1 });
    expect(screen.getByText('Could not open this load')).toBeVisible();

    await app.press('Try again');

    expect(screen.getByText('Cancelled by dispatch')).toBeVisible();
  });
});
