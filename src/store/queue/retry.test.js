import {
  DAY_MS,
  HOUR_MS,
  launchEnvironment,
  MINUTE_MS,
  SECOND_MS,
} from '../../../test/environment';
import { retryTicket } from './commands';
import { selectQueueItem } from './selectors';

const POST_TICKET = 'POST /tickets';
const POST_PHOTO = 'POST /tickets/:id/photos';

/** Queues a ticket whose POST gets 500 while /ready stays healthy. */
async function launchWithFailingTicket() {
  const environment = await launchEnvironment();
  environment.backend.injectFault({ route: POST_TICKET, type: 'fail' });
  const ticketId = await environment.queueTicket();
  const getAttemptCount = () => environment.select(selectQueueItem, ticketId).attemptCount;
  return { ...environment, ticketId, getAttemptCount };
}

test('retries follow the backoff of 30 s, 1, 2, 5, 10 and then 15 minutes', async () => {
  const { advanceTime, getTicket, ticketId } = await launchWithFailingTicket();

  const delaysInSeconds = [];
  for (let attemptIndex = 0; attemptIndex < 7; attemptIndex += 1) {
    const delayMs = getTicket(ticketId).nextAttemptAtMs - Date.now();
    delaysInSeconds.push(Math.round(delayMs / SECOND_MS));
    await advanceTime(delayMs + 1);
  }

  expect(delaysInSeconds).toEqual([30, 60, 120, 300, 600, 900, 900]);
});

test('a ticket fails after 20 attempts, with a notification', async () => {
  const { backend, device, advanceTime, getTicket, ticketId } = await launchWithFailingTicket();

  await advanceTime(10 * HOUR_MS);

  expect(backend.getRequests(POST_TICKET)).toHaveLength(20);
  expect(getTicket(ticketId)).toMatchObject({
    status: 'failed',
    errorCode: 'attempt_limit_reached',
  });
  expect(device.notifications.displayed).toMatchObject([{ title: 'Ticket T-100 was not sent' }]);
});

test('Retry now sends a failed ticket', async () => {
  const { backend, advanceTime, dispatch, getTicket, ticketId } = await launchWithFailingTicket();
  await advanceTime(10 * HOUR_MS);
  backend.clearFaults();

  await dispatch(retryTicket({ ticketId }));

  expect(getTicket(ticketId).status).toBe('submitted');
});

test('a 422 fails the ticket at once', async () => {
  const { backend, queueTicket, getTicket } = await launchEnvironment();
  backend.injectFault({ route: POST_TICKET, type: 'fail', status: 422, code: 'validation_failed' });

  const ticketId = await queueTicket();

  expect(getTicket(ticketId)).toMatchObject({ status: 'failed', errorCode: 'validation_failed' });
});

test.each([408, 429])('a %i is retried', async (status) => {
  const { backend, queueTicket, advanceTime, getTicket } = await launchEnvironment();
  backend.injectFault({ route: POST_TICKET, type: 'fail', status, code: 'slow_down', count: 1 });

  const ticketId = await queueTicket();
  await advanceTime(30 * SECOND_MS);

  expect(getTicket(ticketId).status).toBe('submitted');
});

test('a ticket that always gets 500 does not block the next', async () => {
  const { backend, setOnline, queueTicket } = await launchEnvironment();
  const matches = ({ body }) => body.ticketNumber === 'T-1';
  backend.injectFault({ route: POST_TICKET, matches, type: 'fail' });
  await setOnline(false);
  await queueTicket({ ticketNumber: 'T-1' });
  await queueTicket({ ticketNumber: 'T-2' });

  await setOnline(true);

  expect(backend.getTickets()).toMatchObject([{ ticketNumber: 'T-2' }]);
});

test('a ticket that always stalls does not starve the next while the signal flaps', async () => {
  const { backend, setOnline, queueTicket, advanceTime } = await launchEnvironment();
  await setOnline(false);
  const firstId = await queueTicket({ ticketNumber: 'T-1' });
  await queueTicket({ ticketNumber: 'T-2' });
  backend.injectFault({ route: POST_PHOTO, matches: ({ id }) => id === firstId, type: 'stall' });

  for (let minute = 0; minute < 5; minute += 1) {
    await setOnline(false);
    await setOnline(true);
    await advanceTime(MINUTE_MS);
  }

  expect(backend.getTickets()).toMatchObject([{ ticketNumber: 'T-2' }]);
});

describe.each([
  ['offline', ({ device }) => device.setOnline(false)],
  [
    'of a dead zone that NetInfo does not notice',
    ({ device }) => device.setOnline(false, { isReportedOnline: true }),
  ],
  [
    'of a server outage',
    ({ backend }) =>
      backend.injectFault({ type: 'fail', status: 503, code: 'service_unavailable' }),
  ],
  ['behind a Wi-Fi login page', ({ backend }) => backend.injectFault({ type: 'loginPage' })],
])('after ten hours %s', (description, startOutage) => {
  test('the ticket has used no attempt, and submits', async () => {
    const environment = await launchEnvironment();
    const { backend, perform, queueTicket, advanceTime, setOnline, select } = environment;
    await perform(() => startOutage(environment));
    const ticketId = await queueTicket();

    await advanceTime(10 * HOUR_MS);
    expect(select(selectQueueItem, ticketId)).toMatchObject({ status: 'queued', attemptCount: 0 });
    backend.clearFaults();
    await setOnline(true);
    await advanceTime(30 * SECOND_MS);

    expect(backend.getTickets()).toHaveLength(1);
  });
});

test('30 reconnects in 10 minutes use only the scheduled attempts', async () => {
  const { setOnline, advanceTime, getAttemptCount } = await launchWithFailingTicket();

  for (let reconnectIndex = 0; reconnectIndex < 30; reconnectIndex += 1) {
    await setOnline(false);
    await setOnline(true);
    await advanceTime(20 * SECOND_MS);
  }

  expect(getAttemptCount()).toBe(5);
});

test('a stored photo restarts the attempt count', async () => {
  const { backend, queueTicket, advanceTime, select } = await launchEnvironment();
  backend.injectFault({ route: POST_PHOTO, type: 'fail', count: 3 });
  backend.injectFault({ route: POST_PHOTO, type: 'delayRequest', delayMs: 0, count: 1 });
  backend.injectFault({ route: POST_PHOTO, type: 'fail' });

  const ticketId = await queueTicket({ photoCount: 2 });
  await advanceTime((30 + 60 + 120) * SECOND_MS);

  expect(backend.getRequests(POST_TICKET)).toHaveLength(4);
  expect(select(selectQueueItem, ticketId).attemptCount).toBe(1);
});

describe('during a 15-minute backoff', () => {
  async function launchInBackoff() {
    const environment = await launchWithFailingTicket();
    await environment.advanceTime(20 * MINUTE_MS);
    environment.backend.clearFaults();
    return environment;
  }

  test('a reconnect starts the upload at once', async () => {
    const { setOnline, getTicket, ticketId } = await launchInBackoff();

    await setOnline(false);
    await setOnline(true);

    expect(getTicket(ticketId).status).toBe('submitted');
  });

  test('a return to the foreground starts the upload at once', async () => {
    const { setActive, getTicket, ticketId } = await launchInBackoff();

    await setActive(false);
    await setActive(true);

    expect(getTicket(ticketId).status).toBe('submitted');
  });

  test.each([
    ['back', -DAY_MS],
    ['forward', DAY_MS],
  ])('a clock set a day %s does not stall the queue', async (direction, offsetMs) => {
    const { advanceTime, getTicket, ticketId } = await launchInBackoff();

    jest.setSystemTime(Date.now() + offsetMs);
    await advanceTime(15 * MINUTE_MS);

    expect(getTicket(ticketId).status).toBe('submitted');
  });
});

test('Retry now uploads although NetInfo wrongly says offline', async () => {
  const { setOnline, queueTicket, dispatch, getTicket } = await launchEnvironment();
  await setOnline(true, { isReportedOnline: false });
  const ticketId = await queueTicket();

  await dispatch(retryTicket({ ticketId }));

  expect(getTicket(ticketId).status).toBe('submitted');
});

test('a change of reachability does not abort a request in flight', async () => {
  const { backend, setOnline, queueTicket, advanceTime, getTicket } = await launchEnvironment();
  backend.injectFault({ route: POST_PHOTO, type: 'delayResponse', delayMs: MINUTE_MS });
  const ticketId = await queueTicket();

  await setOnline(true, { isReportedOnline: false });
  await advanceTime(MINUTE_MS);

  expect(getTicket(ticketId).status).toBe('submitted');
});

describe('a stalled upload', () => {
  async function launchWithStalledUpload() {
    const environment = await launchEnvironment();
    environment.backend.injectFault({ route: POST_PHOTO, type: 'stall', count: 1 });
    const ticketId = await environment.queueTicket();
    expect(environment.getTicket(ticketId).status).toBe('uploading');
    return { ...environment, ticketId };
  }

  test('is queued again after a kill', async () => {
    const { device, launch, getTicket, ticketId } = await launchWithStalledUpload();
    device.setOnline(false);

    await launch();

    expect(getTicket(ticketId).status).toBe('queued');
  });

  test('submits once after a kill', async () => {
    const { backend, launch } = await launchWithStalledUpload();

    await launch();

    expect(backend.getTickets()).toHaveLength(1);
  });

  test('is reset when the app resumes after more than 5 minutes of suspension', async () => {
    const { setActive, getTicket, ticketId } = await launchWithStalledUpload();
    await setActive(false);

    jest.setSystemTime(Date.now() + 6 * MINUTE_MS);
    await setActive(true);

    expect(getTicket(ticketId).status).toBe('submitted');
  });

  test('continues when the app resumes within 5 minutes', async () => {
    const { backend, setActive } = await launchWithStalledUpload();
    await setActive(false);

    jest.setSystemTime(Date.now() + MINUTE_MS);
    await setActive(true);

    expect(backend.getRequests(POST_PHOTO)).toHaveLength(1);
  });
});

test('an attempt that hangs on the file system is reset after 5 minutes', async () => {
  const { device, queueTicket, advanceTime, getTicket } = await launchEnvironment();
  device.injectFault({
    operation: 'photoFiles.hasPhoto',
    type: 'delay',
    delayMs: DAY_MS,
    count: 1,
  });

  const ticketId = await queueTicket();
  await advanceTime(5 * MINUTE_MS);

  expect(getTicket(ticketId).status).toBe('submitted');
});
