import {
  createEnvironment,
  DAY_MS,
  HOUR_MS,
  launchEnvironment,
  SECOND_MS,
} from '../../../test/environment';
import { selectCompany } from '../auth/selectors';
import { fetchRouteEstimate } from '../loads/commands';
import { selectLoadRemoval, selectLoads, selectRouteEstimate } from '../loads/selectors';
import { fetchOlderTickets } from '../tickets/commands';
import { selectHistory } from '../tickets/selectors';
import { selectToast } from '../toast/slice';
import { syncNow } from './commands';
import { selectIsOnline } from './selectors';

async function launchWithLoad(fields) {
  const environment = createEnvironment();
  const load = environment.backend.assignLoad(fields);
  await environment.launch();
  return { ...environment, load };
}

/** The ticket at index 0 is the newest. */
async function launchWithTickets(ticketCount) {
  const environment = createEnvironment();
  const tickets = Array.from({ length: ticketCount }, (_, index) =>
    environment.backend.addTicket({
      ticketNumber: `N-${index}`,
      capturedAt: new Date(Date.now() - index * HOUR_MS).toISOString(),
    }),
  );
  await environment.launch();
  return { ...environment, tickets };
}

describe('live updates', () => {
  test('bring an approval', async () => {
    const { backend, perform, queueTicket, getTicket } = await launchEnvironment();
    const ticketId = await queueTicket();

    await perform(() => backend.approveTicket(ticketId));

    expect(getTicket(ticketId).status).toBe('approved');
  });

  test('bring the company flag', async () => {
    const { backend, perform, select } = await launchEnvironment();

    await perform(() => backend.updateCompany({ digitalTicketsEnabled: true }));

    expect(select(selectCompany).digitalTicketsEnabled).toBe(true);
  });

  test('remove a cancelled load and keep the reason', async () => {
    const { backend, perform, select, load } = await launchWithLoad();

    await perform(() => backend.cancelLoad(load.id, 'Rain delay'));

    expect(select(selectLoads)).toEqual([]);
    expect(select(selectLoadRemoval, load.id)).toEqual({
      reason: 'cancelled',
      cancelReason: 'Rain delay',
    });
  });

  test('bring back a load that was reassigned and returned', async () => {
    const { backend, driver, perform, select, load } = await launchWithLoad();
    await perform(() => backend.reassignLoad(load.id, backend.addDriver({ username: 'b' }).id));

    await perform(() => backend.reassignLoad(load.id, driver.id));

    expect(select(selectLoads)).toHaveLength(1);
    expect(select(selectLoadRemoval, load.id)).toBeUndefined();
  });

  test('collapse a burst of hints into two requests', async () => {
    const { backend, perform } = await launchEnvironment();
    const requestCount = backend.getRequests('GET /loads').length;

    await perform(() => Array.from({ length: 50 }, () => backend.assignLoad()));

    expect(backend.getRequests('GET /loads')).toHaveLength(requestCount + 2);
  });
});

test('a refused cursor leads to a full sync', async () => {
  const { backend, dispatch, select, load } = await launchWithLoad();
  backend.database.loads.delete(load.id);
  const matches = ({ params }) => Boolean(params.since);
  backend.injectFault({ matches, type: 'fail', status: 422, code: 'invalid_cursor', count: 3 });

  await dispatch(syncNow());

  expect(select(selectLoads)).toEqual([]);
});

test('a failed sync is repeated without any other trigger', async () => {
  const { backend, perform, advanceTime, select } = await launchEnvironment();
  backend.injectFault({ route: 'GET /loads', type: 'fail', count: 1 });
  await perform(() => backend.assignLoad());

  await advanceTime(30 * SECOND_MS);

  expect(select(selectLoads)).toHaveLength(1);
});

test('a load list that takes over 15 s counts as offline', async () => {
  const { backend, dispatch, advanceTime, select } = await launchWithLoad();
  backend.injectFault({ route: 'GET /loads', type: 'stall' });

  await dispatch(syncNow());
  await advanceTime(15 * SECOND_MS);

  expect(select(selectIsOnline)).toBe(false);
});

test('a refused refresh shows a toast', async () => {
  const { backend, dispatch, select } = await launchWithLoad();
  backend.injectFault({ route: 'GET /loads', type: 'fail', status: 400, code: 'bad_request' });

  await dispatch(syncNow());

  expect(select(selectToast)).toMatchObject({ errorCode: 'bad_request', tone: 'error' });
});

test('a load delivered more than 7 days ago leaves the cache', async () => {
  const { backend, perform, advanceTime, dispatch, select, load } = await launchWithLoad();
  const deliveredAt = new Date().toISOString();
  await perform(() => backend.updateLoad(load.id, { status: 'delivered', deliveredAt }));
  await advanceTime(8 * DAY_MS);

  await dispatch(syncNow());

  expect(select(selectLoads)).toEqual([]);
});

test('a route estimate is invalid once a site has moved', async () => {
  const { backend, perform, dispatch, select, load } = await launchWithLoad();
  await dispatch(fetchRouteEstimate({ loadId: load.id }));
  expect(select(selectRouteEstimate, load.id)).toBeDefined();

  await perform(() => backend.updateLoad(load.id, { pickup: { ...load.pickup, lat: 31 } }));

  expect(select(selectRouteEstimate, load.id)).toBeUndefined();
});

describe('History', () => {
  test('loads older pages until there are none', async () => {
    const { dispatch, select } = await launchWithTickets(150);
    expect(select(selectHistory, {}).tickets).toHaveLength(100);

    await dispatch(fetchOlderTickets({}));

    expect(select(selectHistory, {}).tickets).toHaveLength(150);
    expect(select(selectHistory, {}).hasOlderTickets).toBe(false);
  });

  test('finds a ticket beyond the cached pages', async () => {
    const { dispatch, select } = await launchWithTickets(150);
    const query = { searchText: ' n-149 ' };

    await dispatch(fetchOlderTickets(query));

    expect(select(selectHistory, query).tickets).toMatchObject([{ ticketNumber: 'N-149' }]);
  });

  test('does not list a reviewed old ticket after a gap', async () => {
    const { backend, perform, select, tickets } = await launchWithTickets(150);

    await perform(() => backend.approveTicket(tickets[149].id));

    expect(select(selectHistory, {}).tickets).toHaveLength(100);
  });
});

describe('the stored cache', () => {
  async function launchWithLargeAccount() {
    const environment = await launchWithTickets(700);
    const { backend, perform, dispatch } = environment;
    await perform(() => {
      for (let index = 0; index < 400; index += 1) {
        backend.assignLoad({ dispatchNote: '🚧'.repeat(500) });
        backend.sendMessage({ body: '"'.repeat(1000) });
      }
    });
    for (let pageIndex = 0; pageIndex < 6; pageIndex += 1) {
      await dispatch(fetchOlderTickets({}));
    }
    return environment;
  }

  test('stays under 1 MB', async () => {
    const { device } = await launchWithLargeAccount();

    expect(Buffer.byteLength(device.storedValues.get('persist:cache'))).toBeLessThan(1_000_000);
  });

  test('is completed by the next sync after it was cut to size', async () => {
    const { launch, select } = await launchWithLargeAccount();

    await launch();

    expect(select(selectLoads)).toHaveLength(400);
  });
});
