import { DEFAULT_PASSWORD } from '../../../dev/standIns/inMemory/dispatchActions';
import {
  createEnvironment,
  DAY_MS,
  launchEnvironment,
  launchOffline,
  MINUTE_MS,
  SECOND_MS,
} from '../../../test/environment';
import { selectLoads } from '../loads/selectors';
import { selectQueueItem } from '../queue/selectors';
import { syncNow } from '../sync/commands';
import { selectTickets } from '../tickets/selectors';
import { signIn, signOut } from './commands';
import {
  selectDriver,
  selectIsSignedIn,
  selectRememberedCompanyCode,
  selectSessionEndNotice,
  selectToken,
} from './selectors';

const CREDENTIALS = { companyCode: 'redrock', username: 'm.ortega', password: DEFAULT_PASSWORD };

test('the session survives a relaunch', async () => {
  const { dispatch, launch, select } = await launchEnvironment({ isSignedIn: false });
  await dispatch(signIn(CREDENTIALS));

  await launch();

  expect(select(selectDriver).username).toBe('m.ortega');
});

test('signing in offline makes no call', async () => {
  const { backend, setOnline, dispatch } = await launchEnvironment({ isSignedIn: false });
  await setOnline(true, { isReportedOnline: false });

  expect(await dispatch(signIn(CREDENTIALS))).toEqual({ errorCode: 'offline' });
  expect(backend.getRequests()).toEqual([]);
});

test('an offline launch shows the saved loads', async () => {
  const { backend, device, perform, launch, select } = await launchEnvironment();
  await perform(() => backend.assignLoad({ loadNumber: 'L-7' }));
  device.setOnline(false);

  await launch();

  expect(select(selectLoads)).toMatchObject([{ loadNumber: 'L-7' }]);
});

test('a token older than a day is renewed and stored', async () => {
  const { advanceTime, launch, setOnline, select } = await launchEnvironment();
  const firstToken = select(selectToken);
  await advanceTime(2 * DAY_MS);

  await launch();
  await setOnline(false);
  await launch();

  expect(select(selectToken)).not.toBe(firstToken);
});

test('a 401 that the server did not send keeps the driver signed in', async () => {
  const { backend, dispatch, select } = await launchEnvironment();
  backend.injectFault({ type: 'fail', status: 401, code: null });

  await dispatch(syncNow());

  expect(select(selectIsSignedIn)).toBe(true);
});

describe('a deactivated driver', () => {
  async function launchAndDeactivate() {
    const environment = await launchOffline();
    const ticketId = await environment.queueTicket();
    environment.backend.updateDriver(environment.driver.id, { active: false });
    await environment.setOnline(true);
    return { ...environment, ticketId };
  }

  test('is signed out with the reason and the count of kept tickets', async () => {
    const { select } = await launchAndDeactivate();

    expect(select(selectSessionEndNotice)).toEqual({
      errorCode: 'account_disabled',
      keptTicketCount: 1,
    });
  });

  test('finds the queue with no attempt used after reactivation', async () => {
    const { backend, driver, signIn: signInAs, select, ticketId } = await launchAndDeactivate();
    backend.updateDriver(driver.id, { active: true });
    backend.injectFault({ route: 'POST /tickets', type: 'stall' });

    await signInAs(driver);

    expect(select(selectQueueItem, ticketId)).toMatchObject({ status: 'queued', attemptCount: 0 });
  });
});

describe('sign-out', () => {
  test('revokes the token on the server', async () => {
    const { backend, dispatch } = await launchEnvironment();

    await dispatch(signOut({ discardTickets: false }));

    expect(backend.database.tokens.size).toBe(0);
  });

  test('works offline, and holds after a relaunch', async () => {
    const { setOnline, dispatch, launch, select } = await launchEnvironment();
    await setOnline(false);

    await dispatch(signOut({ discardTickets: false }));
    await launch();

    expect(select(selectIsSignedIn)).toBe(false);
  });

  test('is refused when the token cannot be removed from the device', async () => {
    const { device, dispatch, select } = await launchEnvironment();
    device.injectFault({ operation: 'secureStorage.removeItem' });

    const result = await dispatch(signOut({ discardTickets: false }));

    expect(result).toEqual({ errorCode: 'storage_failed' });
    expect(select(selectIsSignedIn)).toBe(true);
  });

  test('remembers the company code', async () => {
    const { dispatch, launch, select } = await launchEnvironment();

    await dispatch(signOut({ discardTickets: false }));
    await launch();

    expect(select(selectRememberedCompanyCode)).toBe('REDROCK');
  });

  test('clears the cached images', async () => {
    const { device, dispatch } = await launchEnvironment();

    await dispatch(signOut({ discardTickets: false }));

    expect(device.imageCacheClearCount).toBe(1);
  });

  test('dismisses the displayed notifications', async () => {
    const { backend, device, perform, dispatch } = await launchEnvironment();
    await perform(() => backend.sendMessage());
    expect(device.notifications.displayed).toHaveLength(1);

    await dispatch(signOut({ discardTickets: false }));

    expect(device.notifications.displayed).toEqual([]);
  });

  test('closes the socket', async () => {
    const { device, dispatch } = await launchEnvironment();
    expect(device.isSocketConnected()).toBe(true);

    await dispatch(signOut({ discardTickets: false }));

    expect(device.isSocketConnected()).toBe(false);
  });

  test('with discard leaves no load, ticket content or photo on the device', async () => {
    const { backend, device, perform, setOnline, queueTicket, fillDraft, dispatch } =
      await launchEnvironment();
    const load = await perform(() => backend.assignLoad({ loadNumber: 'L-7777' }));
    await setOnline(false);
    await queueTicket({ loadId: load.id, note: 'Wet load' });
    await fillDraft({}, { note: 'Wet load', photoCount: 1 });

    await dispatch(signOut({ discardTickets: true }));

    expect([...device.storedValues.values()].join()).not.toMatch(/L-7777|Wet load/);
    expect(device.photoFiles.size).toBe(0);
  });

  test('with discard sends no ticket when the driver returns', async () => {
    const environment = await launchOffline();
    await environment.queueTicket();
    await environment.dispatch(signOut({ discardTickets: true }));
    await environment.setOnline(true);

    await environment.signIn(environment.driver);

    expect(environment.backend.getRequests('POST /tickets')).toEqual([]);
  });
});

describe('on a shared tablet', () => {
  async function switchToSecondDriver(environment) {
    const secondDriver = environment.backend.addDriver({ username: 'j.lee' });
    await environment.dispatch(signOut({ discardTickets: false }));
    await environment.signIn(secondDriver);
  }

  async function launchAndSwitchMidUpload() {
    const environment = await launchEnvironment();
    environment.backend.injectFault({ route: 'POST /tickets/:id/photos', type: 'stall', count: 1 });
    await environment.queueTicket();
    await switchToSecondDriver(environment);
    await environment.launch();
    await environment.advanceTime(20 * MINUTE_MS);
    return environment;
  }

  test("the second driver sees and sends none of the first driver's tickets", async () => {
    const { backend, select } = await launchAndSwitchMidUpload();

    expect(select(selectTickets)).toEqual([]);
    expect(backend.getRequests('POST /tickets')).toHaveLength(1);
  });

  test('the kept tickets submit when the first driver returns', async () => {
    const environment = await launchAndSwitchMidUpload();

    await environment.dispatch(signOut({ discardTickets: false }));
    await environment.signIn(environment.driver);

    expect(environment.backend.getTickets()).toMatchObject([{ driverId: environment.driver.id }]);
  });

  test('a late sync reply for the first driver is not shown to the second', async () => {
    const environment = createEnvironment();
    environment.backend.assignLoad();
    const delayMs = 5 * SECOND_MS;
    environment.backend.injectFault({ route: 'GET /loads', type: 'delayResponse', delayMs });
    await environment.launch();
    environment.backend.clearFaults();

    await switchToSecondDriver(environment);
    await environment.advanceTime(delayMs);

    expect(environment.select(selectLoads)).toEqual([]);
  });

  test('a late 401 for the first driver does not sign the second out', async () => {
    const environment = createEnvironment();
    const delayMs = 5 * SECOND_MS;
    environment.backend.injectFault({ route: 'GET /me', type: 'delayRequest', delayMs, count: 1 });
    await environment.launch();

    await switchToSecondDriver(environment);
    await environment.advanceTime(delayMs);

    expect(environment.select(selectDriver).username).toBe('j.lee');
  });

  test('a cache that sign-out failed to clear is not shown to the second driver', async () => {
    const environment = await launchEnvironment();
    const { backend, device, perform, launch, select } = environment;
    await perform(() => backend.assignLoad());
    device.injectFault({ operation: 'keyValueStorage.setItem' });
    await switchToSecondDriver(environment);
    device.setOnline(false);

    await launch();

    expect(select(selectLoads)).toEqual([]);
  });
});
