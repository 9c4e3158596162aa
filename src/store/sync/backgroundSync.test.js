import { launchEnvironment, MINUTE_MS, SECOND_MS } from '../../../test/environment';
import { selectIsSignedIn, selectSessionEndNotice } from '../auth/selectors';
import { runBackgroundSync } from './backgroundSync';

const POST_PHOTO = 'POST /tickets/:id/photos';

/** Leaves a queued ticket behind a killed app, which the OS then starts without a UI. */
async function prepareBackgroundLaunch() {
  const environment = await launchEnvironment();
  const { device } = environment;
  await environment.setOnline(false);
  const ticketId = await environment.queueTicket();
  device.killProcess();
  device.setActive(false);
  device.setOnline(true, { isReportedOnline: false });

  /** The OS may end the process as soon as the task returns. */
  async function runTaskAndKill() {
    await environment.launch();
    const runTask = async () => {
      const { value } = await environment.getServices().store.dispatch(runBackgroundSync());
      device.killProcess();
      return value;
    };
    return environment.perform(runTask, MINUTE_MS);
  }
  return { ...environment, ticketId, runTaskAndKill };
}

test('signing in registers the task', async () => {
  const { device, driver, signIn } = await launchEnvironment({ isSignedIn: false });

  await signIn(driver);

  expect(device.isBackgroundTaskRegistered).toBe(true);
});

test('the task returns only after a slow upload has finished', async () => {
  const { backend, runTaskAndKill } = await prepareBackgroundLaunch();
  backend.injectFault({ route: 'POST /tickets', type: 'delayRequest', delayMs: 10 * SECOND_MS });

  expect(await runTaskAndKill()).toBe(true);
  expect(backend.getTickets()).toHaveLength(1);
});

test('the task stores its result', async () => {
  const { device, runTaskAndKill, launch, getTicket, ticketId } = await prepareBackgroundLaunch();

  await runTaskAndKill();
  device.setOnline(false);
  await launch();

  expect(getTicket(ticketId).status).toBe('submitted');
});

test('the task displays a new message once', async () => {
  const { backend, device, runTaskAndKill } = await prepareBackgroundLaunch();
  backend.sendMessage({ title: 'Gate change' });

  await runTaskAndKill();
  await runTaskAndKill();

  expect(device.notifications.displayed).toMatchObject([{ title: 'Gate change' }]);
});

test('the task returns in a dead zone', async () => {
  const { device, runTaskAndKill } = await prepareBackgroundLaunch();
  device.setOnline(false);

  expect(await runTaskAndKill()).toBe(false);
});

test('a background launch opens no socket', async () => {
  const { device, launch } = await prepareBackgroundLaunch();

  await launch();

  expect(device.isSocketConnected()).toBe(false);
});

test('a locked secure store neither signs the driver out nor touches the queue', async () => {
  const { device, runTaskAndKill, launch, select } = await prepareBackgroundLaunch();
  const getStoredQueue = () => [...device.storedValues].filter(([key]) => key.includes('/queue/'));
  const queueBefore = getStoredQueue();
  device.injectFault({ operation: 'secureStorage.getItem' });

  expect(await runTaskAndKill()).toBe(false);
  expect(getStoredQueue()).toEqual(queueBefore);
  device.clearFaults();
  await launch();

  expect(select(selectIsSignedIn)).toBe(true);
});

test('each photo is sent once when the task starts during a foreground upload', async () => {
  const { backend, queueTicket, dispatch, advanceTime } = await launchEnvironment();
  backend.injectFault({ route: POST_PHOTO, type: 'delayRequest', delayMs: 10 * SECOND_MS });
  await queueTicket({ photoCount: 2 });

  await dispatch(runBackgroundSync());
  await advanceTime(MINUTE_MS);

  expect(backend.getRequests(POST_PHOTO)).toHaveLength(2);
});

test('the task resets an upload that a suspension left stale', async () => {
  const { backend, queueTicket, dispatch, getTicket } = await launchEnvironment();
  backend.injectFault({ route: POST_PHOTO, type: 'stall', count: 1 });
  const ticketId = await queueTicket();

  jest.setSystemTime(Date.now() + 15 * MINUTE_MS);
  await dispatch(runBackgroundSync());

  expect(getTicket(ticketId).status).toBe('submitted');
});

test('the task reminds once of an edit that holds a ticket back', async () => {
  const { device, setOnline, queueTicket, fillDraft, dispatch } = await launchEnvironment();
  await setOnline(false);
  await fillDraft({ editTicketId: await queueTicket() }, { netTons: 21.5 });

  await dispatch(runBackgroundSync());
  await dispatch(runBackgroundSync());

  expect(device.notifications.displayed).toMatchObject([
    { title: 'Ticket T-100 needs your answer' },
  ]);
});

describe('a 401 in the background', () => {
  test('raises a notification about the kept ticket', async () => {
    const { backend, device, runTaskAndKill } = await prepareBackgroundLaunch();
    backend.revokeTokens();

    await runTaskAndKill();

    expect(device.notifications.displayed).toMatchObject([
      { body: 'Sign in again to send your saved ticket.' },
    ]);
  });

  test('is explained at the next launch', async () => {
    const { backend, runTaskAndKill, launch, select } = await prepareBackgroundLaunch();
    backend.revokeTokens();

    await runTaskAndKill();
    await launch();

    expect(select(selectSessionEndNotice)).toEqual({
      errorCode: 'invalid_token',
      keptTicketCount: 1,
    });
  });
});
