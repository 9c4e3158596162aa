import { screen } from '@testing-library/react-native';

import { setDeviceLocale, setWindowSize, TABLET_SIZE } from '../../../../test/deviceSettings';
import { createEnvironment, DAY_MS, HOUR_MS, SECOND_MS } from '../../../../test/environment';
import { renderApp } from '../../../../test/renderApp';

const getTimeFromNow = (offsetMs) => new Date(Date.now() + offsetMs).toISOString();
const getLoadButton = (loadNumber) => screen.getByRole('button', { name: new RegExp(loadNumber) });
const getRefreshControl = () => screen.UNSAFE_getByProps({ refreshing: false });

function renderLoads(arrangeBackend) {
  const environment = createEnvironment();
  arrangeBackend(environment.backend);
  return renderApp(environment);
}

function addDeliveredLoad(backend) {
  return backend.assignLoad({ status: 'delivered', deliveredAt: getTimeFromNow(0) });
}

describe('without loads', () => {
  test('shows a skeleton during the first sync', async () => {
    await renderLoads((backend) => backend.injectFault({ type: 'stall' }));

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('shows the empty state', async () => {
    await renderApp();

    expect(screen.getByText('No loads assigned.')).toBeVisible();
    expect(screen.getByText('New loads from dispatch appear here.')).toBeVisible();
  });

  test('offers a retry after the first sync fails', async () => {
    const { backend, press } = await renderLoads((backend) => {
      backend.assignLoad();
      backend.injectFault({ type: 'disconnect' });
    });
    expect(screen.getByText('Could not get your loads')).toBeVisible();

    backend.clearFaults();
    await press('Try again');

    expect(getLoadButton('L-2041')).toBeVisible();
  });

  test('reports a retry that fails too', async () => {
    const { user } = await renderLoads((backend) => backend.injectFault({ type: 'disconnect' }));

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('alert')).toHaveTextContent(/Could not reach dispatch/);
  });
});

describe('the list', () => {
  test('shows every field of a load on its card', async () => {
    await renderLoads((backend) => backend.assignLoad({ dispatchNote: 'Use the east gate.' }));

    for (const expectedText of [
      /L-2041/,
      /9:30\sAM/,
      /Assigned/,
      /#57 Crushed stone22 tons/,
      /Cedar Ridge Quarry4100 Quarry Rd/,
      /Route 29, Gate B18200 W Hwy 29/,
      /Route 29 Phase 2/,
      /Truck T-214/,
      /Use the east gate/,
    ]) {
      expect(getLoadButton('L-2041')).toHaveTextContent(expectedText);
    }
  });

  test('orders loads in three groups', async () => {
    await renderLoads((backend) => {
      backend.assignLoad({ loadNumber: 'L-1', scheduledAt: getTimeFromNow(-DAY_MS) });
      backend.assignLoad({ loadNumber: 'L-4', scheduledAt: getTimeFromNow(DAY_MS) });
      backend.assignLoad({ loadNumber: 'L-3', scheduledAt: getTimeFromNow(HOUR_MS) });
      backend.assignLoad({ loadNumber: 'L-2' });
    });

    const texts = screen.getAllByText(/^(L-\d|Today|Upcoming|Earlier, still open)$/);
    expect(texts.map((text) => text.props.children)).toEqual([
      'Today',
      'L-2',
      'L-3',
      'Upcoming',
      'L-4',
      'Earlier, still open',
      'L-1',
    ]);
  });

  test("moves tomorrow's load to Today at midnight", async () => {
    const environment = createEnvironment();
    jest.setSystemTime(new Date(2027, 0, 11, 23, 59, 30));
    environment.backend.assignLoad({ scheduledAt: getTimeFromNow(6 * HOUR_MS) });
    await renderApp(environment);
    expect(screen.getByText('Upcoming')).toBeVisible();

    await environment.advanceTime(30 * SECOND_MS);

    expect(screen.getByText('Today')).toBeVisible();
    expect(screen.getByText(/Tuesday, Jan 12/)).toBeVisible();
  });

  test('renders only the first of 200 loads at launch', async () => {
    await renderLoads((backend) => Array.from({ length: 200 }, () => backend.assignLoad()));

    expect(screen.getByLabelText('Delivered: 0 of 200')).toBeVisible();
    expect(screen.getAllByText(/^L-\d+$/).length).toBeLessThan(20);
  });

  test('is in Spanish on a Spanish device', async () => {
    setDeviceLocale('es-US');

    await renderLoads((backend) => backend.assignLoad());

    expect(screen.getByRole('heading', { name: 'Cargas' })).toBeVisible();
    expect(getLoadButton('L-2041')).toHaveTextContent(/Asignada/);
  });
});

describe('delivered loads', () => {
  test('flags only the one without a ticket', async () => {
    await renderLoads((backend) => {
      backend.addTicket({ loadId: addDeliveredLoad(backend).id });
      addDeliveredLoad(backend);
    });

    expect(getLoadButton('L-2041')).not.toHaveTextContent(/No ticket yet/);
    expect(getLoadButton('L-2042')).toHaveTextContent(/No ticket yet/);
  });

  test('collapses more than two into a row that expands', async () => {
    const { user } = await renderLoads((backend) =>
      Array.from({ length: 3 }, () => addDeliveredLoad(backend)),
    );
    expect(screen.queryByText('L-2041')).toBeNull();

    await user.press(screen.getByRole('button', { name: /3 loads delivered/, expanded: false }));

    expect(screen.getAllByText(/^L-\d+$/)).toHaveLength(3);
    expect(screen.getByText('3 have no ticket yet')).toBeVisible();
  });
});

describe('the header', () => {
  test("totals today's loads and tickets", async () => {
    await renderLoads((backend) => {
      addDeliveredLoad(backend);
      backend.assignLoad();
      backend.addTicket({ netTons: 22.58 });
      backend.addTicket({ netTons: 21.9 });
      backend.addTicket({ netTons: 20, status: 'rejected' });
    });

    expect(screen.getByLabelText('Delivered: 1 of 2')).toBeVisible();
    expect(screen.getByLabelText('Tons today: 44.48')).toBeVisible();
    expect(screen.getByLabelText('Tickets: 2')).toBeVisible();
  });

  test('counts unread messages on the bell', async () => {
    await renderLoads((backend) => [backend.sendMessage(), backend.sendMessage()]);

    expect(screen.getByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
  });
});

describe('pull to refresh', () => {
  test('spins until the server answers', async () => {
    const { backend, perform, advanceTime } = await renderApp();
    backend.injectFault({ type: 'delayResponse', route: 'GET /loads', delayMs: SECOND_MS });
    const refreshControl = getRefreshControl();

    await perform(refreshControl.props.onRefresh);
    expect(refreshControl.props.refreshing).toBe(true);

    await advanceTime(SECOND_MS);
    expect(refreshControl.props.refreshing).toBe(false);
  });

  test('toasts a refusal and keeps the list', async () => {
    const { backend, perform } = await renderLoads((backend) => backend.assignLoad());
    backend.injectFault({ type: 'fail', route: 'GET /loads', status: 400, code: 'bad_request' });

    await perform(getRefreshControl().props.onRefresh);

    expect(screen.getByRole('alert', { name: /Something went wrong/ })).toBeVisible();
    expect(getLoadButton('L-2041')).toBeVisible();
  });
});

describe('notices', () => {
  test('shows saved loads with the last sync time after an offline launch', async () => {
    const app = await renderLoads((backend) => backend.assignLoad());
    await app.advanceTime(2 * SECOND_MS);
    await app.setOnline(false);

    await app.relaunch();

    expect(screen.getByText('Showing saved loads')).toBeVisible();
    expect(screen.getByText(/Last synced: 9:30\sAM/)).toBeVisible();
    expect(getLoadButton('L-2041')).toBeVisible();
  });

  test.each([
    [422, 'validation_failed'],
    [409, 'possible_duplicate'],
  ])('opens the ticket that the server answered with %i %s', async (status, code) => {
    const { backend, press, queueTicket } = await renderApp();
    backend.injectFault({ type: 'fail', route: 'POST /tickets', status, code });
    await queueTicket({ ticketNumber: 'T-100' });

    await press(/1 ticket needs your attention/);

    expect(screen.getByRole('heading', { name: 'Ticket T-100' })).toBeVisible();
  });

  test('reopens a draft that a kill interrupted', async () => {
    const app = await renderApp();
    await app.fillDraft({}, { ticketNumber: 'T-100', photoCount: 1 });
    await app.advanceTime(2 * SECOND_MS);
    await app.relaunch();

    await app.press(/Unfinished ticket/);

    expect(screen.getByLabelText('Ticket number')).toHaveDisplayValue('T-100');
  });
});

describe('on a tablet', () => {
  function renderTabletLoads() {
    setWindowSize(TABLET_SIZE);
    return renderLoads((backend) => {
      backend.assignLoad();
      backend.assignLoad({ status: 'loaded', loadedAt: getTimeFromNow(0) });
    });
  }

  test('opens the load on the truck beside the list', async () => {
    await renderTabletLoads();

    expect(screen.getByRole('heading', { name: 'Load L-2042' })).toBeVisible();
  });

  test('shows a tapped load in the detail pane', async () => {
    const { press } = await renderTabletLoads();

    await press(/L-2041/);

    expect(screen.getByRole('heading', { name: 'Load L-2041' })).toBeVisible();
    expect(getLoadButton('L-2042')).toBeVisible();
  });

  test('keeps a cancelled load in the pane, with its banner', async () => {
    const { backend, perform } = await renderTabletLoads();
    const [, loadId] = backend.database.loads.keys();

    await perform(() => backend.cancelLoad(loadId), SECOND_MS);

    expect(screen.getByText('Cancelled by dispatch')).toBeVisible();
  });

  test("replaces yesterday's delivered load in the pane with the next one", async () => {
    setWindowSize(TABLET_SIZE);
    const { backend, perform, setActive } = await renderLoads((backend) =>
      backend.addTicket({ loadId: addDeliveredLoad(backend).id }),
    );
    await perform(() => backend.assignLoad({ scheduledAt: getTimeFromNow(DAY_MS) }), SECOND_MS);
    await setActive(false);

    jest.setSystemTime(Date.now() + DAY_MS);
    await setActive(true);

    expect(screen.getByRole('heading', { name: 'Load L-2042' })).toBeVisible();
  });

  test('keeps a load in the pane after it is marked delivered', async () => {
    const { press } = await renderTabletLoads();

    await press('Mark Delivered');

    expect(screen.getByRole('heading', { name: 'Load L-2042' })).toBeVisible();
  });
});
